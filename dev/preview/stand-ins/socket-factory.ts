import type { SocketFactory } from "@/services/sync/socket-factory";
import { createWebSocketFactory, getDevelopmentServerUrl } from "@/services/sync/web-socket-factory";

import { createScriptedSyncServer } from "./scripted-sync-server";

/**
 * Connects to port 8787 of the page's host, or to `syncServer=ws://HOST:PORT`.
 *
 * `syncPeers` selects the in-process server, whose join code is K7M4QX: `leader` plays at 100 BPM for the page to
 * join, and `members` join the page when it hosts. `syncEvent` then adds a state:
 * - from the start: `unreachable`, `unanswered`, `rate-limited`
 * - 2 s after the page connects: `drop`, `restart` (of the server), and with a leader `change` (pending for an hour),
 *   `stop` or `end`
 */
export function createPreviewSocketFactory(parameters: URLSearchParams): SocketFactory {
  const peers = parameters.get("syncPeers");
  if (peers !== null) return createScriptedSyncServer(peers, parameters.get("syncEvent"));
  return createWebSocketFactory(parameters.get("syncServer") ?? getDevelopmentServerUrl(location.hostname));
}
