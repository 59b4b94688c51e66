import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_METRONOME_SETTINGS } from "@/core/metronome/metronome-settings";

import type { MetronomeState } from "./metronome-state";

export type MetronomeStore = StoreApi<MetronomeState>;

export function createMetronomeStore(dependencies: object): MetronomeStore {
  return createStore<MetronomeState>(
    () => ({ settings: DEFAULT_METRONOME_SETTINGS, async loadMetronome() {} }) as MetronomeState,
  );
}
