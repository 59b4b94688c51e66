import type { Archiver } from "@/services/storage/archiver";
import type { FileStore } from "@/services/storage/file-store";

import { createZipArchiver } from "../../zip-archiver";

export function createPreviewArchiver(fileStore: FileStore): Archiver {
  return createZipArchiver({
    readFile: (path) => fileStore.readHeader(path, Number.MAX_SAFE_INTEGER),
    async writeFile(path, content) {
      const objectUrl = URL.createObjectURL(new Blob([content.slice()]));
      await fileStore.copyFromUri(objectUrl, path).finally(() => URL.revokeObjectURL(objectUrl));
    },
  });
}
