import type { SocketFactory } from "@/services/sync/socket-factory";
import { createWebSocketFactory, getDevelopmentServerUrl } from "@/services/sync/web-socket-factory";

export function createPreviewSocketFactory(parameters: URLSearchParams): SocketFactory {
  return createWebSocketFactory(parameters.get("syncServer") ?? getDevelopmentServerUrl(location.hostname));
}
