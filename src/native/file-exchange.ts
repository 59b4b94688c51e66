import type { FileExchange } from "@/services/storage/file-exchange";

export function createNativeFileExchange(): FileExchange {
  return {};
}
