import type { Archiver } from "@/services/storage/archiver";

import type { FakeFileStore } from "./fake-file-store";

export type FakeArchiver = Archiver;

export function createFakeArchiver(fileStore: FakeFileStore): FakeArchiver {
  return {};
}
