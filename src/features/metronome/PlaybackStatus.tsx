import type { ReactNode } from "react";


export function PlaybackStatus(): ReactNode {
  return null;
}
