import { createStore, type StoreApi } from "zustand/vanilla";

export interface PresetState {
  loadPresets(): Promise<void>;
}

export type PresetStore = StoreApi<PresetState>;

export function createPresetStore(dependencies: object): PresetStore {
  return createStore<PresetState>(() => ({ async loadPresets() {} }));
}
