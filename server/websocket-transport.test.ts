import { once } from "node:events";
import { createServer } from "node:http";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import pino from "pino";
import { WebSocket } from "ws";

import { attachWebSocketTransport } from "./websocket-transport";

const FRAME_TEXT = " ".repeat(65_536);
/** 64 MB, far more than the kernel buffers for a socket. */
const MAX_FRAME_COUNT = 1_000;

test("terminates a receiver that has stopped reading", async () => {
  const connection = { close: jest.fn() };
  const hub = { openConnection: jest.fn(() => connection) };
  const httpServer = createServer();
  attachWebSocketTransport({ httpServer, hub, logger: pino({ level: "silent" }), trustedProxyCount: 0 });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  const client = new WebSocket(`ws://127.0.0.1:${httpServer.address().port}`);
  await once(client, "open");
  const [serverSocket] = hub.openConnection.mock.lastCall;

  client.pause();
  for (let index = 0; index < MAX_FRAME_COUNT && connection.close.mock.calls.length === 0; index += 1) {
    serverSocket.send(FRAME_TEXT);
    await yieldToEventLoop();
  }
  const closeCount = connection.close.mock.calls.length;
  client.terminate();
  await once(httpServer.close(), "close");

  expect(closeCount).toBe(1);
});
