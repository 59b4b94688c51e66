import { getMedian } from "@/core/shared/median";

import { fitOffsetLine, MAX_DRIFT, type OffsetBounds, type OffsetLine } from "./offset-fit";

/** The first estimate is the median of this many round trips. */
const INITIAL_ROUND_TRIP_COUNT = 8;
/** Long enough to resolve the drift, short enough to follow it as the phone warms up. */
const WINDOW_MS = 5 * 60_000;
/** Allows for clocks that are rounded to whole milliseconds. */
const CLOCK_RESOLUTION_MS = 2;

export interface RoundTrip {
  /** Local time. */
  sendTimeMs: number;
  serverTimeMs: number;
  /** Local time. */
  receiveTimeMs: number;
}

export interface ClockEstimator {
  addRoundTrip(roundTrip: RoundTrip): void;
  /** The shared clock minus the local clock at `localTimeMs`. It is 0 before the first round trip. */
  getOffsetMs(localTimeMs: number): number;
}

/** No delay can make two round trips disagree. Only a step of one clock can, as when the device sleeps. */
function areBoundsCompatible(earlier: OffsetBounds, later: OffsetBounds): boolean {
  const toleranceMs = CLOCK_RESOLUTION_MS + MAX_DRIFT * Math.abs(later.localTimeMs - earlier.localTimeMs);
  return later.lowerMs <= earlier.upperMs + toleranceMs && earlier.lowerMs <= later.upperMs + toleranceMs;
}

function getMedianLine(samples: readonly OffsetBounds[], originTimeMs: number): OffsetLine {
  // The midpoint of the bounds equals serverTime - (send + rtt / 2).
  const offsetsMs = samples.map(({ lowerMs, upperMs }) => (lowerMs + upperMs) / 2);
  return { originTimeMs, offsetMs: getMedian(offsetsMs), drift: 0 };
}

export function createClockEstimator(): ClockEstimator {
  let samples: OffsetBounds[] = [];
  let line: OffsetLine = { originTimeMs: 0, offsetMs: 0, drift: 0 };

  return {
    addRoundTrip({ sendTimeMs, serverTimeMs, receiveTimeMs }) {
      const localTimeMs = (sendTimeMs + receiveTimeMs) / 2;
      const sample = { localTimeMs, lowerMs: serverTimeMs - receiveTimeMs, upperMs: serverTimeMs - sendTimeMs };
      const recentSamples = samples.filter((earlier) => localTimeMs - earlier.localTimeMs < WINDOW_MS);
      const isContinuous = recentSamples.every((earlier) => areBoundsCompatible(earlier, sample));
      samples = isContinuous ? [...recentSamples, sample] : [sample];
      line =
        samples.length > INITIAL_ROUND_TRIP_COUNT
          ? fitOffsetLine(samples, localTimeMs)
          : getMedianLine(samples, localTimeMs);
    },
    getOffsetMs: (localTimeMs) => line.offsetMs + line.drift * (localTimeMs - line.originTimeMs),
  };
}
