import { createStore, type StoreApi } from "zustand/vanilla";

import type { Role } from "@/core/sync/protocol";
import { toScheduledState, toStateMessage } from "@/core/sync/state-message";
import type { AudioLease, AudioSession } from "@/services/audio/audio-session";
import type { Services } from "@/services/services";
import {
  type ConnectFailure,
  type SessionEndReason,
  startSyncClient,
  type SyncClient,
} from "@/services/sync/sync-client";
import type { SessionCredentials, SessionRequest } from "@/services/sync/sync-connection";

import type { MetronomeStore } from "./metronome-store";
import type { NoticeStore } from "./notice-store";
import { createStoredLeaderToken } from "./stored-leader-token";

interface SyncValues {
  status: "idle" | "connecting" | "live" | "reconnecting" | "ended";
  /** The role in the present session, or in the attempt or session that has just finished. */
  role: Role | null;
  code: string | null;
  /** Connected members, without the leader. */
  memberCount: number;
  /** Why the last attempt to host or join failed. Set only while `status` is "idle". */
  failure: ConnectFailure | null;
  /** Set only while `status` is "ended". */
  endReason: SessionEndReason | null;
}

export interface SyncState extends SyncValues {
  hostSession(): void;
  /** Quits the present session, if any. `code` is a complete, normalised join code. */
  joinSession(code: string): void;
  /** Cancels a connection attempt, leaves as a member, or ends the session as its leader. Clears any outcome. */
  quitSession(): void;
  /** Clears `failure` and `endReason`. */
  dismissOutcome(): void;
  /** Resumes the session that this device led when the app was closed. */
  restoreSession(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

interface SyncStoreDependencies {
  services: Services;
  notices: NoticeStore;
  audioSession: AudioSession;
  metronome: MetronomeStore;
}

const IDLE_VALUES: SyncValues = {
  status: "idle",
  role: null,
  code: null,
  memberCount: 0,
  failure: null,
  endReason: null,
};

export function isInSession({ status }: SyncValues): boolean {
  return status === "live" || status === "reconnecting";
}

export function createSyncStore({ services, notices, audioSession, metronome }: SyncStoreDependencies): SyncStore {
  const { keyValueStore, clock } = services;
  const leaderToken = createStoredLeaderToken({ keyValueStore, clock: audioSession.backgroundClock }, notices);
  let session: { client: SyncClient; lease: AudioLease } | null = null;

  return createStore<SyncState>((set, get) => {
    function isMetronomeLinked(): boolean {
      return metronome.getState().mode !== "solo";
    }

    function linkMetronome(client: SyncClient, role: Role): void {
      metronome.getState().enterSync({
        role,
        getClockOffsetMs: () => client.getClockOffsetMs(clock.getMonotonicTimeMs()),
        sendState: (state) => client.sendState(toStateMessage(state)),
      });
    }

    function handleLive(client: SyncClient, role: Role, credentials: SessionCredentials): void {
      if (!isMetronomeLinked()) linkMetronome(client, role);
      metronome.getState().setReconnecting(false);
      if (role === "leader") {
        leaderToken.saveCredentials(credentials);
        if (get().status === "connecting") metronome.getState().broadcastState();
      }
      set({ status: "live", code: credentials.code });
    }

    function handleReconnecting(): void {
      if (isMetronomeLinked()) metronome.getState().setReconnecting(true);
      set({ status: "reconnecting" });
    }

    function handleEnd(endReason: SessionEndReason): void {
      const isDeliberate = endReason === "leader-ended";
      releaseSession({ stopsClick: isDeliberate });
      if (isDeliberate) notices.getState().showInfo("The leader ended the sync session.");
      else notices.getState().showError("The sync session was lost. You're playing solo.");
      set({ status: "ended", endReason });
    }

    function handleFailure(failure: ConnectFailure): void {
      releaseSession({ stopsClick: false });
      set({ status: "idle", failure });
    }

    function releaseSession({ stopsClick }: { stopsClick: boolean }): void {
      if (isMetronomeLinked()) {
        metronome.getState().leaveSync();
        if (stopsClick) metronome.getState().stopPlayback();
      }
      if (get().role === "leader") leaderToken.clearCredentials();
      session?.lease.release();
      session = null;
    }

    function startSession(role: Role, request: SessionRequest): void {
      get().quitSession();
      // The lease keeps the audio clock tick, and the app itself, running while the click is silent.
      const lease = audioSession.acquireLease("sync");
      const client: SyncClient = startSyncClient({
        services,
        subscribeToTick: audioSession.subscribeToTick,
        isClickPlaying: () => isMetronomeLinked() && metronome.getState().running,
        role,
        request,
        listeners: {
          onLive: (credentials) => handleLive(client, role, credentials),
          onReconnecting: handleReconnecting,
          onState: (message) => metronome.getState().applyRemoteState(toScheduledState(message)),
          onMemberCount: (memberCount) => set({ memberCount }),
          onStateRefused: () => notices.getState().showError("That change didn't reach the members. Try it again."),
          onFailure: handleFailure,
          onEnd: handleEnd,
        },
      });
      session = { client, lease };
      const status = request.type === "resume" ? "reconnecting" : "connecting";
      set({ ...IDLE_VALUES, status, role, code: request.type === "host" ? null : request.code });
    }

    return {
      ...IDLE_VALUES,
      hostSession: () => startSession("leader", { type: "host" }),
      joinSession: (code) => startSession("member", { type: "join", code }),
      quitSession() {
        if (session !== null) {
          session.client.quitSession();
          releaseSession({ stopsClick: get().role === "leader" });
        }
        set(IDLE_VALUES);
      },
      dismissOutcome() {
        if (session === null) set(IDLE_VALUES);
      },
      async restoreSession() {
        const credentials = await leaderToken.loadCredentials();
        if (credentials !== null && session === null) startSession("leader", { type: "resume", ...credentials });
      },
    };
  });
}
