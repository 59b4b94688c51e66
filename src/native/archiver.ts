import { Paths } from "expo-file-system";
import { ErrorCodes, listContents, NO_COMPRESSION, subscribe, unzip, zip } from "react-native-zip-archive";

import type { Archiver } from "@/services/storage/archiver";

/** The library has one code for bad data and for a failed write. These are the messages of the latter. */
const WRITE_FAILURE_PATTERN = /\b(ENOSPC|EIO|EACCES)\b|failed to write|create (output|parent) director/;

/** The library removes `file://` but does not decode the rest. */
function getDecodedUri(path: string): string {
  return decodeURIComponent(Paths.document.uri) + path;
}

function isCorruptionError({ code, message }: Error & { code?: string }): boolean {
  return code !== ErrorCodes.CANCELLED && !WRITE_FAILURE_PATTERN.test(message);
}

export function createNativeArchiver(): Archiver {
  return {
    async createArchive(filePaths, archivePath, signal) {
      // PDFs and JPEGs are compressed already.
      await zip(filePaths.map(getDecodedUri), getDecodedUri(archivePath), { compressionLevel: NO_COMPRESSION, signal });
    },
    async listEntries(archivePath) {
      // The code for a file that is no zip file differs by platform and by where the file ends.
      const entries = await listContents(getDecodedUri(archivePath)).catch(() => null);
      return entries?.map(({ path, size }) => ({ path, byteCount: size })) ?? null;
    },
    async extractArchive(archivePath, directory, { entryPath, signal, onProgress } = {}) {
      const subscription = subscribe(({ progress }) => onProgress?.(progress));
      try {
        const entries = entryPath === undefined ? undefined : [entryPath];
        await unzip(getDecodedUri(archivePath), getDecodedUri(directory), { entries, signal });
        return "extracted";
      } catch (error) {
        if (isCorruptionError(error as Error)) return "corrupt";
        throw error;
      } finally {
        subscription.remove();
      }
    },
  };
}
