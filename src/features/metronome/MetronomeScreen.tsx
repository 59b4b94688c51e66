import type { ReactNode } from "react";

export function MetronomeScreen(): ReactNode {
  return null;
}
