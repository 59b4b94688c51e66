/** 1024 samples at 48 kHz. One estimate is made per hop. */
export const HOP_DURATION_MS = 1024 / 48;
/** The analysis window is 85 ms, which holds more than two periods of B0. */
export const WINDOW_HOP_COUNT = 4;

/** A semitone below B0 and above C8, so that both can be tuned from either side. */
export const MIN_FREQUENCY_HZ = 29;
export const MAX_FREQUENCY_HZ = 4450;

/** Below this rate, a high note has too few samples per period to interpolate its minimum. */
const MIN_SAMPLE_RATE_HZ = 44_100;
/** After the input filter, this rate carries all that the sums need. */
const DECIMATED_RATE_HZ = 12_000;

/** The sizes, in samples, that follow from the microphone's sample rate. */
export interface AnalysisFormat {
  inputHopLength: number;
  upsamplingFactor: number;
  /** After upsampling, like all that follows. */
  sampleRateHz: number;
  /** Sums read one sample in this many. */
  decimationFactor: number;
  hopLength: number;
  windowLength: number;
  /** The window, and before it room for the longest lag. */
  bufferLength: number;
  minPeriod: number;
  maxPeriod: number;
}

export function createAnalysisFormat(inputRateHz: number): AnalysisFormat {
  const upsamplingFactor = Math.ceil(MIN_SAMPLE_RATE_HZ / inputRateHz);
  const sampleRateHz = inputRateHz * upsamplingFactor;
  const decimationFactor = Math.round(sampleRateHz / DECIMATED_RATE_HZ);
  // The difference function needs a whole number of its largest sample step in each hop.
  const hopUnit = 2 * decimationFactor;
  const inputHopLength = hopUnit * Math.round((inputRateHz * HOP_DURATION_MS) / 1000 / hopUnit);
  const hopLength = inputHopLength * upsamplingFactor;
  return {
    inputHopLength,
    upsamplingFactor,
    sampleRateHz,
    decimationFactor,
    hopLength,
    windowLength: WINDOW_HOP_COUNT * hopLength,
    bufferLength: 2 * WINDOW_HOP_COUNT * hopLength,
    minPeriod: sampleRateHz / MAX_FREQUENCY_HZ,
    maxPeriod: sampleRateHz / MIN_FREQUENCY_HZ,
  };
}

export function convertMsToHopCount(durationMs: number): number {
  return Math.round(durationMs / HOP_DURATION_MS);
}
