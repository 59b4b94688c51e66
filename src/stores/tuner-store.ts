import { createStore, type StoreApi } from "zustand/vanilla";

export interface TunerState {
  loadTuner(): Promise<void>;
}

export type TunerStore = StoreApi<TunerState>;

export function createTunerStore(dependencies: object): TunerStore {
  return createStore<TunerState>(() => ({ async loadTuner() {} }));
}
