import { randomBytes, randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";

import { generateJoinCode } from "@/core/sync/join-code";

import { createAddressLimit } from "./address-limit";
import type { ServerConfig } from "./config";
import type { SecretSource, ServerClock } from "./sessions/dependencies";
import { SyncHub } from "./sessions/sync-hub";
import { attachWebSocketTransport } from "./websocket-transport";

const TOKEN_BYTES = 24;
const ADDRESS_LIMIT_WINDOW_SECONDS = 600;
/** Closes a TCP connection that sends no request. ws lifts this timeout after the upgrade. */
const HTTP_IDLE_TIMEOUT_MS = 10_000;
/** How long clients have to receive `ended` and confirm the close. */
const SHUTDOWN_TIMEOUT_MS = 2_000;

const SYSTEM_CLOCK: ServerClock = {
  getMonotonicTimeMs: () => performance.now(),
  startTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const SECURE_SECRETS: SecretSource = {
  createJoinCode: () => generateJoinCode((length) => randomInt(length)),
  createToken: () => randomBytes(TOKEN_BYTES).toString("base64url"),
};

export interface SyncServer {
  port: number;
  /** Ends every session, and resolves when all sockets are closed. */
  stop(): Promise<void>;
}

function handleHttpRequest(request: IncomingMessage, response: ServerResponse): void {
  const isHealthCheck = request.url?.split("?")[0] === "/healthz";
  response.writeHead(isHealthCheck ? 200 : 404, { "content-type": "text/plain" });
  response.end(isHealthCheck ? "ok\n" : "Not found\n");
}

export async function startSyncServer(config: ServerConfig, logger: Logger): Promise<SyncServer> {
  const hub = new SyncHub({
    clock: SYSTEM_CLOCK,
    secrets: SECURE_SECRETS,
    failedJoinLimit: createAddressLimit(config.MAX_FAILED_JOINS, ADDRESS_LIMIT_WINDOW_SECONDS),
    newSessionLimit: createAddressLimit(config.MAX_NEW_SESSIONS, ADDRESS_LIMIT_WINDOW_SECONDS),
    logger,
  });
  const httpServer = createServer(handleHttpRequest).setTimeout(HTTP_IDLE_TIMEOUT_MS);
  const trustedProxyCount = config.TRUSTED_PROXY_COUNT;
  const webSocketServer = attachWebSocketTransport({ httpServer, hub, logger, trustedProxyCount });

  await once(httpServer.listen(config.PORT, config.BIND_ADDRESS), "listening");
  // A failed accept, such as at the open file limit, must not end the live sessions.
  httpServer.on("error", (error) => logger.error({ reason: error.message }, "Accepting a connection failed"));

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const closed = once(httpServer.close(), "close");
      httpServer.closeAllConnections();
      hub.shutDown();
      const cancelTimeout = SYSTEM_CLOCK.startTimeout(() => {
        for (const webSocket of webSocketServer.clients) webSocket.terminate();
      }, SHUTDOWN_TIMEOUT_MS);
      await closed;
      cancelTimeout();
    },
  };
}
