import type { SocketFactory } from "@/services/sync/socket-factory";
import type { Clock } from "@/services/system/clock";

export interface FakeSocketFactory extends SocketFactory {
  openedSocketCount: number;
  /** The reference time at which this device last received a frame. */
  lastFrameTimeMs: number;
  /** Sends later connections to a server. Without one, each connection is refused. */
  connectTo(server: SocketFactory): void;
}

export function createFakeSocketFactory(referenceClock: Clock): FakeSocketFactory {
  let server: SocketFactory = {
    openSocket: ({ onClose }) => ({ send() {}, close: referenceClock.startTimeout(onClose, 0) }),
  };
  const socketFactory: FakeSocketFactory = {
    openedSocketCount: 0,
    lastFrameTimeMs: 0,
    connectTo(newServer) {
      server = newServer;
    },
    openSocket(listeners) {
      socketFactory.openedSocketCount += 1;
      return server.openSocket({
        ...listeners,
        onMessage(text) {
          socketFactory.lastFrameTimeMs = referenceClock.getMonotonicTimeMs();
          listeners.onMessage(text);
        },
      });
    },
  };
  return socketFactory;
}
