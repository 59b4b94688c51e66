import Constants from "expo-constants";

import type { SocketFactory } from "@/services/sync/socket-factory";
import { createWebSocketFactory, getDevelopmentServerUrl } from "@/services/sync/web-socket-factory";

/** `hostUri` is Metro's "host:port". The development sync server runs on the same computer. */
function getMetroHostname(): string {
  return Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
}

export function createNativeSocketFactory(): SocketFactory {
  // A release build fails without EXPO_PUBLIC_SYNC_SERVER_URL, so only a development build uses Metro's host.
  return createWebSocketFactory(process.env.EXPO_PUBLIC_SYNC_SERVER_URL || getDevelopmentServerUrl(getMetroHostname()));
}
