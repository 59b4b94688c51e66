import type { Display } from "@/services/reader/display";

export type FakeDisplay = Display;

export function createFakeDisplay(): FakeDisplay {
  return {};
}
