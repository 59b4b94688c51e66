import type { SocketFactory } from "@/services/sync/socket-factory";

export function createPreviewSocketFactory(parameters: URLSearchParams): SocketFactory {
  return {};
}
