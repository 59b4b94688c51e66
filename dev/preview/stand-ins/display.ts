import type { Display } from "@/services/reader/display";

/** A browser window has no system bars, and its user sets its shape. */
export function createPreviewDisplay(): Display {
  return { hideSystemBars: () => () => {}, lockOrientation: () => () => {} };
}
