/**
 * The app's private files. Each path is relative to the document directory and uses `/`.
 * A method that writes creates the parent directories and replaces an existing file.
 * Each promise rejects when the device's storage fails.
 */
export interface FileStore {
  /** The absolute URI for a native view or library. It is valid for this launch only, so never store it. */
  getUri(path: string): string;
  /** The names of the entries directly in `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Resolves to `null` if the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** A hint, since a write can still fail. Resolves to `null` if the platform does not report it. */
  getFreeByteCount(): Promise<number | null>;
  /** The SHA-256 in hexadecimal, computed off the JavaScript thread. */
  computeHash(path: string): Promise<string>;
  /** Reads at most `byteCount` bytes from the start of the file. */
  readHeader(path: string, byteCount: number): Promise<Uint8Array>;
  /** Resolves to `null` if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** After a failure or a kill, `readText` returns the whole previous text or the whole new one. */
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies a file from outside the store, such as a picked document or a captured image. */
  copyFromUri(sourceUri: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes `directory` with its contents. Does nothing if it does not exist. */
  deleteDirectory(directory: string): Promise<void>;
}
