import type { Display } from "@/services/reader/display";

export function createNativeDisplay(): Display {
  return {};
}
