/** One round trip proves that the clock offset at `localTimeMs` lies between these bounds. */
export interface OffsetBounds {
  localTimeMs: number;
  lowerMs: number;
  upperMs: number;
}

/** The clock offset as a line: `offsetMs + drift * (localTimeMs - originTimeMs)`. */
export interface OffsetLine {
  originTimeMs: number;
  offsetMs: number;
  /** Milliseconds of offset per millisecond. */
  drift: number;
}

/** 500 ppm, ten times the tolerance of a phone's oscillator. */
export const MAX_DRIFT = 500e-6;
/** A drift of 50 ppm must widen the margin by 0.1 ms. Without this, the first seconds fit any drift. */
const DRIFT_PENALTY_MS = 0.1 / 50e-6 ** 2;
/** Resolves the drift to 0.02 ppm. */
const BISECTION_STEP_COUNT = 16;

interface TightestBounds {
  lowerMs: number;
  lowerTimeMs: number;
  upperMs: number;
  upperTimeMs: number;
}

/** Moves each bound to `originTimeMs` at the rate `drift`, and returns the highest lower and lowest upper one. */
function findTightestBounds(samples: readonly OffsetBounds[], originTimeMs: number, drift: number): TightestBounds {
  const tightest = { lowerMs: -Infinity, lowerTimeMs: 0, upperMs: Infinity, upperTimeMs: 0 };
  for (const { localTimeMs, lowerMs, upperMs } of samples) {
    const shiftMs = drift * (originTimeMs - localTimeMs);
    if (lowerMs + shiftMs > tightest.lowerMs) {
      tightest.lowerMs = lowerMs + shiftMs;
      tightest.lowerTimeMs = localTimeMs;
    }
    if (upperMs + shiftMs < tightest.upperMs) {
      tightest.upperMs = upperMs + shiftMs;
      tightest.upperTimeMs = localTimeMs;
    }
  }
  return tightest;
}

/**
 * Returns the line with the widest margin to all bounds. The margin minus the drift penalty is concave in the drift,
 * so bisection on the sign of its derivative finds the maximum.
 */
export function fitOffsetLine(samples: readonly OffsetBounds[], originTimeMs: number): OffsetLine {
  let drift = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    const { lowerTimeMs, upperTimeMs } = findTightestBounds(samples, originTimeMs, drift);
    const derivative = lowerTimeMs - upperTimeMs - 2 * DRIFT_PENALTY_MS * drift;
    drift += (Math.sign(derivative) * MAX_DRIFT) / 2 ** step;
  }
  const { lowerMs, upperMs } = findTightestBounds(samples, originTimeMs, drift);
  return { originTimeMs, offsetMs: (lowerMs + upperMs) / 2, drift };
}
