import type { AnalysisFormat } from "./analysis-format";
import { createLowPassFilter } from "./biquad-filter";

/** Of the input rate. The images of the input start at 0.5. */
const CUTOFF_RATIO = 0.45;
const FILTER_COUNT = 2;

/** Raises a low sample rate, such as the 16 kHz of a headset. Each call overwrites the previous result. */
export function createUpsampler(format: AnalysisFormat): (hop: Float32Array) => Float32Array {
  const { upsamplingFactor, sampleRateHz, hopLength } = format;
  if (upsamplingFactor === 1) return (hop) => hop;
  const cutoffHz = (CUTOFF_RATIO * sampleRateHz) / upsamplingFactor;
  const filters = Array.from({ length: FILTER_COUNT }, () => createLowPassFilter(cutoffHz, sampleRateHz));
  const output = new Float32Array(hopLength);

  return function upsampleHop(hop) {
    for (let index = 0; index < hopLength; index++) output[index] = hop[Math.floor(index / upsamplingFactor)]!;
    for (const applyFilter of filters) applyFilter(output);
    return output;
  };
}
