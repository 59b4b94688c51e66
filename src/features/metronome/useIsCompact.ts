import { useWindowLayout } from "@/theme/useWindowLayout";

const COMPACT_MAX_HEIGHT = 700;

/** True on a small phone and on any phone in landscape, where the controls give up padding to fit. */
export function useIsCompact(): boolean {
  return useWindowLayout().height < COMPACT_MAX_HEIGHT;
}
