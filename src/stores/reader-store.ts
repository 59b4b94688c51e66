import { createStore, type StoreApi } from "zustand/vanilla";

export type ReaderState = object;

export type ReaderStore = StoreApi<ReaderState>;

export function createReaderStore(dependencies: object): ReaderStore {
  return createStore<ReaderState>(() => ({}));
}
