import { createStore, type StoreApi } from "zustand/vanilla";

export interface TuningState {
  loadTunings(): Promise<void>;
}

export type TuningStore = StoreApi<TuningState>;

export function createTuningStore(dependencies: object): TuningStore {
  return createStore<TuningState>(() => ({ async loadTunings() {} }));
}
