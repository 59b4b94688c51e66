import type { AnalysisFormat } from "./analysis-format";
import { createLowPassFilter } from "./biquad-filter";
import { interpolateMinimum } from "./minimum-interpolation";

/** The upper partials of a stiff string are sharp, and would pull the reading with them. */
const CUTOFF_HARMONIC = 3;
/** A phone's microphone delivers little of a bass note below this. */
const MIN_CUTOFF_HZ = 300;
/** Three periods of the lowest cutoff. */
const FILTER_SETTLING_S = 0.01;
/** Measuring across several periods divides the error by their count. */
const MEASURED_SPAN_S = 0.008;
/** The three lags lie this fraction of a period apart, where the curve is still a parabola. */
const LAG_STEP_RATIO = 1 / 48;
/** Further from the three lags, the parabola is an extrapolation and not to be trusted. */
const MAX_OFFSET = 1.5;

function sumSquaredDifferences(samples: Float32Array, startIndex: number, lag: number, sampleStep: number): number {
  let sum = 0;
  for (let index = startIndex, endIndex = samples.length; index < endIndex; index += sampleStep) {
    const difference = samples[index]! - samples[index - lag]!;
    sum += difference * difference;
  }
  return sum;
}

/** Measures the period again on the lowest partials of `samples`, to a small fraction of a cent. */
export function refinePeriod(samples: Float32Array, period: number, format: AnalysisFormat): number {
  const { sampleRateHz, windowLength, decimationFactor } = format;
  const periodCount = Math.max(1, Math.floor((MEASURED_SPAN_S * sampleRateHz) / period));
  const lag = Math.round(periodCount * period);
  const lagStep = Math.max(1, Math.round(period * LAG_STEP_RATIO));

  const filtered = samples.slice(-(windowLength + lag + Math.round(FILTER_SETTLING_S * sampleRateHz)));
  const cutoffHz = Math.max((CUTOFF_HARMONIC * sampleRateHz) / period, MIN_CUTOFF_HZ);
  createLowPassFilter(cutoffHz, sampleRateHz)(filtered);

  const getDifference = (lagOffset: number): number =>
    sumSquaredDifferences(
      filtered,
      filtered.length - windowLength,
      lag + lagOffset,
      Math.max(lagStep, decimationFactor),
    );
  const { offset } = interpolateMinimum(getDifference(-lagStep), getDifference(0), getDifference(lagStep));
  return Math.abs(offset) <= MAX_OFFSET ? (lag + offset * lagStep) / periodCount : period;
}
