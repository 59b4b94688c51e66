import type { Unsubscribe } from "@/core/shared/emitter";
import {
  type EndReason,
  type ErrorReason,
  LEADER_TIMEOUT_MS,
  MEMBER_TIMEOUT_MS,
  type Role,
  type StateMessage,
} from "@/core/sync/protocol";
import { getRetryDelayMs } from "@/core/sync/retry-delay";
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

/** One attempt starts this long before the 30 s or 60 s limit, whatever the backoff or a hanging attempt would do. */
const FINAL_ATTEMPT_MARGIN_MS = 900;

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
  const sharedClock = createSharedClock();
  let request = options.request;
  let connection: SyncConnection | null = null;
  let isLive = false;
  let lastFrameTimeMs = getMonotonicTimeMs();
  let attemptStartTimeMs = lastFrameTimeMs;
  let retryTimeMs = Infinity;
  let failureCount = 0;
  let states: StateMessage[] = [];
  /** True once a leader has reconnected: its own states are then newer than those that the server replays. */
  let ignoresReplay = false;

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
    attemptStartTimeMs = getMonotonicTimeMs();
    retryTimeMs = Infinity;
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
    retryTimeMs = Infinity;
    failureCount = 0;
    if (ignoresReplay) {
      // States sent into a half-open socket never arrived.
      for (const state of getCurrentStates(states, getSharedTimeMs())) connection?.sendMessage(state);
    }
    listeners.onLive(credentials);
  }

  function handleDrop(): void {
    if (request.type !== "resume") return failConnect("unreachable");
    closeConnection();
    ignoresReplay ||= isLive && role === "leader";
    isLive = false;
    failureCount += 1;
    retryTimeMs = getMonotonicTimeMs() + getRetryDelayMs(failureCount, services.random.getFraction());
    listeners.onReconnecting();
  }

  function handleError(reason: ErrorReason): void {
    if (isLive) return listeners.onStateRefused();
    if (request.type === "resume") {
      return reason === "invalid-token" || reason === "session-not-found" ? endSession("token-rejected") : handleDrop();
    }
    failConnect(reason === "session-not-found" || reason === "rate-limited" ? reason : "unreachable");
  }

  function handleState(state: StateMessage): void {
    if (ignoresReplay) return;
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
    const timeoutMs = role === "leader" ? LEADER_TIMEOUT_MS : MEMBER_TIMEOUT_MS;
    const deadlineMs = (connection?.getLastFrameTimeMs() ?? lastFrameTimeMs) + timeoutMs;
    const finalAttemptTimeMs = deadlineMs - FINAL_ATTEMPT_MARGIN_MS;
    const isFinalAttemptDue = !isLive && timeMs >= finalAttemptTimeMs && attemptStartTimeMs < finalAttemptTimeMs;
    if (request.type !== "resume") connection?.handleTick();
    else if (timeMs > deadlineMs) endSession("connection-lost");
    else if (isFinalAttemptDue || timeMs >= retryTimeMs) openConnection();
    else connection?.handleTick();
  }

  const subscriptions = [
    subscribeToTick(handleTick),
    services.network.subscribe((isOnline) => {
      if (isOnline && failureCount > 0) retryTimeMs = getMonotonicTimeMs();
    }),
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
