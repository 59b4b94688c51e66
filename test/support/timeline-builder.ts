import { DEFAULT_METRONOME_SETTINGS, mergeSettings, type MetronomeSettings } from "@/core/metronome/metronome-settings";
import { EMPTY_PRACTICE_PLAN, type PracticePlan } from "@/core/metronome/practice-plan";
import { applyScheduledState } from "@/core/metronome/scheduled-state";
import type { Timeline } from "@/core/metronome/timeline";

type SettingsOverrides = Partial<Omit<MetronomeSettings, "practice"> & PracticePlan>;

/** 120 BPM in 4/4, with `overrides` to the settings and to the fields of the practice plan. */
export function buildSettings(overrides: SettingsOverrides = {}): MetronomeSettings {
  // The schema keeps only the fields that belong at each level.
  return mergeSettings(DEFAULT_METRONOME_SETTINGS, {
    ...overrides,
    practice: { ...EMPTY_PRACTICE_PLAN, ...overrides },
  });
}

/** Playback that starts at time 0. */
export function buildTimeline(overrides?: SettingsOverrides): Timeline {
  return applyScheduledState([], { ...buildSettings(overrides), running: true, startAt: 0 });
}
