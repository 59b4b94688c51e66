import Constants from "expo-constants";

import { createNativeSocketFactory } from "./socket-factory";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));

/** React Native's `WebSocket`: `send` throws while connecting, and `close` is reported like any other close. */
class FakeWebSocket {
  static OPEN = 1;
  static lastInstance;
  readyState = 0;
  sentFrames = [];

  constructor(url) {
    this.url = url;
    FakeWebSocket.lastInstance = this;
  }

  open() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  send(text) {
    if (this.readyState === 0) throw new Error("INVALID_STATE_ERR");
    this.sentFrames.push(text);
  }

  close() {
    this.readyState = 3;
    this.onclose?.();
  }
}

function openSocket() {
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createNativeSocketFactory().openSocket(listeners);
  return { socket, listeners, webSocket: FakeWebSocket.lastInstance };
}

beforeEach(() => {
  global.WebSocket = FakeWebSocket;
  Constants.expoConfig.hostUri = "192.168.1.20:8081";
  delete process.env.EXPO_PUBLIC_SYNC_SERVER_URL;
});

test("the server address is EXPO_PUBLIC_SYNC_SERVER_URL", () => {
  process.env.EXPO_PUBLIC_SYNC_SERVER_URL = "wss://sync.example.com";

  expect(openSocket().webSocket.url).toBe("wss://sync.example.com");
});

test("without the variable, the server is on Metro's host at port 8787", () => {
  expect(openSocket().webSocket.url).toBe("ws://192.168.1.20:8787");
});

test("a frame is sent only while the socket is open", () => {
  const { socket, webSocket } = openSocket();

  socket.send("early");
  webSocket.open();
  socket.send("on time");

  expect(webSocket.sentFrames).toEqual(["on time"]);
});

test("a received frame reaches the listener as text", () => {
  const { listeners, webSocket } = openSocket();

  webSocket.onmessage({ data: "frame" });

  expect(listeners.onMessage).toHaveBeenCalledWith("frame");
});

test("a close by the server is reported", () => {
  const { listeners, webSocket } = openSocket();

  webSocket.close();

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

test("a close by the app is not reported", () => {
  const { socket, listeners } = openSocket();

  socket.close();

  expect(listeners.onClose).not.toHaveBeenCalled();
});
