import { createStore, type StoreApi } from "zustand/vanilla";

export type ImportState = object;

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(dependencies: object): ImportStore {
  return createStore<ImportState>(() => ({}));
}
