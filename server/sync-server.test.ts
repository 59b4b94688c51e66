import { once } from "node:events";
import pino from "pino";
import { WebSocket } from "ws";

import { createStateMessage } from "@test/support/hub-harness";

import { parseConfig } from "./config";
import { MAX_MESSAGE_BYTES } from "./sessions/limits";
import { startSyncServer } from "./sync-server";

let server;
let logLines;

async function startServer(environment = {}) {
  logLines = [];
  const logger = pino({ level: "debug" }, { write: (line) => logLines.push(line) });
  server = await startSyncServer(parseConfig({ PORT: "0", BIND_ADDRESS: "127.0.0.1", ...environment }), logger);
}

async function connectClient(headers = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${server.port}`, { headers });
  const messages = [];
  socket.on("message", (data) => messages.push(JSON.parse(data)));
  await once(socket, "open");

  async function waitForMessage(type, index = 0) {
    const findMessage = () => messages.filter((message) => message.type === type)[index];
    while (!findMessage()) await once(socket, "message");
    return findMessage();
  }
  return { socket, waitForMessage, sendMessage: (message) => socket.send(JSON.stringify(message)) };
}

async function startSession() {
  const [leader, member] = [await connectClient(), await connectClient()];
  leader.sendMessage({ type: "host" });
  const { code, token } = await leader.waitForMessage("hosted");
  member.sendMessage({ type: "join", code });
  return { leader, member, secrets: [code, token, (await member.waitForMessage("joined")).token] };
}

async function requestSession(forwardedFor) {
  const { socket, sendMessage } = await connectClient({ "x-forwarded-for": forwardedFor });
  sendMessage({ type: "host" });
  return JSON.parse((await once(socket, "message"))[0]).type;
}

afterEach(() => server.stop());

test.each([
  ["/healthz", 200],
  ["/", 404],
])("GET %s answers %d", async (path, expectedStatus) => {
  await startServer();

  expect((await fetch(`http://127.0.0.1:${server.port}${path}`)).status).toBe(expectedStatus);
});

test("relays a state from the leader to a member", async () => {
  await startServer();
  const { leader, member } = await startSession();
  leader.sendMessage(createStateMessage());

  expect(await member.waitForMessage("state")).toEqual(createStateMessage());
});

test("refuses a binary frame", async () => {
  await startServer();
  const { socket, waitForMessage } = await connectClient();
  socket.send(Buffer.from('{"type":"host"}'));

  expect(await waitForMessage("error")).toMatchObject({ reason: "invalid-message" });
});

test.each([
  ["an oversized message", Buffer.alloc(MAX_MESSAGE_BYTES + 1, " "), 1009],
  ["invalid UTF-8", Buffer.from([0xff]), 1007],
])("closes a socket that sends %s", async (_description, data, expectedCloseCode) => {
  await startServer();
  const { socket } = await connectClient();
  socket.send(data, { binary: false });

  expect((await once(socket, "close"))[0]).toBe(expectedCloseCode);
});

test("limits failed joins that arrive in one burst", async () => {
  await startServer({ MAX_FAILED_JOINS: "2" });
  const { sendMessage, waitForMessage } = await connectClient();
  for (let index = 0; index < 3; index += 1) sendMessage({ type: "join", code: "wrong" });

  expect(await waitForMessage("error", 1)).toMatchObject({ reason: "session-not-found" });
  expect(await waitForMessage("error", 2)).toMatchObject({ reason: "rate-limited" });
});

test.each([
  ["0", "error"],
  ["1", "hosted"],
])("with TRUSTED_PROXY_COUNT=%s, a second forwarded address receives %s", async (proxyCount, expectedType) => {
  await startServer({ MAX_NEW_SESSIONS: "1", TRUSTED_PROXY_COUNT: proxyCount });
  await requestSession("192.0.2.1");

  expect(await requestSession("192.0.2.2")).toBe(expectedType);
});

test("tells everyone when it stops", async () => {
  await startServer();
  const { member } = await startSession();
  await server.stop();

  expect(await member.waitForMessage("ended")).toEqual({ type: "ended", reason: "server-shutdown" });
});

test("logs no code or token", async () => {
  await startServer();
  const { secrets } = await startSession();
  await server.stop();

  expect(logLines).toHaveLength(2);
  for (const secret of secrets) expect(logLines.join()).not.toContain(secret);
});
