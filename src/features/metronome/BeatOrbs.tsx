import type { ReactNode } from "react";

interface BeatOrbsProps {
  height: number;
}

export function BeatOrbs(_props: BeatOrbsProps): ReactNode {
  return null;
}
