import { createStore, type StoreApi } from "zustand/vanilla";

export interface MetronomeState {
  loadMetronome(): Promise<void>;
}

export type MetronomeStore = StoreApi<MetronomeState>;

export function createMetronomeStore(dependencies: object): MetronomeStore {
  return createStore<MetronomeState>(() => ({ async loadMetronome() {} }));
}
