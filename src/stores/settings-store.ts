import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_SETTINGS, type Settings } from "@/core/settings/settings";
import type { Services } from "@/services/services";
import { SETTINGS_COLLECTION } from "@/services/storage/settings-collection";

import type { NoticeStore } from "./notice-store";
import { createStoredValue } from "./stored-value";

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsStoreDependencies {
  services: Pick<Services, "keyValueStore" | "clock">;
  notices: NoticeStore;
}

export function createSettingsStore({ services, notices }: SettingsStoreDependencies): SettingsStore {
  const storedValue = createStoredValue({
    services,
    notices,
    collection: SETTINGS_COLLECTION,
    displayName: "settings",
  });

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    async loadSettings() {
      set({ settings: (await storedValue.loadValue()) ?? DEFAULT_SETTINGS });
    },
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      storedValue.saveValue(settings);
    },
  }));
}
