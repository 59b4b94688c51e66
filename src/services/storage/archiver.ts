export interface ArchiveEntry {
  /** As the archive states it, so it can point outside the archive. */
  path: string;
  /** The size after extraction. */
  byteCount: number;
}

export interface ExtractionOptions {
  /** Extracts only this entry. */
  entryPath?: string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Zip files, read and written off the JavaScript thread. Files and directories are `FileStore` paths. */
export interface Archiver {
  /** Stores each file uncompressed under its base name. The directory of `archivePath` exists, and the file does not. */
  createArchive(filePaths: readonly string[], archivePath: string, signal: AbortSignal): Promise<void>;
  /** Resolves to `null` if the file is not a readable zip file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[] | null>;
  /** Resolves to `corrupt` if an entry is unreadable or fails its checksum. Rejects if the storage fails. */
  extractArchive(archivePath: string, directory: string, options?: ExtractionOptions): Promise<"extracted" | "corrupt">;
}
