import type { IncomingMessage, Server } from "node:http";
import type { Logger } from "pino";
import { type WebSocket, WebSocketServer } from "ws";

import { getClientAddress } from "./client-address";
import { MAX_MESSAGE_BYTES, MAX_SEND_BUFFER_BYTES } from "./sessions/limits";
import type { SyncHub } from "./sessions/sync-hub";

interface WebSocketTransportOptions {
  httpServer: Server;
  hub: SyncHub;
  logger: Logger;
  trustedProxyCount: number;
}

/** Connects every WebSocket of `httpServer` to `hub`. */
export function attachWebSocketTransport(options: WebSocketTransportOptions): WebSocketServer {
  const { httpServer, hub, logger, trustedProxyCount } = options;
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    // One frame per turn of the event loop: no socket starves the others, and the address limits stay exact.
    allowSynchronousEvents: false,
  });

  function logSocketError(error: Error): void {
    logger.debug({ reason: error.message }, "Socket failed");
  }

  function acceptWebSocket(webSocket: WebSocket, address: string): void {
    const connection = hub.openConnection({
      address,
      send(text) {
        webSocket.send(text);
        if (webSocket.bufferedAmount > MAX_SEND_BUFFER_BYTES) webSocket.terminate();
      },
      close: () => webSocket.close(1000),
    });
    webSocket.on("message", (data, isBinary) => hub.receiveFrame(connection, isBinary ? null : data.toString()));
    webSocket.on("close", () => connection.close());
    webSocket.on("error", logSocketError);
  }

  function getRequestAddress({ socket, headers }: IncomingMessage): string {
    return getClientAddress(socket.remoteAddress ?? "", String(headers["x-forwarded-for"] ?? ""), trustedProxyCount);
  }

  httpServer.on("upgrade", (request, socket, head) => {
    const address = getRequestAddress(request);
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => acceptWebSocket(webSocket, address));
  });
  return webSocketServer;
}
