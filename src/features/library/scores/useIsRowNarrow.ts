import { useWindowLayout } from "@/theme/useWindowLayout";

const MIN_SCALED_WIDTH = 260;

/** True on a phone with large text, where a row has room for only a word or two. */
export function useIsRowNarrow(): boolean {
  const { width, fontScale } = useWindowLayout();
  return width / fontScale < MIN_SCALED_WIDTH;
}
