import { createContext, useContext } from "react";
import { type ExtractState, useStore } from "zustand";

import type { AppStores } from "./app-stores";

export const StoresContext = createContext<AppStores | null>(null);

/** For actions and subscriptions. Unlike the hooks below, it causes no render when a store changes. */
export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (stores === null) throw new Error("useStores requires a StoresContext provider");
  return stores;
}

type StoreHook<Name extends keyof AppStores> = <Selected>(
  selector: (state: ExtractState<AppStores[Name]>) => Selected,
) => Selected;

function createStoreHook<Name extends keyof AppStores>(name: Name): StoreHook<Name> {
  return function useNamedStore(selector) {
    return useStore(useStores()[name], selector);
  };
}

export const useNoticeStore = createStoreHook("notices");
export const useSettingsStore = createStoreHook("settings");
export const useMetronomeStore = createStoreHook("metronome");
export const usePresetStore = createStoreHook("presets");
export const useTuningStore = createStoreHook("tunings");
export const useTunerStore = createStoreHook("tuner");
export const useLibraryStore = createStoreHook("library");
export const useImportStore = createStoreHook("imports");
export const useReaderStore = createStoreHook("reader");
export const useAnnotationStore = createStoreHook("annotations");
export const useSyncStore = createStoreHook("sync");
export const useBackupStore = createStoreHook("backup");
