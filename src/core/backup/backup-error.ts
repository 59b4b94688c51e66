export type BackupFailure =
  | { reason: "storage-full"; shortfallByteCount: number }
  | { reason: "foreign" | "damaged" | "unsafe-path" | "newer-version" | "storage-failed" };

/** A refusal with a cause that the user can act on. Any other error counts as `storage-failed`. */
export class BackupError extends Error {
  constructor(readonly failure: BackupFailure) {
    super(`Backup or restore refused with reason "${failure.reason}"`);
  }
}

/** Leaves room for the archive's own headers, and for the records that a restore writes. */
const FREE_SPACE_MARGIN_BYTE_COUNT = 20e6;

/** `freeByteCount` is `null` if the platform does not report it, which passes. */
export function assertFreeSpace(requiredByteCount: number, freeByteCount: number | null): void {
  const shortfallByteCount = requiredByteCount + FREE_SPACE_MARGIN_BYTE_COUNT - (freeByteCount ?? Infinity);
  if (shortfallByteCount > 0) throw new BackupError({ reason: "storage-full", shortfallByteCount });
}
