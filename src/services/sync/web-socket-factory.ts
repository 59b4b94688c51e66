import type { SocketFactory } from "./socket-factory";

const DEVELOPMENT_SERVER_PORT = 8787;

export function getDevelopmentServerUrl(hostname: string): string {
  return `ws://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

/** Connects to `serverUrl` with the runtime's standard `WebSocket`. */
export function createWebSocketFactory(serverUrl: string): SocketFactory {
  return {
    openSocket({ onOpen, onMessage, onClose }) {
      const webSocket = new WebSocket(serverUrl);
      webSocket.onopen = () => onOpen();
      webSocket.onmessage = ({ data }) => onMessage(String(data));
      // A failed connection reports "error" and then "close".
      webSocket.onclose = () => onClose();
      return {
        send(text) {
          if (webSocket.readyState === WebSocket.OPEN) webSocket.send(text);
        },
        close() {
          webSocket.onopen = null;
          webSocket.onmessage = null;
          webSocket.onclose = null;
          webSocket.close();
        },
      };
    },
  };
}
