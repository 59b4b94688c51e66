/** The fastest delivery within each interval of this length stands for the interval. */
const INTERVAL_MS = 1000;
/** 44.1 and 48 kHz differ by 8%. Clock drift and the jitter of the fastest delivery stay far below this. */
const MAX_RATE_ERROR = 0.03;

export interface BlockTiming {
  /** When the last sample of the block was captured, on the clock of `arrivalTimeMs`. */
  endTimeMs: number;
  /** The samples arrive faster or slower than their stated rate, so each frequency would be wrong. */
  hasWrongSampleRate: boolean;
}

/** Dropped input shifts the offset once. Only a wrong rate shifts it the same way twice in a row. */
function hasWrongSampleRate([oldest, middle, newest]: readonly number[]): boolean {
  if (oldest === undefined || middle === undefined || newest === undefined) return false;
  const rateErrors = [(middle - oldest) / INTERVAL_MS, (newest - middle) / INTERVAL_MS];
  return Math.min(...rateErrors) > MAX_RATE_ERROR || Math.max(...rateErrors) < -MAX_RATE_ERROR;
}

/**
 * Maps recorded time to the local clock. A block can arrive late but never early, so the smallest recent offset
 * between the two is the true one. Call the result once per block of one recording.
 */
export function createCaptureTiming(): (blockDurationMs: number, arrivalTimeMs: number) => BlockTiming {
  let recordedTimeMs = 0;
  let interval: { startTimeMs: number; minOffsetMs: number } | null = null;
  let completedMinOffsetsMs: number[] = [];

  return function timeBlock(blockDurationMs, arrivalTimeMs) {
    recordedTimeMs += blockDurationMs;
    if (interval && arrivalTimeMs - interval.startTimeMs >= INTERVAL_MS) {
      completedMinOffsetsMs = [...completedMinOffsetsMs, interval.minOffsetMs].slice(-3);
      interval = null;
    }
    interval ??= { startTimeMs: arrivalTimeMs, minOffsetMs: Infinity };
    interval.minOffsetMs = Math.min(interval.minOffsetMs, arrivalTimeMs - recordedTimeMs);
    return {
      endTimeMs: recordedTimeMs + Math.min(interval.minOffsetMs, ...completedMinOffsetsMs.slice(-1)),
      hasWrongSampleRate: hasWrongSampleRate(completedMinOffsetsMs),
    };
  };
}
