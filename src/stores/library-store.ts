import { createStore, type StoreApi } from "zustand/vanilla";

export interface LibraryState {
  loadLibrary(): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(dependencies: object): LibraryStore {
  return createStore<LibraryState>(() => ({ async loadLibrary() {} }));
}
