import type { FileStore } from "@/services/storage/file-store";

export function createNativeFileStore(): FileStore {
  return {};
}
