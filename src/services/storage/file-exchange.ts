import type { Unsubscribe } from "@/core/shared/emitter";

/** A file that the user picked or that another app sent. Read it with `FileStore.copyFromUri`. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** `null` if the file's provider does not report it. */
  byteCount: number | null;
}

export type ExchangedFileType = "pdf" | "zip";

/** Moves files between the app and the rest of the device. */
export interface FileExchange {
  /** Opens the system picker, and resolves to no files if the user cancels. The content can be of any type. */
  pickFiles(options: { type: ExchangedFileType; allowsMultiple: boolean }): Promise<ExternalFile[]>;
  /** Reports each file sent with "Open in", including the one that launched the app. */
  subscribeToIncomingFiles(listener: (file: ExternalFile) => void): Unsubscribe;
  /** Deletes the copy that the system made for the app, if any, and never the user's original. Never rejects. */
  releaseFile(file: ExternalFile): Promise<void>;
  /**
   * Opens the share sheet for a `FileStore` path; the recipient sees its file name. Resolves on cancel too,
   * and can resolve before the recipient has read the file.
   */
  shareFile(path: string, type: ExchangedFileType): Promise<void>;
}
