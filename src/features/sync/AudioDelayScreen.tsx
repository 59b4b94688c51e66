import type { ReactNode } from "react";

export function AudioDelayScreen(): ReactNode {
  return null;
}
