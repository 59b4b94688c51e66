import type { ReactNode } from "react";

interface MetronomeToolbarProps {
  variant: "floating" | "reader";
}

export function MetronomeToolbar(_props: MetronomeToolbarProps): ReactNode {
  return null;
}
