import type { ReactNode } from "react";

export function JoinLinkScreen(): ReactNode {
  return null;
}
