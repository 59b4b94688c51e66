import {
  checkFileSize,
  hasPdfSignature,
  type ImportFailureReason,
  PDF_HEADER_BYTE_COUNT,
} from "@/core/library/import-checks";

import type { ExternalFile } from "../storage/file-exchange";
import type { FileStore } from "../storage/file-store";

/** Copies `file` to `path` and judges it by size and signature. Resolves to why it is refused, or to `null`. */
export async function stagePdf(
  fileStore: FileStore,
  file: ExternalFile,
  path: string,
): Promise<ImportFailureReason | null> {
  const reportedSizeFailure = checkFileSize(file.byteCount, await fileStore.getFreeByteCount());
  if (reportedSizeFailure !== null) return reportedSizeFailure;
  await fileStore.copyFromUri(file.uri, path);
  // A provider can omit or misreport the size.
  const actualSizeFailure = checkFileSize(await fileStore.getByteCount(path), null);
  if (actualSizeFailure !== null) return actualSizeFailure;
  return hasPdfSignature(await fileStore.readHeader(path, PDF_HEADER_BYTE_COUNT)) ? null : "not-pdf";
}
