import type { FileStore } from "@/services/storage/file-store";

import { openBlobDatabase } from "./blob-database";

/** `storage=full` makes each write fail. `getUri` returns an object URL, which `fetch` can read. */
export function createPreviewFileStore(parameters: URLSearchParams): FileStore {
  const isFull = parameters.get("storage") === "full";
  const database = openBlobDatabase();
  const files = new Map<string, { blob: Blob; objectUrl?: string }>();
  const initialLoad = database
    .loadBlobs()
    .then((blobs) => blobs.forEach(({ path, blob }) => files.set(path, { blob })));

  async function findBlob(path: string): Promise<Blob | undefined> {
    await initialLoad;
    return files.get(path)?.blob;
  }

  async function readBlob(path: string): Promise<Blob> {
    const blob = await findBlob(path);
    if (blob === undefined) throw new Error(`File "${path}" does not exist`);
    return blob;
  }

  function assertFreeSpace(path: string): void {
    if (isFull) throw new Error(`No space left to write "${path}"`);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await initialLoad;
    assertFreeSpace(path);
    await database.saveBlob(path, blob);
    files.set(path, { blob });
  }

  async function deleteFile(path: string): Promise<void> {
    await database.deleteBlob(path);
    files.delete(path);
  }

  async function getPathsIn(directory: string): Promise<string[]> {
    await initialLoad;
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getUri(path) {
      const file = files.get(path);
      if (file === undefined) return "data:,";
      file.objectUrl ??= URL.createObjectURL(file.blob);
      return file.objectUrl;
    },
    async listFiles(directory) {
      const paths = await getPathsIn(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, "")))];
    },
    getByteCount: async (path) => (await findBlob(path))?.size ?? null,
    getFreeByteCount: async () => (isFull ? 0 : null),
    async computeHash(path) {
      const digest = await crypto.subtle.digest("SHA-256", await (await readBlob(path)).arrayBuffer());
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
    async readHeader(path, byteCount) {
      return new Uint8Array(await (await readBlob(path)).slice(0, byteCount).arrayBuffer());
    },
    readText: async (path) => (await findBlob(path))?.text() ?? null,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    // A copy lasts until the next reload. The app copies only to share, and IndexedDB takes minutes for thousands.
    async copyFile(sourcePath, destinationPath) {
      assertFreeSpace(destinationPath);
      files.set(destinationPath, { blob: await readBlob(sourcePath) });
    },
    copyFromUri: async (sourceUri, destinationPath) =>
      writeBlob(destinationPath, await (await fetch(sourceUri)).blob()),
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await readBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all((await getPathsIn(directory)).map(deleteFile));
    },
  };
}
