import type { ReactNode } from "react";

export function BeatMarker(): ReactNode {
  return null;
}
