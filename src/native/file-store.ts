import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

import type { FileStore } from "@/services/storage/file-store";

const OVERWRITE = { overwrite: true };

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** react-native-blob-util takes plain paths, and expo-file-system URIs. */
function getPlainPath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

/** An overwriting move deletes its destination first, so a text write passes through this complete copy. */
function getPendingFile(path: string): File {
  return getFile(`${path}.pending`);
}

function commitPendingFile(path: string): void {
  const pendingFile = getPendingFile(path);
  if (pendingFile.exists) pendingFile.moveSync(getFile(path), OVERWRITE);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Creates the parent directory of `path`, and keeps it out of iCloud backups. Android's backup is off in the manifest. */
async function prepareDestination(path: string): Promise<File> {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (Platform.OS === "ios") await BlobUtil.ios.excludeFromBackupKey(getPlainPath(path.replace(/\/.*/, "")));
  return file;
}

export function createNativeFileStore(): FileStore {
  return {
    getUri: (path) => getFile(path).uri,
    async listFiles(directory) {
      // Directory.list() blocks the JavaScript thread and creates a native object for each entry.
      return new Directory(Paths.document, directory).exists ? BlobUtil.fs.ls(getPlainPath(directory)) : [];
    },
    async getByteCount(path) {
      commitPendingFile(path);
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
    computeHash: (path) => BlobUtil.fs.hash(getPlainPath(path), "sha256"),
    async readHeader(path, byteCount) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    async readText(path) {
      commitPendingFile(path);
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },
    async writeText(path, text) {
      const partialFile = await prepareDestination(`${path}.partial`);
      commitPendingFile(path);
      partialFile.write(text);
      partialFile.moveSync(getPendingFile(path));
      commitPendingFile(path);
    },
    async copyFile(sourcePath, destinationPath) {
      await getFile(sourcePath).copy(await prepareDestination(destinationPath), OVERWRITE);
    },
    async copyFromUri(sourceUri, destinationPath) {
      await new File(sourceUri).copy(await prepareDestination(destinationPath), OVERWRITE);
    },
    async moveFile(sourcePath, destinationPath) {
      await getFile(sourcePath).move(await prepareDestination(destinationPath), OVERWRITE);
    },
    async deleteFile(path) {
      deleteIfPresent(getPendingFile(path));
      deleteIfPresent(getFile(path));
    },
    deleteDirectory: async (directory) => deleteIfPresent(new Directory(Paths.document, directory)),
  };
}
