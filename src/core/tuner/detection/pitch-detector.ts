import type { AnalysisFormat } from "./analysis-format";
import { createHighPassFilter, createLowPassFilter } from "./biquad-filter";
import { createDifferenceFunction } from "./difference-function";
import { findPeriodCandidates } from "./period-candidates";
import { refinePeriod } from "./period-refinement";
import { findBestCandidate, selectPeriod } from "./period-selection";
import { createPreviousNoteFilter } from "./previous-note-filter";

/** Removes DC offset, rumble and most mains hum. A bass note is found from its harmonics. */
const HIGH_PASS_HZ = 100;
/** Removes hiss and bow noise. The slope is gentle, so C8 loses only 9 dB. */
const LOW_PASS_HZ = 2500;

export interface PitchEstimate {
  frequencyHz: number;
  /** 1 minus the aperiodicity. */
  confidence: number;
}

export interface PitchDetector {
  /** Filters `hop` in place and appends it to the analysis window. */
  addHop(hop: Float32Array): void;
  /** Ignores the held note from the next hop on, if another has started. */
  followNewestNote(heldFrequencyHz: number | null): void;
  /** Returns `null` below `minConfidence`. `heldFrequencyHz` is the note that is already sounding. */
  estimatePitch(minConfidence: number, heldFrequencyHz: number | null): PitchEstimate | null;
}

/** YIN (de Cheveigné and Kawahara, 2002), arranged for an engine without a JIT. */
export function createPitchDetector(format: AnalysisFormat): PitchDetector {
  const { sampleRateHz, hopLength, bufferLength } = format;
  const filters = [createHighPassFilter(HIGH_PASS_HZ, sampleRateHz), createLowPassFilter(LOW_PASS_HZ, sampleRateHz)];
  const samples = new Float32Array(bufferLength);
  const { removePreviousNotes, updatePreviousNotes } = createPreviousNoteFilter(format);
  const updateDifferences = createDifferenceFunction(format);
  let noteSamples = removePreviousNotes(samples);
  let differences = updateDifferences(noteSamples);

  const getPeriod = (frequencyHz: number | null): number | null => frequencyHz && sampleRateHz / frequencyHz;

  return {
    addHop(hop) {
      for (const applyFilter of filters) applyFilter(hop);
      samples.copyWithin(0, hopLength);
      samples.set(hop, samples.length - hopLength);
      noteSamples = removePreviousNotes(samples);
      differences = updateDifferences(noteSamples);
    },
    followNewestNote: (heldFrequencyHz) => updatePreviousNotes(samples, getPeriod(heldFrequencyHz)),
    estimatePitch(minConfidence, heldFrequencyHz) {
      const candidates = findPeriodCandidates(differences, format);
      const best = findBestCandidate(candidates);
      const confidence = 1 - (best?.aperiodicity ?? 1);
      if (!best || confidence < minConfidence) return null;
      const period = selectPeriod(candidates, best, getPeriod(heldFrequencyHz));
      return { frequencyHz: sampleRateHz / refinePeriod(noteSamples, period, format), confidence };
    },
  };
}
