import type { Archiver } from "@/services/storage/archiver";

export function createNativeArchiver(): Archiver {
  return {};
}
