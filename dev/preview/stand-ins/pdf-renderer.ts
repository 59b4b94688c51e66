import type { PdfRenderer } from "@/services/reader/pdf-renderer";
import type { FileStore } from "@/services/storage/file-store";

export function createPreviewPdfRenderer(fileStore: FileStore, parameters: URLSearchParams): PdfRenderer {
  return {};
}
