import type { Display } from "@/services/reader/display";

export function createPreviewDisplay(): Display {
  return {};
}
