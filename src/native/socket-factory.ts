import type { SocketFactory } from "@/services/sync/socket-factory";

export function createNativeSocketFactory(): SocketFactory {
  return {};
}
