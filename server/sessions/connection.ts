import type { ErrorReason, ServerMessage } from "@/core/sync/protocol";

import { FRAME_RATE_WINDOW_MS, MAX_FRAMES_PER_WINDOW } from "./limits";

/** The transport's end of one socket. */
export interface ClientSocket {
  /** The key for the limits per address. */
  address: string;
  send(text: string): void;
  /** Closes after the frames already sent. */
  close(): void;
}

/** One client socket and its traffic. A class, so that thousands of them share their methods. */
export class Connection {
  isOpen = true;
  lastFrameTimeMs: number;
  private windowStartTimeMs: number;
  private windowFrameCount = 0;

  constructor(
    readonly socket: ClientSocket,
    readonly openTimeMs: number,
    private readonly onClose: (connection: Connection) => void,
  ) {
    this.lastFrameTimeMs = openTimeMs;
    this.windowStartTimeMs = openTimeMs;
  }

  recordFrame(timeMs: number): void {
    if (timeMs - this.windowStartTimeMs >= FRAME_RATE_WINDOW_MS) {
      this.windowStartTimeMs = timeMs;
      this.windowFrameCount = 0;
    }
    this.windowFrameCount += 1;
    this.lastFrameTimeMs = timeMs;
  }

  isOverFrameLimit(): boolean {
    return this.windowFrameCount > MAX_FRAMES_PER_WINDOW;
  }

  sendMessage(message: ServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  sendError(reason: ErrorReason, message: string): void {
    this.sendMessage({ type: "error", reason, message });
  }

  /** Takes effect at once: a half-open socket never confirms. */
  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.socket.close();
    this.onClose(this);
  }
}

/** Serialises `message` once for all open connections. */
export function broadcastMessage(connections: Iterable<Connection>, message: ServerMessage): void {
  const text = JSON.stringify(message);
  for (const connection of connections) {
    if (connection.isOpen) connection.socket.send(text);
  }
}
