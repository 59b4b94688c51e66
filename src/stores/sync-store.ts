import { createStore, type StoreApi } from "zustand/vanilla";

export interface SyncState {
  restoreSession(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(dependencies: object): SyncStore {
  return createStore<SyncState>(() => ({ async restoreSession() {} }));
}
