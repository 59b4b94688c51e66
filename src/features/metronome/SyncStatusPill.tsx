import type { ReactNode } from "react";


export function SyncStatusPill(): ReactNode {
  return null;
}
