import type { PdfRenderer } from "@/services/reader/pdf-renderer";
import type { Clock } from "@/services/system/clock";

import type { FakeFileStore } from "./fake-file-store";

export type FakePdfRenderer = PdfRenderer;

export function createFakePdfRenderer(referenceClock: Clock, fileStore: FakeFileStore): FakePdfRenderer {
  return {};
}
