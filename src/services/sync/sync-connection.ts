import {
  type ClientMessage,
  DROP_TIMEOUT_MS,
  parseServerMessage,
  type PingId,
  type ServerMessage,
} from "@/core/sync/protocol";
import type { SharedClock } from "@/core/sync/shared-clock";

import type { Services } from "../services";

const CONNECT_TIMEOUT_MS = 8000;
/** The median of the first 8 can be 40 ms off on a congested network, and a late joiner's first click would be too. */
const READY_ROUND_TRIP_COUNT = 20;

export type SessionRequest = Extract<ClientMessage, { type: "host" | "join" | "resume" }>;
export type SessionMessage = Extract<ServerMessage, { type: "state" | "members" | "ended" | "error" }>;

export interface SessionCredentials {
  code: string;
  token: string;
}

interface SyncConnectionOptions {
  services: Pick<Services, "socketFactory" | "clock">;
  sharedClock: SharedClock;
  request: SessionRequest;
  /** The server has accepted `request`, and `sharedClock` has an estimate that is accurate enough to play by. */
  onReady(credentials: SessionCredentials): void;
  /** States and member counts wait for `onReady`, because a `startAt` means nothing without the offset. */
  onMessage(message: SessionMessage): void;
  /** The socket closed, or a timeout passed. */
  onDrop(): void;
}

export interface SyncConnection {
  sendMessage(message: ClientMessage): void;
  /** Sends a ping if one is due, and enforces the timeouts. It starts no timer: Android suspends them. */
  handleTick(): void;
  /** `null` until the server has accepted the request. */
  getLastFrameTimeMs(): number | null;
  close(): void;
}

/** One socket: its request, its pings and its timeouts. */
export function openSyncConnection(options: SyncConnectionOptions): SyncConnection {
  const { services, sharedClock, request, onReady, onMessage, onDrop } = options;
  const { getMonotonicTimeMs } = services.clock;
  const openTimeMs = getMonotonicTimeMs();
  const pingSendTimesMs = new Map<PingId, number>();
  const bufferedMessages: SessionMessage[] = [];
  let credentials: SessionCredentials | null = null;
  let lastFrameTimeMs = openTimeMs;
  let lastPing = { id: 0, sendTimeMs: openTimeMs };
  let roundTripCount = 0;

  const socket = services.socketFactory.openSocket({
    onOpen: () => sendMessage(request),
    onMessage: handleFrame,
    onClose: onDrop,
  });

  function isReady(): boolean {
    return roundTripCount >= READY_ROUND_TRIP_COUNT;
  }

  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function sendPing(): void {
    lastPing = { id: lastPing.id + 1, sendTimeMs: getMonotonicTimeMs() };
    pingSendTimesMs.set(lastPing.id, lastPing.sendTimeMs);
    sendMessage({ type: "ping", id: lastPing.id });
  }

  function startMeasuring(acceptedCredentials: SessionCredentials): void {
    credentials = acceptedCredentials;
    sharedClock.restartEstimate();
    sendPing();
  }

  function handlePong(id: PingId, serverTimeMs: number): void {
    const sendTimeMs = pingSendTimesMs.get(id);
    if (sendTimeMs === undefined || credentials === null) return;
    pingSendTimesMs.delete(id);
    sharedClock.addRoundTrip({ sendTimeMs, serverTimeMs, receiveTimeMs: lastFrameTimeMs });
    roundTripCount += 1;
    if (!isReady()) sendPing();
    if (roundTripCount !== READY_ROUND_TRIP_COUNT) return;
    onReady(credentials);
    for (const message of bufferedMessages.splice(0)) onMessage(message);
  }

  function handleFrame(text: string): void {
    lastFrameTimeMs = getMonotonicTimeMs();
    const message = parseServerMessage(text);
    switch (message?.type) {
      case "hosted":
        return startMeasuring({ code: message.code, token: message.token });
      case "joined":
        if (request.type === "join") startMeasuring({ code: request.code, token: message.token });
        return;
      case "resumed":
        if (request.type === "resume") startMeasuring({ code: request.code, token: request.token });
        return;
      case "pong":
        return handlePong(message.id, message.serverTime);
      case "state":
      case "members":
        if (isReady()) onMessage(message);
        else bufferedMessages.push(message);
        return;
      case "ended":
      case "error":
        return onMessage(message);
    }
  }

  return {
    sendMessage,
    handleTick() {
      const timeMs = getMonotonicTimeMs();
      const deadlineMs = isReady() ? lastFrameTimeMs + DROP_TIMEOUT_MS : openTimeMs + CONNECT_TIMEOUT_MS;
      if (timeMs >= deadlineMs) onDrop();
      else if (credentials !== null && timeMs - lastPing.sendTimeMs >= sharedClock.getPingIntervalMs()) sendPing();
    },
    getLastFrameTimeMs: () => (credentials === null ? null : lastFrameTimeMs),
    close: () => socket.close(),
  };
}
