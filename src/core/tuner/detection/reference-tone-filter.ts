import { getHarmonicFrequenciesHz } from "../reference-tone";
import { convertMsToHopCount } from "./analysis-format";
import { createNotchFilter, type Filter } from "./biquad-filter";
import { getRms } from "./level-meter";

/** The drone is exactly steady and a player never is, so most of a unison passes notches this narrow. */
const NOTCH_BANDWIDTH_HZ = 2;
/** -26 dB. If less than this passes the notches, the input is the drone alone. */
const MIN_RESIDUAL_RATIO = 0.05;
/** Covers the latency, the drone's fade, and the time that the notches need to reach `MIN_RESIDUAL_RATIO`. */
const SETTLING_HOP_COUNT = convertMsToHopCount(800);

/**
 * Removes the app's own drone from the input, so that the tuner reads the player. Call the result once per hop, with
 * the drone's frequency or `null`. It filters `hop` in place, and returns whether the remainder is worth reading.
 */
export function createReferenceToneFilter(sampleRateHz: number): (hop: Float32Array, toneHz: number | null) => boolean {
  let filteredToneHz: number | null = null;
  let notches: Filter[] = [];
  let remainingSettlingHopCount = 0;

  return function removeReferenceTone(hop, toneHz) {
    if (toneHz !== filteredToneHz) {
      filteredToneHz = toneHz;
      const harmonicsHz = toneHz === null ? [] : getHarmonicFrequenciesHz(toneHz);
      notches = harmonicsHz.map((harmonicHz) => createNotchFilter(harmonicHz, NOTCH_BANDWIDTH_HZ, sampleRateHz));
      remainingSettlingHopCount = SETTLING_HOP_COUNT;
    }
    const isSettled = remainingSettlingHopCount === 0;
    if (!isSettled) remainingSettlingHopCount -= 1;
    if (toneHz === null) return isSettled;

    const inputRms = getRms(hop);
    for (const applyNotch of notches) applyNotch(hop);
    return isSettled && getRms(hop) >= MIN_RESIDUAL_RATIO * inputRms;
  };
}
