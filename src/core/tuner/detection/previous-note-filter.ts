import { type AnalysisFormat, convertMsToHopCount } from "./analysis-format";
import { isSamePeriod } from "./period-selection";
import { cancelPeriod, measureResidual, type Residual } from "./residual";

/** An attack is aperiodic for fewer hops than these, so a second pluck of the same string is not a new note. */
const NEW_NOTE_HOP_OFFSETS = [0, 1, 2];
/** The hop in between may hold the start of the new note. */
const BASELINE_HOP_OFFSETS = [4, 5];
/** 3 dB, in the energy that the held note does not explain. */
const MIN_ENERGY_RATIO = 2;
/** A new note is no more than 6 dB below the held one. */
const MIN_NEW_NOTE_APERIODICITY = 0.2;
/** Below this, a note is all that sounds, and cancelling it would leave nothing to read. */
const MAX_SINGLE_NOTE_APERIODICITY = 0.05;
/** With only noise to cancel, a comb filter can still divide the aperiodicity by up to this. */
const MIN_IMPROVEMENT_RATIO = 2;
/** Each comb filter also weakens some harmonics of the new note. */
const MAX_PREVIOUS_NOTE_COUNT = 2;
/** If no note is held for this long, the filter may be cancelling the only one. */
const TIMEOUT_HOP_COUNT = convertMsToHopCount(500);

export interface PreviousNoteFilter {
  /** Returns the recent `samples` without the previous notes. Each call overwrites the previous result. */
  removePreviousNotes(samples: Float32Array): Float32Array;
  /** Call it after `removePreviousNotes`. The note at `heldPeriod` becomes a previous note if another has started. */
  updatePreviousNotes(samples: Float32Array, heldPeriod: number | null): void;
}

function hasNewNote(samples: Float32Array, heldPeriod: number, format: AnalysisFormat): boolean {
  const measureHop = (hopOffset: number): Residual => measureResidual(samples, heldPeriod, format, hopOffset);
  const baselineEnergy = Math.max(...BASELINE_HOP_OFFSETS.map((hopOffset) => measureHop(hopOffset).energy));
  return NEW_NOTE_HOP_OFFSETS.every((hopOffset) => {
    const { energy, aperiodicity } = measureHop(hopOffset);
    return energy > MIN_ENERGY_RATIO * baselineEnergy && aperiodicity > MIN_NEW_NOTE_APERIODICITY;
  });
}

/**
 * Two strings that sound together repeat at a period far below either. This cancels the strings that were played
 * earlier, so that the newest is read (de Cheveigné, 1993).
 */
export function createPreviousNoteFilter(format: AnalysisFormat): PreviousNoteFilter {
  const filtered = new Float32Array(format.bufferLength);
  /** Newest first. */
  let previousPeriods: number[] = [];
  let lastHeldPeriod: number | null = null;
  let unheldHopCount = 0;

  const getAperiodicity = (samples: Float32Array, period: number): number =>
    measureResidual(samples, period, format).aperiodicity;

  function havePreviousNotesEnded(samples: Float32Array, heldPeriod: number): boolean {
    const aperiodicity = getAperiodicity(samples, heldPeriod);
    const isFilterUseful = aperiodicity > MIN_IMPROVEMENT_RATIO * getAperiodicity(filtered, heldPeriod);
    return aperiodicity < MAX_SINGLE_NOTE_APERIODICITY && !isFilterUseful;
  }

  return {
    removePreviousNotes(samples) {
      filtered.set(samples);
      const cancelledPeriods: number[] = [];
      for (const period of previousPeriods) {
        if (getAperiodicity(filtered, period) < MAX_SINGLE_NOTE_APERIODICITY) continue;
        cancelPeriod(filtered, period);
        cancelledPeriods.push(period);
      }
      previousPeriods = cancelledPeriods;
      return filtered;
    },
    updatePreviousNotes(samples, heldPeriod) {
      // A new note interrupts the held one before it is detected here, so the last held period is kept.
      if (heldPeriod !== null) lastHeldPeriod = Math.round(heldPeriod);
      unheldHopCount = heldPeriod === null ? unheldHopCount + 1 : 0;
      const period = unheldHopCount > TIMEOUT_HOP_COUNT ? null : lastHeldPeriod;

      if (period === null) {
        previousPeriods = [];
      } else if (hasNewNote(samples, period, format)) {
        const olderPeriods = previousPeriods.filter((olderPeriod) => !isSamePeriod(olderPeriod, period));
        previousPeriods = [period, ...olderPeriods].slice(0, MAX_PREVIOUS_NOTE_COUNT);
      } else if (previousPeriods.length > 0 && havePreviousNotesEnded(samples, period)) {
        previousPeriods = [];
      }
    },
  };
}
