import { generateJoinCode } from "@/core/sync/join-code";
import type { ServerMessage, StateMessage } from "@/core/sync/protocol";
import type { AddressLimit, SyncHubDependencies } from "@server/sessions/dependencies";
import { SyncHub } from "@server/sessions/sync-hub";
import { createVirtualClock, type VirtualClock } from "@test/fakes/virtual-clock";

export const ATTEMPTS_PER_ADDRESS = 3;

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

/** A client without latency or behaviour of its own. */
export interface HubClient {
  messages: ServerMessage[];
  isOpen: boolean;
  sendFrame(text: string | null): void;
  /** Returns the messages that this client received in response. */
  sendMessage(message: object): ServerMessage[];
  getMessages<Type extends ServerMessage["type"]>(type: Type): MessageOfType<Type>[];
  startPinging(): void;
  close(): void;
}

export type HubParticipant = HubClient & { code: string; token: string };

export interface HubHarness {
  hub: SyncHub;
  clock: VirtualClock;
  connectClient(address?: string): HubClient;
  hostSession(): HubParticipant;
  joinSession(code: string): HubParticipant;
}

export function createStateMessage(changes: Partial<StateMessage> = {}): StateMessage {
  return {
    type: "state",
    bpm: 100,
    beats: 2,
    unit: 4,
    subdivision: "none",
    accents: ["accent", "normal"],
    soundId: "click",
    running: true,
    startAt: 0,
    ...changes,
  };
}

function createCountingLimit(): AddressLimit {
  const attempts: string[] = [];
  return {
    isExhausted: (address) => attempts.filter((attempt) => attempt === address).length >= ATTEMPTS_PER_ADDRESS,
    recordAttempt: (address) => void attempts.push(address),
  };
}

function connectClient(hub: SyncHub, clock: VirtualClock, address = "192.0.2.1"): HubClient {
  const connection = hub.openConnection({
    address,
    send: (text) => client.messages.push(JSON.parse(text)),
    close: () => (client.isOpen = false),
  });
  const client: HubClient = {
    messages: [],
    isOpen: true,
    sendFrame: (text) => hub.receiveFrame(connection, text),
    sendMessage(message) {
      const previousCount = client.messages.length;
      client.sendFrame(JSON.stringify(message));
      return client.messages.slice(previousCount);
    },
    getMessages: <Type>(type: Type) =>
      client.messages.filter((message): message is MessageOfType<Type> => message.type === type),
    startPinging: () => clock.startInterval(() => client.sendMessage({ type: "ping", id: 0 }), 5_000),
    close: () => connection.close(),
  };
  return client;
}

export function createHubHarness(overrides: Partial<SyncHubDependencies> = {}): HubHarness {
  const clock = createVirtualClock();
  let secretCount = 0;
  const hub = new SyncHub({
    clock,
    secrets: {
      createJoinCode: () => generateJoinCode((length) => secretCount++ % length),
      createToken: () => `token-${secretCount++}`,
    },
    failedJoinLimit: createCountingLimit(),
    newSessionLimit: createCountingLimit(),
    logger: { info() {} },
    ...overrides,
  });

  return {
    hub,
    clock,
    connectClient: (address) => connectClient(hub, clock, address),
    hostSession() {
      const client = connectClient(hub, clock);
      const [reply] = client.sendMessage({ type: "host" });
      if (reply?.type !== "hosted") throw new Error(`Expected "hosted", received ${JSON.stringify(reply)}`);
      return Object.assign(client, { code: reply.code, token: reply.token });
    },
    joinSession(code) {
      const client = connectClient(hub, clock);
      const [reply] = client.sendMessage({ type: "join", code });
      if (reply?.type !== "joined") throw new Error(`Expected "joined", received ${JSON.stringify(reply)}`);
      return Object.assign(client, { code, token: reply.token });
    },
  };
}
