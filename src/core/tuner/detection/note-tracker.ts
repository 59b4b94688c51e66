import { clamp } from "@/core/shared/clamp";

import { getCents } from "../pitch";
import { convertMsToHopCount } from "./analysis-format";
import type { PitchEstimate } from "./pitch-detector";

const SAME_NOTE_CENTS = 50;
/** Two cycles of a typical vibrato, so that the mean is its centre. */
const SMOOTHING_HOP_COUNT = convertMsToHopCount(333);
const STABILITY_HOP_COUNT = convertMsToHopCount(500);
/** The standard deviation at which the stability is 0. */
const UNSTABLE_DEVIATION_CENTS = 20;
/** An attack can show the wrong octave for this long, so a younger note is not favoured. */
const HELD_NOTE_HOP_COUNT = convertMsToHopCount(110);

export interface TrackedNote extends PitchEstimate {
  /** 1 minus the normalised standard deviation of the cents over the last 500 ms. */
  stability: number;
}

export interface NoteTracker {
  /** Call it once per hop. Returns the smoothed note, or `null` while `estimate` is missing or unconfirmed. */
  addEstimate(estimate: PitchEstimate | null): TrackedNote | null;
  /** Returns the frequency of a note that has lasted beyond its attack. */
  getHeldFrequencyHz(): number | null;
  /** Forgets the note, so that the next one is measured from scratch. */
  reset(): void;
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getStability(frequenciesHz: readonly number[]): number {
  const meanHz = getMean(frequenciesHz);
  const deviationCents = Math.sqrt(getMean(frequenciesHz.map((frequencyHz) => getCents(frequencyHz, meanHz) ** 2)));
  return clamp(1 - deviationCents / UNSTABLE_DEVIATION_CENTS, 0, 1);
}

function isSameNote(frequencyHz: number, otherHz: number): boolean {
  return Math.abs(getCents(frequencyHz, otherHz)) < SAME_NOTE_CENTS;
}

/** Joins estimates into notes. A note starts when two consecutive estimates agree. */
export function createNoteTracker(): NoteTracker {
  let history: { hopIndex: number; frequencyHz: number }[] = [];
  let unconfirmedHz: number | null = null;
  let hopIndex = 0;

  const getFrequenciesHz = (): number[] => history.map((entry) => entry.frequencyHz);

  function getSmoothedHz(): number {
    // An attack is off pitch, so the first third of a young note is left out.
    const estimateCount = Math.min(SMOOTHING_HOP_COUNT, Math.ceil((history.length * 2) / 3));
    return getMean(getFrequenciesHz().slice(-estimateCount));
  }

  return {
    addEstimate(estimate) {
      hopIndex += 1;
      history = history.filter((entry) => hopIndex - entry.hopIndex < STABILITY_HOP_COUNT);
      const previousHz = unconfirmedHz;
      unconfirmedHz = null;
      if (estimate === null) return null;

      const { frequencyHz, confidence } = estimate;
      if (history.length === 0 || !isSameNote(frequencyHz, getSmoothedHz())) {
        if (previousHz === null || !isSameNote(frequencyHz, previousHz)) {
          unconfirmedHz = frequencyHz;
          return null;
        }
        history = [];
      }
      history.push({ hopIndex, frequencyHz });
      return { frequencyHz: getSmoothedHz(), confidence, stability: getStability(getFrequenciesHz()) };
    },
    getHeldFrequencyHz: () => (history.length >= HELD_NOTE_HOP_COUNT ? getSmoothedHz() : null),
    reset() {
      history = [];
    },
  };
}
