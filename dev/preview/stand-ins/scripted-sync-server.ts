import { DEFAULT_METRONOME_SETTINGS } from "@/core/metronome/metronome-settings";
import type { ScheduledState } from "@/core/metronome/scheduled-state";
import type { ClientMessage } from "@/core/sync/protocol";
import { toStateMessage } from "@/core/sync/state-message";
import type { SocketFactory } from "@/services/sync/socket-factory";
import { createSystemClock } from "@/services/system/clock";
import { createFakeSyncServer, type FakeSyncServer } from "@dev/fake-sync-server/fake-sync-server";

const JOIN_CODE = "K7M4QX";
const PEER_COUNT = 4;
const PEER_JOIN_DELAY_MS = 200;
const EVENT_DELAY_MS = 2000;
const HOUR_MS = 3_600_000;

type SendMessage = (message: ClientMessage) => void;

/** Connects a peer that sends `messages`, and then pings to stay connected. */
function connectPeer(server: FakeSyncServer, ...messages: ClientMessage[]): SendMessage {
  const socket = server
    .createLink()
    .openSocket({ onOpen: () => messages.forEach(sendMessage), onMessage() {}, onClose() {} });
  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }
  setInterval(() => sendMessage({ type: "ping", id: 0 }), 1000);
  return sendMessage;
}

function createState(changes: Partial<ScheduledState>): ClientMessage {
  return toStateMessage({ ...DEFAULT_METRONOME_SETTINGS, bpm: 100, running: true, startAt: 0, ...changes });
}

/** The values of `peers` and `event` are listed at `createPreviewSocketFactory`. */
export function createScriptedSyncServer(peers: string, event: string | null): SocketFactory {
  const server = createFakeSyncServer(createSystemClock(), { firstJoinCode: JOIN_CODE });
  const link = server.createLink();
  const sendAsLeader = peers === "leader" ? connectPeer(server, { type: "host" }, createState({})) : null;
  let hasStarted = false;

  function connectMembers(): void {
    const memberCount = sendAsLeader === null ? PEER_COUNT : PEER_COUNT - 1;
    for (let index = 0; index < memberCount; index++) connectPeer(server, { type: "join", code: JOIN_CODE });
  }

  function runDelayedEvent(): void {
    if (event === "change") sendAsLeader?.(createState({ bpm: 140, startAt: HOUR_MS }));
    if (event === "stop") sendAsLeader?.(createState({ running: false }));
    if (event === "end") sendAsLeader?.({ type: "end" });
    if (event === "restart") {
      link.closeSockets();
      server.shutDown();
    }
    if (event === "drop") {
      link.refuseConnections();
      link.closeSockets();
    }
  }

  function startScript(): void {
    hasStarted = true;
    if (event === "unreachable") link.refuseConnections();
    if (event === "unanswered") link.blackhole();
    if (event === "rate-limited") server.setRateLimited(true);
    setTimeout(connectMembers, PEER_JOIN_DELAY_MS);
    setTimeout(runDelayedEvent, EVENT_DELAY_MS);
  }

  return {
    openSocket(listeners) {
      if (!hasStarted) startScript();
      return link.openSocket(listeners);
    },
  };
}
