import type { Unsubscribe } from "@/core/shared/emitter";
import {
  type EndReason,
  type ErrorReason,
  LEADER_TIMEOUT_MS,
  MEMBER_TIMEOUT_MS,
  type Role,
  type StateMessage,
} from "@/core/sync/protocol";
import { createReconnectSchedule } from "@/core/sync/reconnect-schedule";
import { createSharedClock } from "@/core/sync/shared-clock";
import { addState, getCurrentStates } from "@/core/sync/state-history";

import type { Services } from "../services";
import {
  openSyncConnection,
  type SessionCredentials,
  type SessionMessage,
  type SessionRequest,
  type SyncConnection,
} from "./sync-connection";

/** The server answers a `resume` with `rate-limited` only if the token is bad too. */
const TOKEN_REJECTIONS: readonly ErrorReason[] = ["invalid-token", "session-not-found", "rate-limited"];

/** Why hosting or joining failed. */
export type ConnectFailure = "unreachable" | "session-not-found" | "rate-limited";
/** Why a session that this device was in is over. */
export type SessionEndReason = EndReason | "connection-lost" | "token-rejected";

export interface SyncClientListeners {
  /** Called on entering the session, and after each resume. */
  onLive(credentials: SessionCredentials): void;
  onReconnecting(): void;
  onState(state: StateMessage): void;
  onMemberCount(memberCount: number): void;
  /** The server refused a state from this leader. */
  onStateRefused(): void;
  /** No listener is called after this one. */
  onFailure(failure: ConnectFailure): void;
  /** No listener is called after this one. */
  onEnd(reason: SessionEndReason): void;
}

interface SyncClientOptions {
  services: Pick<Services, "socketFactory" | "clock" | "random" | "network" | "appLifecycle">;
  /** Ticks about every 100 ms, also while JavaScript timers are suspended. It drives every ping and timeout. */
  subscribeToTick(listener: () => void): Unsubscribe;
  /** True while a click plays on the shared clock. */
  isClickPlaying(): boolean;
  role: Role;
  request: SessionRequest;
  listeners: SyncClientListeners;
}

export interface SyncClient {
  getClockOffsetMs(localTimeMs: number): number;
  sendState(state: StateMessage): void;
  /** Ends the session as its leader, or leaves it as a member. No listener is called afterwards. */
  quitSession(): void;
}

/** This device's part in one sync session, over as many connections as its drops require. */
export function startSyncClient(options: SyncClientOptions): SyncClient {
  const { services, subscribeToTick, role, listeners } = options;
  const { getMonotonicTimeMs } = services.clock;
  const sharedClock = createSharedClock(options.isClickPlaying);
  const reconnectSchedule = createReconnectSchedule();
  const timeoutMs = role === "leader" ? LEADER_TIMEOUT_MS : MEMBER_TIMEOUT_MS;
  /** A `resume` from the time that the session is first entered. */
  let request = options.request;
  let connection: SyncConnection | null = null;
  let isLive = false;
  let lastFrameTimeMs = getMonotonicTimeMs();
  let states: StateMessage[] = [];
  /** True once a leader has dropped: its own states are then newer than those that the server replays. */
  let ownsStates = false;

  function getSharedTimeMs(): number {
    const timeMs = getMonotonicTimeMs();
    return timeMs + sharedClock.getOffsetMs(timeMs);
  }

  function closeConnection(): void {
    lastFrameTimeMs = connection?.getLastFrameTimeMs() ?? lastFrameTimeMs;
    connection?.close();
    connection = null;
  }

  function openConnection(): void {
    closeConnection();
    reconnectSchedule.recordAttempt(getMonotonicTimeMs());
    connection = openSyncConnection({
      services,
      sharedClock,
      request,
      onReady: handleReady,
      onMessage: handleMessage,
      onDrop: handleDrop,
    });
  }

  function stopClient(): void {
    closeConnection();
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  function failConnect(failure: ConnectFailure): void {
    stopClient();
    listeners.onFailure(failure);
  }

  function endSession(reason: SessionEndReason): void {
    stopClient();
    listeners.onEnd(reason);
  }

  function handleReady(credentials: SessionCredentials): void {
    request = { type: "resume", ...credentials };
    isLive = true;
    reconnectSchedule.recordSuccess();
    if (ownsStates) {
      // States sent into a half-open socket never arrived.
      for (const state of getCurrentStates(states, getSharedTimeMs())) connection?.sendMessage(state);
    }
    listeners.onLive(credentials);
  }

  function handleDrop(): void {
    if (request.type !== "resume") return failConnect("unreachable");
    closeConnection();
    ownsStates ||= isLive && role === "leader";
    isLive = false;
    reconnectSchedule.recordFailure(getMonotonicTimeMs(), services.random.getFraction());
    listeners.onReconnecting();
  }

  function handleError(reason: ErrorReason): void {
    if (isLive) listeners.onStateRefused();
    else if (request.type === "resume" && TOKEN_REJECTIONS.includes(reason)) endSession("token-rejected");
    else if (reason === "session-not-found" || reason === "rate-limited") failConnect(reason);
    else handleDrop();
  }

  function handleState(state: StateMessage): void {
    if (ownsStates) return;
    states = addState(states, state, getSharedTimeMs());
    listeners.onState(state);
  }

  function handleMessage(message: SessionMessage): void {
    if (message.type === "state") handleState(message);
    else if (message.type === "members") listeners.onMemberCount(message.count);
    else if (message.type === "ended") endSession(message.reason);
    else handleError(message.reason);
  }

  function handleTick(): void {
    const timeMs = getMonotonicTimeMs();
    const deadlineMs = (connection?.getLastFrameTimeMs() ?? lastFrameTimeMs) + timeoutMs;
    if (request.type === "resume" && timeMs > deadlineMs) endSession("connection-lost");
    else if (reconnectSchedule.isAttemptDue(timeMs, deadlineMs)) openConnection();
    else connection?.handleTick();
  }

  const subscriptions = [
    subscribeToTick(handleTick),
    services.network.subscribe(reconnectSchedule.recordNetworkState),
    // The monotonic clock may have stopped while the device slept.
    services.appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) sharedClock.restartEstimate();
    }),
  ];
  openConnection();

  return {
    getClockOffsetMs: sharedClock.getOffsetMs,
    sendState(state) {
      states = addState(states, state, getSharedTimeMs());
      if (isLive) connection?.sendMessage(state);
    },
    quitSession() {
      connection?.sendMessage({ type: role === "leader" ? "end" : "leave" });
      stopClient();
    },
  };
}
