import type { FileStore } from "@/services/storage/file-store";

export type FakeFileStore = FileStore;

export function createFakeFileStore(): FakeFileStore {
  return {};
}
