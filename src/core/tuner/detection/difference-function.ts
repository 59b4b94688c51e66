import { type AnalysisFormat, WINDOW_HOP_COUNT } from "./analysis-format";

/** Periods below 2 ms are too short to be found on the decimated grid, so each of their lags is computed. */
const SHORT_LAG_LIMIT_S = 0.002;
/** `sumLagGroup` computes this many lags in one pass. */
const LAG_GROUP_SIZE = 4;

/** YIN's difference function over the analysis window, at evenly spaced lags: `values[i]` is at lag `i * lagStep`. */
export interface DifferenceCurve {
  lagStep: number;
  values: Float64Array;
}

export interface Differences {
  /** Every lag up to 2 ms. */
  short: DifferenceCurve;
  /** The decimated lags up to the longest period. */
  long: DifferenceCurve;
}

interface CurveOptions {
  hopLength: number;
  maxLag: number;
  lagStep: number;
  /** A multiple of `lagStep`. */
  sampleStep: number;
}

/**
 * Sums the squared differences of the newest hop at four lags, `sampleStep` apart, from `firstLag`.
 * A delayed sample moves to the next lag at each step, so it is read once. That halves the time on Hermes.
 */
function sumLagGroup(samples: Float32Array, firstLag: number, options: CurveOptions, sums: Float64Array): void {
  const { hopLength, lagStep, sampleStep } = options;
  const endIndex = samples.length;
  const startIndex = endIndex - hopLength;
  let delayed1 = samples[startIndex - firstLag - sampleStep]!;
  let delayed2 = samples[startIndex - firstLag - 2 * sampleStep]!;
  let delayed3 = samples[startIndex - firstLag - 3 * sampleStep]!;
  let [sum0, sum1, sum2, sum3] = [0, 0, 0, 0];
  for (let index = startIndex; index < endIndex; index += sampleStep) {
    const sample = samples[index]!;
    const delayed0 = samples[index - firstLag]!;
    sum0 += (sample - delayed0) * (sample - delayed0);
    sum1 += (sample - delayed1) * (sample - delayed1);
    sum2 += (sample - delayed2) * (sample - delayed2);
    sum3 += (sample - delayed3) * (sample - delayed3);
    delayed3 = delayed2;
    delayed2 = delayed1;
    delayed1 = delayed0;
  }
  sums[firstLag / lagStep] = sum0;
  sums[(firstLag + sampleStep) / lagStep] = sum1;
  sums[(firstLag + 2 * sampleStep) / lagStep] = sum2;
  sums[(firstLag + 3 * sampleStep) / lagStep] = sum3;
}

/** Windows overlap, so only the newest hop is computed, and the sums of the earlier hops are reused. */
function createCurveUpdater(options: CurveOptions): (samples: Float32Array) => DifferenceCurve {
  const { maxLag, lagStep, sampleStep } = options;
  const groupSpan = LAG_GROUP_SIZE * sampleStep;
  // A minimum at `maxLag` needs a neighbour on each side.
  const lagLimit = groupSpan * Math.ceil((maxLag + 2 * lagStep) / groupSpan);
  const values = new Float64Array(lagLimit / lagStep);
  const hopSums = Array.from({ length: WINDOW_HOP_COUNT }, () => new Float64Array(values.length));

  return function updateCurve(samples) {
    const newestSums = hopSums.shift()!;
    hopSums.push(newestSums);
    for (let groupLag = 0; groupLag < lagLimit; groupLag += groupSpan) {
      for (let offset = 0; offset < sampleStep; offset += lagStep) {
        sumLagGroup(samples, groupLag + offset, options, newestSums);
      }
    }
    values.fill(0);
    for (const sums of hopSums) {
      for (let index = 0, length = values.length; index < length; index++) values[index]! += sums[index]!;
    }
    return { lagStep, values };
  };
}

/** Call the result once per hop, with the recent samples. Each call overwrites the previous curves. */
export function createDifferenceFunction(format: AnalysisFormat): (samples: Float32Array) => Differences {
  const { sampleRateHz, hopLength, decimationFactor, maxPeriod } = format;
  const updateShortCurve = createCurveUpdater({
    hopLength,
    maxLag: SHORT_LAG_LIMIT_S * sampleRateHz,
    lagStep: 1,
    sampleStep: decimationFactor,
  });
  const updateLongCurve = createCurveUpdater({
    hopLength,
    maxLag: maxPeriod,
    lagStep: decimationFactor,
    // The sum of a low note needs fewer samples than its lags do.
    sampleStep: 2 * decimationFactor,
  });
  return (samples) => ({ short: updateShortCurve(samples), long: updateLongCurve(samples) });
}
