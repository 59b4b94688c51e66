import { clamp } from "@/core/shared/clamp";

import { convertPitchToMidi, getCents } from "./pitch";
import { MAX_CENTS, type TunerReading } from "./tuner-reading";
import { getStringMidis, getTargetFrequencyHz, getTargetOffsetCents, type TunerSetup } from "./tuner-setup";

export const IN_TUNE_CENTS = 5;

export type Guidance = "in-tune" | "tune-up" | "tune-down";

export interface StringMatch {
  index: number;
  midi: number;
  /** From the string's target, without a limit. */
  cents: number;
}

/** A reading, judged for one instrument. */
export interface Measurement {
  /** The nearest note, at concert pitch. */
  midi: number;
  frequencyHz: number;
  /** From the nearest note's target. The needle shows it. */
  cents: number;
  stability: number;
  /** The locked or nearest string. `null` for a chromatic preset. */
  string: StringMatch | null;
  /** Towards the string if there is one, and otherwise towards the nearest note. */
  guidance: Guidance;
}

export function isInTune(cents: number): boolean {
  return Math.abs(cents) <= IN_TUNE_CENTS;
}

function getGuidance(cents: number): Guidance {
  if (isInTune(cents)) return "in-tune";
  return cents < 0 ? "tune-up" : "tune-down";
}

function matchString(frequencyHz: number, setup: TunerSetup, lockedIndex: number | null): StringMatch | null {
  const matches = getStringMidis(setup.instrument)
    .map((midi, index) => ({ index, midi, cents: getCents(frequencyHz, getTargetFrequencyHz(midi, setup)) }))
    .filter(({ index }) => lockedIndex === null || index === lockedIndex);
  return matches.sort((first, second) => Math.abs(first.cents) - Math.abs(second.cents))[0] ?? null;
}

export function measureReading(
  reading: TunerReading,
  setup: TunerSetup,
  lockedStringIndex: number | null,
): Measurement {
  const { frequencyHz, stability } = reading;
  const midi = convertPitchToMidi(reading);
  const cents = clamp(reading.cents - getTargetOffsetCents(midi, setup), -MAX_CENTS, MAX_CENTS);
  const string = matchString(frequencyHz, setup, lockedStringIndex);
  return { midi, frequencyHz, cents, stability, string, guidance: getGuidance(string?.cents ?? cents) };
}
