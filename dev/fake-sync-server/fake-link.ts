import type { Socket, SocketFactory, SocketListeners } from "@/services/sync/socket-factory";
import type { Clock } from "@/services/system/clock";
import type { Connection } from "@server/sessions/connection";
import type { SyncHub } from "@server/sessions/sync-hub";

const DEFAULT_DELAY_MS = 10;

/** Each function is called once per frame. */
export interface FakeLinkOptions {
  getUplinkDelayMs?: () => number;
  getDownlinkDelayMs?: () => number;
}

export interface FakeLink extends SocketFactory {
  /** Resets the open sockets. Frames in flight are lost, and both ends are told. */
  closeSockets(): void;
  /** Leaves the open sockets half-open for good, and new connections unanswered until `restore`. Nobody is told. */
  blackhole(): void;
  /** Fails new connections until `restore`. Open sockets carry on. */
  refuseConnections(): void;
  restore(): void;
}

/** One direction of a socket. */
interface Channel {
  send(deliver: () => void): void;
  /** Loses everything in flight and everything sent later. */
  disconnect(): void;
}

interface LinkSocket extends Socket {
  disconnect(): void;
  reset(): void;
}

/** Delivers in order, as TCP does: a slow frame holds back those behind it. */
function createChannel(clock: Clock, getDelayMs: () => number = () => DEFAULT_DELAY_MS): Channel {
  const deliveries: (() => void)[] = [];
  let lastArrivalTimeMs = -Infinity;
  let isConnected = true;
  return {
    send(deliver) {
      if (!isConnected) return;
      const timeMs = clock.getMonotonicTimeMs();
      lastArrivalTimeMs = Math.max(lastArrivalTimeMs, timeMs + getDelayMs());
      deliveries.push(deliver);
      clock.startTimeout(() => deliveries.shift()?.(), lastArrivalTimeMs - timeMs);
    },
    disconnect() {
      isConnected = false;
      deliveries.length = 0;
    },
  };
}

function connectSocket(clock: Clock, hub: SyncHub, options: FakeLinkOptions, listeners: SocketListeners): LinkSocket {
  const uplink = createChannel(clock, options.getUplinkDelayMs);
  const downlink = createChannel(clock, options.getDownlinkDelayMs);
  let connection: Connection | undefined;
  let clientState: "connecting" | "open" | "closed" = "connecting";

  function reportClose(): void {
    if (clientState === "closed") return;
    clientState = "closed";
    listeners.onClose();
  }

  function disconnect(): void {
    uplink.disconnect();
    downlink.disconnect();
  }

  uplink.send(() => {
    downlink.send(() => {
      clientState = "open";
      listeners.onOpen();
    });
    connection = hub.openConnection({
      address: "in-memory",
      send: (text) => downlink.send(() => listeners.onMessage(text)),
      close: () => downlink.send(reportClose),
    });
  });

  return {
    send(text) {
      if (clientState === "open") uplink.send(() => connection && hub.receiveFrame(connection, text));
    },
    close() {
      clientState = "closed";
      downlink.disconnect();
      uplink.send(() => connection?.close());
    },
    disconnect,
    reset() {
      disconnect();
      connection?.close();
      clock.startTimeout(reportClose, 0);
    },
  };
}

export function createFakeLink(clock: Clock, hub: SyncHub, options: FakeLinkOptions = {}): FakeLink {
  const sockets: LinkSocket[] = [];
  let condition: "working" | "blackhole" | "refusing" = "working";
  return {
    openSocket(listeners) {
      const socket = connectSocket(clock, hub, options, listeners);
      if (condition === "blackhole") socket.disconnect();
      if (condition === "refusing") socket.reset();
      sockets.push(socket);
      return socket;
    },
    closeSockets() {
      for (const socket of sockets.splice(0)) socket.reset();
    },
    blackhole() {
      condition = "blackhole";
      for (const socket of sockets.splice(0)) socket.disconnect();
    },
    refuseConnections() {
      condition = "refusing";
    },
    restore() {
      condition = "working";
    },
  };
}
