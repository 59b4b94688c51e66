import type { Archiver } from "@/services/storage/archiver";
import type { FileStore } from "@/services/storage/file-store";

export function createPreviewArchiver(fileStore: FileStore): Archiver {
  return {};
}
