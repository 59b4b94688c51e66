import type { Archiver } from "@/services/storage/archiver";
import { createZipArchiver } from "@dev/zip-archiver";

import type { FakeFileStore } from "./fake-file-store";

export type FakeArchiver = Archiver;

/** Each file that it reads or writes passes through `fileStore.onOperation`, so a test can fail any step. */
export function createFakeArchiver(fileStore: FakeFileStore): FakeArchiver {
  return createZipArchiver({
    readFile: (path) => fileStore.readHeader(path, Infinity),
    async writeFile(path, content) {
      fileStore.onOperation("write", path);
      fileStore.files.set(path, Buffer.from(content));
    },
  });
}
