import type { PdfRenderer } from "@/services/reader/pdf-renderer";

export function createNativePdfRenderer(): PdfRenderer {
  return {};
}
