export const MAX_PDF_GIGABYTES = 2;
/** PDF readers accept other data before the signature, within this many bytes. */
export const PDF_HEADER_BYTE_COUNT = 1024;

export type ImportFailureReason = "not-pdf" | "unopenable" | "too-large" | "storage-full" | "storage-failed";

export function hasPdfSignature(header: Uint8Array): boolean {
  return String.fromCharCode(...header).includes("%PDF-");
}

/** Returns why a file of `byteCount` cannot be stored, or `null`. An unknown count passes. */
export function checkFileSize(byteCount: number | null, freeByteCount: number | null): ImportFailureReason | null {
  if (byteCount === null) return null;
  if (byteCount > MAX_PDF_GIGABYTES * 1e9) return "too-large";
  return freeByteCount !== null && byteCount > freeByteCount ? "storage-full" : null;
}
