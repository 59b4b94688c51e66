import type { Measurement } from "./measurement";

/** Longer than a note is carried across a click, and than a turning peg takes to pass the band. */
const TUNED_HOLD_MS = 800;
/** Longer than a hard pluck stays sharp. */
const UNTUNED_HOLD_MS = 1500;

/** Consecutive measurements of one string's own note, all in tune or all out of tune. */
interface Run {
  stringIndex: number;
  isInTune: boolean;
  startTimeMs: number;
}

export interface StringProgress {
  tunedIndexes: readonly number[];
  run: Run | null;
}

export const EMPTY_STRING_PROGRESS: StringProgress = { tunedIndexes: [], run: null };

/** A string becomes tuned once it holds in tune, and stops being so if it is later heard to have drifted. */
export function updateStringProgress(
  { tunedIndexes, run: previousRun }: StringProgress,
  measurement: Measurement | null,
  timeMs: number,
): StringProgress {
  if (!measurement?.string || measurement.string.midi !== measurement.midi) return { tunedIndexes, run: null };

  const stringIndex = measurement.string.index;
  const isInTune = measurement.guidance === "in-tune";
  const isSameRun = previousRun?.stringIndex === stringIndex && previousRun.isInTune === isInTune;
  const run = isSameRun ? previousRun : { stringIndex, isInTune, startTimeMs: timeMs };
  const hasHeld = timeMs - run.startTimeMs >= (isInTune ? TUNED_HOLD_MS : UNTUNED_HOLD_MS);
  if (!hasHeld || tunedIndexes.includes(stringIndex) === isInTune) return { tunedIndexes, run };
  return {
    tunedIndexes: isInTune ? [...tunedIndexes, stringIndex] : tunedIndexes.filter((index) => index !== stringIndex),
    run,
  };
}
