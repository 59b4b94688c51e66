import { matchesPreset, type MetronomePreset } from "@/core/metronome/preset";
import { useMetronomeStore, usePresetStore } from "@/stores/store-hooks";

interface LoadedPreset {
  preset: MetronomePreset | undefined;
  /** True if the metronome's settings differ from those of `preset`. */
  isModified: boolean;
}

export function useLoadedPreset(): LoadedPreset {
  const presetId = useMetronomeStore((state) => state.presetId);
  const preset = usePresetStore((state) => state.presets.find(({ id }) => id === presetId));
  const isModified = useMetronomeStore((state) => preset !== undefined && !matchesPreset(state.settings, preset));
  return { preset, isModified };
}
