import type { ReactNode } from "react";


export function PendingChangePill(): ReactNode {
  return null;
}
