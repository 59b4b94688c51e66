import { createHash } from "node:crypto";

import type { FileStore } from "@/services/storage/file-store";

export interface FakeFileStore extends FileStore {
  /** The stored files by relative path. */
  files: Map<string, Buffer>;
  /** Files outside the document directory by URI: picked documents and captured images. */
  externalFiles: Map<string, Buffer>;
  /** Assign another value to simulate an iOS update, after which earlier URIs resolve to nothing. */
  documentDirectoryUri: string;
  freeByteCount: number | null;
  /** Runs before each operation. Throw from it to make the operation fail. */
  onOperation: (operation: "read" | "write", path: string) => void;
  /** Resolves an absolute URI as a native library would. */
  readUri(uri: string): Buffer | undefined;
}

export function createFakeFileStore(): FakeFileStore {
  function readFile(path: string): Buffer {
    const content = store.files.get(path);
    if (content === undefined) throw new Error(`File "${path}" does not exist`);
    return content;
  }

  function getPathsIn(directory: string): string[] {
    return [...store.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  /** A failed copy leaves part of the file behind, as on a phone. */
  function writeCopy(path: string, content: Buffer): void {
    store.onOperation("write", path);
    store.files.set(path, content.subarray(0, content.length / 2));
    store.onOperation("write", path);
    store.files.set(path, content);
  }

  const store: FakeFileStore = {
    files: new Map(),
    externalFiles: new Map(),
    documentDirectoryUri: "file:///container-1/Documents/",
    freeByteCount: 64e9,
    onOperation: () => {},
    readUri(uri) {
      if (!uri.startsWith(store.documentDirectoryUri)) return store.externalFiles.get(uri);
      return store.files.get(uri.slice(store.documentDirectoryUri.length));
    },
    getUri: (path) => store.documentDirectoryUri + path,
    async listFiles(directory) {
      store.onOperation("read", directory);
      return [...new Set(getPathsIn(directory).map((path) => path.slice(directory.length + 1).replace(/\/.*/, "")))];
    },
    async getByteCount(path) {
      store.onOperation("read", path);
      return store.files.get(path)?.length ?? null;
    },
    getFreeByteCount: async () => store.freeByteCount,
    async computeHash(path) {
      store.onOperation("read", path);
      return createHash("sha256").update(readFile(path)).digest("hex");
    },
    async readHeader(path, byteCount) {
      store.onOperation("read", path);
      return readFile(path).subarray(0, byteCount);
    },
    async readText(path) {
      store.onOperation("read", path);
      return store.files.get(path)?.toString() ?? null;
    },
    async writeText(path, text) {
      store.onOperation("write", path);
      store.files.set(path, Buffer.from(text));
    },
    async copyFile(sourcePath, destinationPath) {
      writeCopy(destinationPath, readFile(sourcePath));
    },
    async copyFromUri(sourceUri, destinationPath) {
      const content = store.readUri(sourceUri);
      if (content === undefined) throw new Error(`URI "${sourceUri}" is not readable`);
      writeCopy(destinationPath, content);
    },
    async moveFile(sourcePath, destinationPath) {
      store.onOperation("write", destinationPath);
      store.files.set(destinationPath, readFile(sourcePath));
      store.files.delete(sourcePath);
    },
    async deleteFile(path) {
      store.onOperation("write", path);
      store.files.delete(path);
    },
    async deleteDirectory(directory) {
      store.onOperation("write", directory);
      for (const path of getPathsIn(directory)) store.files.delete(path);
    },
  };
  return store;
}
