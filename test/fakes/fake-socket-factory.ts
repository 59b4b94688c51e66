import type { SocketFactory } from "@/services/sync/socket-factory";
import type { Clock } from "@/services/system/clock";

export interface FakeSocketFactory extends SocketFactory {
  openedSocketCount: number;
  /** Sends later connections to a server. Without one, each connection is refused. */
  connectTo(server: SocketFactory): void;
}

export function createFakeSocketFactory(referenceClock: Clock): FakeSocketFactory {
  let server: SocketFactory = {
    openSocket: ({ onClose }) => ({ send() {}, close: referenceClock.startTimeout(onClose, 0) }),
  };
  const socketFactory: FakeSocketFactory = {
    openedSocketCount: 0,
    connectTo(newServer) {
      server = newServer;
    },
    openSocket(listeners) {
      socketFactory.openedSocketCount += 1;
      return server.openSocket(listeners);
    },
  };
  return socketFactory;
}
