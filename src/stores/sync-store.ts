import { createStore, type StoreApi } from "zustand/vanilla";

export interface SyncState {
  status: "idle" | "connecting" | "live" | "reconnecting" | "ended";
  role: "leader" | "member" | null;
  /** Connected members, without the leader. */
  memberCount: number;
  restoreSession(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(dependencies: object): SyncStore {
  return createStore<SyncState>(() => ({ status: "idle", role: null, memberCount: 0, async restoreSession() {} }));
}
