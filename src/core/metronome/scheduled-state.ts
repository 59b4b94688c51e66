import { z } from "zod";

import type { MetronomeSettings } from "./metronome-settings";
import { insertSegment } from "./plan-expansion";
import { MAX_COUNT_IN_BARS } from "./practice-plan";
import type { Progress, Timeline } from "./timeline";

export const progressSchema: z.ZodType<Progress> = z.object({
  barIndex: z.int32().min(-MAX_COUNT_IN_BARS),
  elapsedMs: z.int().min(0),
});

/** Settings, a start or a stop, with the time at which they take effect. A leader sends one for each change. */
export interface ScheduledState extends MetronomeSettings {
  running: boolean;
  startAt: number;
  /** Continues the bar count and elapsed time. A start has none, and so has the count-in. */
  progress?: Progress;
}

export function getStateSettings(state: ScheduledState): MetronomeSettings {
  const { bpm, beatsPerBar, beatUnit, subdivision, accents, soundId, practice } = state;
  return { bpm, beatsPerBar, beatUnit, subdivision, accents, soundId, practice };
}

/** Replaces every segment at or after `state.startAt`. A `startAt` in the past still defines the grid. */
export function applyScheduledState(timeline: Timeline, state: ScheduledState): Timeline {
  const { running, startAt, progress } = state;
  const settings = getStateSettings(state);
  const { barIndex, elapsedMs } = progress ?? { barIndex: 0 - settings.practice.countInBars, elapsedMs: 0 };
  const planOrigin = { barIndex: Math.max(0, barIndex), elapsedMs };
  return insertSegment(timeline, { startAt, running, settings, barIndex, beatIndex: 0, elapsedMs, planOrigin });
}
