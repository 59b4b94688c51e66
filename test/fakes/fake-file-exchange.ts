import type { FileExchange } from "@/services/storage/file-exchange";

import type { FakeFileStore } from "./fake-file-store";

export type FakeFileExchange = FileExchange;

export function createFakeFileExchange(fileStore: FakeFileStore): FakeFileExchange {
  return {};
}
