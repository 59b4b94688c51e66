import type { FileStore } from "@/services/storage/file-store";

export function createPreviewFileStore(parameters: URLSearchParams): FileStore {
  return {};
}
