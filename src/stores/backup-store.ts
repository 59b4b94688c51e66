import { createStore, type StoreApi } from "zustand/vanilla";

export type BackupState = object;

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(dependencies: object): BackupStore {
  return createStore<BackupState>(() => ({}));
}
