import type { FileExchange } from "@/services/storage/file-exchange";
import type { FileStore } from "@/services/storage/file-store";

export function createPreviewFileExchange(fileStore: FileStore): FileExchange {
  return {};
}
