import { isDeepEqual } from "@/core/shared/is-deep-equal";

import { hasSameMeter, type MetronomeSettings } from "./metronome-settings";
import { insertSegment } from "./plan-expansion";
import { findNextBoundary, type Progress, type Segment, type Timeline } from "./timeline";

export interface SettingsChange {
  settings: MetronomeSettings;
  /** True if the tempo that a ramp has reached applies in place of `settings.bpm`. */
  keepsTempo: boolean;
}

/** Returns the settings that play from `boundary` after `change`. */
export function resolveSettings(boundary: Segment, { settings, keepsTempo }: SettingsChange): MetronomeSettings {
  return keepsTempo ? { ...settings, bpm: boundary.settings.bpm } : settings;
}

/** An edited practice plan counts from the next whole bar; any other change leaves the plan running. */
function getPlanOrigin(beat: Segment, settings: MetronomeSettings): Progress {
  if (isDeepEqual(beat.settings.practice, settings.practice)) return beat.planOrigin;
  return { barIndex: Math.max(0, beat.barIndex + (beat.beatIndex === 0 ? 0 : 1)), elapsedMs: beat.elapsedMs };
}

/** Applies a meter on the first bar line, and everything else on the first beat, at or after `earliestAt`. */
export function applySoloChange(timeline: Timeline, change: SettingsChange, earliestAt: number): Timeline {
  const beat = findNextBoundary(timeline, earliestAt, "beat");
  if (beat === null) return timeline;

  const settings = resolveSettings(beat, change);
  const planOrigin = getPlanOrigin(beat, settings);
  if (beat.beatIndex === 0 || hasSameMeter(beat.settings, settings)) {
    return insertSegment(timeline, { ...beat, planOrigin, settings });
  }

  const { beatsPerBar, beatUnit, accents } = beat.settings;
  const restOfBar = { ...beat, planOrigin, settings: { ...settings, beatsPerBar, beatUnit, accents } };
  const withRestOfBar = insertSegment(timeline, restOfBar);
  const bar = findNextBoundary(withRestOfBar, beat.startAt, "bar");
  return bar
    ? insertSegment(withRestOfBar, { ...bar, settings: { ...settings, bpm: bar.settings.bpm } })
    : withRestOfBar;
}
