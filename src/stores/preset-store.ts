import { createStore, type StoreApi } from "zustand/vanilla";

import { sortByName } from "@/core/library/text-keys";
import type { MetronomePreset } from "@/core/metronome/preset";
import { createEmitter, type Unsubscribe } from "@/core/shared/emitter";
import type { Services } from "@/services/services";
import { PRESET_COLLECTION } from "@/services/storage/preset-collection";
import { createRepository } from "@/services/storage/repository";

import type { MetronomeStore } from "./metronome-store";
import type { NoticeStore } from "./notice-store";

/** Each action that writes resolves to whether it succeeded. A failure is shown, and changes nothing. */
export interface PresetState {
  /** Sorted by name. */
  presets: MetronomePreset[];
  /** `failed` if any stored preset could not be read, so an id that `presets` lacks may still exist. */
  loadStatus: "loading" | "loaded" | "failed";
  loadPresets(): Promise<void>;
  /** Never starts playback. Ignored for an unknown `id`, and while the metronome is locked. */
  applyPreset(id: string): void;
  /** Stores the metronome's settings as a new preset, which becomes the loaded one. */
  createPreset(name: string): Promise<boolean>;
  /** Replaces the settings of `preset` with the metronome's. */
  updatePreset(preset: MetronomePreset): Promise<boolean>;
  renamePreset(preset: MetronomePreset, name: string): Promise<boolean>;
  deletePreset(id: string): Promise<boolean>;
  subscribeToDeletions(listener: (id: string) => void): Unsubscribe;
}

export type PresetStore = StoreApi<PresetState>;

interface PresetStoreDependencies {
  services: Pick<Services, "keyValueStore" | "random">;
  notices: NoticeStore;
  metronome: MetronomeStore;
}

export function createPresetStore({ services, notices, metronome }: PresetStoreDependencies): PresetStore {
  const repository = createRepository(services.keyValueStore, PRESET_COLLECTION);
  const deletions = createEmitter<string>();
  const { showError } = notices.getState();

  return createStore<PresetState>((set, get) => {
    function setPresets(presets: Iterable<MetronomePreset>): void {
      set({ presets: sortByName(presets, ({ name }) => name) });
    }

    function getOtherPresets(id: string): MetronomePreset[] {
      return get().presets.filter((preset) => preset.id !== id);
    }

    async function savePreset(preset: MetronomePreset): Promise<boolean> {
      try {
        await repository.saveRecord(preset.id, preset);
      } catch {
        showError("The preset couldn't be saved. Free up some storage and try again.");
        return false;
      }
      setPresets([...getOtherPresets(preset.id), preset]);
      return true;
    }

    async function saveCurrentSettings(id: string, name: string): Promise<boolean> {
      const isSaved = await savePreset({ ...metronome.getState().settings, id, name });
      if (isSaved) metronome.getState().setPresetId(id);
      return isSaved;
    }

    return {
      presets: [],
      loadStatus: "loading",
      async loadPresets() {
        const loaded = await repository.loadRecords().catch(() => null);
        if (loaded !== null) setPresets(loaded.records.values());
        const isComplete = loaded?.unreadableRecords.length === 0;
        set({ loadStatus: isComplete ? "loaded" : "failed" });
        if (!isComplete) showError("Some presets couldn't be read. They haven't been changed.");
      },
      applyPreset(id) {
        const preset = get().presets.find((candidate) => candidate.id === id);
        if (preset !== undefined) metronome.getState().loadPreset(preset);
      },
      createPreset: (name) => saveCurrentSettings(services.random.createId(), name),
      updatePreset: ({ id, name }) => saveCurrentSettings(id, name),
      renamePreset: (preset, name) => savePreset({ ...preset, name }),
      async deletePreset(id) {
        try {
          await repository.deleteRecord(id);
        } catch {
          showError("The preset couldn't be deleted. Try again.");
          return false;
        }
        setPresets(getOtherPresets(id));
        if (metronome.getState().presetId === id) metronome.getState().setPresetId(null);
        deletions.emit(id);
        return true;
      },
      subscribeToDeletions: deletions.subscribe,
    };
  });
}
