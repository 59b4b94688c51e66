/** Listeners are never called synchronously from `openSocket`, `send` or `close`. */
export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called at most once, when the connection fails or the server closes it. A half-open socket never reports. */
  onClose(): void;
}

export interface Socket {
  /** Sends one text frame. Does nothing unless the socket is open. */
  send(text: string): void;
  /** Closes after the frames already sent. No listener is called afterwards. */
  close(): void;
}

/** Opens connections to the sync server, whose address the implementation holds. */
export interface SocketFactory {
  openSocket(listeners: SocketListeners): Socket;
}
