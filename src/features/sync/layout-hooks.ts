import { useIsCompact } from "@/features/metronome/useIsCompact";
import { useWindowLayout } from "@/theme/useWindowLayout";

const LARGE_TEXT_MIN_SCALE = 1.4;

/** True on a small phone in portrait, where one column has no room for every detail. */
export function useIsSmallPhone(): boolean {
  const { widthClass } = useWindowLayout();
  return useIsCompact() && widthClass === "narrow";
}

export function useHasLargeText(): boolean {
  return useWindowLayout().fontScale >= LARGE_TEXT_MIN_SCALE;
}
