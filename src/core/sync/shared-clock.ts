import { type ClockEstimator, createClockEstimator, type RoundTrip } from "./clock-estimator";

const BURST_ROUND_TRIP_COUNT = 100;
const BURST_PING_INTERVAL_MS = 50;
const STEADY_PING_INTERVAL_MS = 1000;
/** A correction changes the tempo by at most 1%, which is below what a player notices. */
const MAX_SLEW_RATE = 0.01;
/** A larger error is already heard as an echo, so it is corrected at once. */
const MAX_SLEWED_ERROR_MS = 50;

/** The offset that the running click uses: the estimate, approached without a jump. */
export interface SharedClock {
  addRoundTrip(roundTrip: RoundTrip): void;
  getOffsetMs(localTimeMs: number): number;
  /** Measures from scratch in a burst of pings. The present estimate stays in use until the burst ends. */
  restartEstimate(): void;
  getPingIntervalMs(): number;
}

/** While `isClickPlaying` returns false, nobody can hear a jump, so corrections apply at once. */
export function createSharedClock(isClickPlaying: () => boolean): SharedClock {
  let estimator = createClockEstimator();
  let burst: { estimator: ClockEstimator; roundTripCount: number } | null = null;
  let slew = { startTimeMs: 0, errorMs: 0 };

  function getOffsetMs(localTimeMs: number): number {
    const correctedMs = MAX_SLEW_RATE * Math.max(0, localTimeMs - slew.startTimeMs);
    const remainingErrorMs = Math.sign(slew.errorMs) * Math.max(0, Math.abs(slew.errorMs) - correctedMs);
    return estimator.getOffsetMs(localTimeMs) + remainingErrorMs;
  }

  function restartEstimate(): void {
    burst = { estimator: createClockEstimator(), roundTripCount: 0 };
  }

  function updateEstimators(roundTrip: RoundTrip): void {
    estimator.addRoundTrip(roundTrip);
    if (burst === null) return;
    burst.estimator.addRoundTrip(roundTrip);
    burst.roundTripCount += 1;
    if (burst.roundTripCount < BURST_ROUND_TRIP_COUNT) return;
    estimator = burst.estimator;
    burst = null;
  }

  return {
    addRoundTrip(roundTrip) {
      const { receiveTimeMs } = roundTrip;
      const previousOffsetMs = getOffsetMs(receiveTimeMs);
      updateEstimators(roundTrip);
      const errorMs = previousOffsetMs - estimator.getOffsetMs(receiveTimeMs);
      const isStep = Math.abs(errorMs) > MAX_SLEWED_ERROR_MS;
      slew = { startTimeMs: receiveTimeMs, errorMs: isStep || !isClickPlaying() ? 0 : errorMs };
      if (isStep) restartEstimate();
    },
    getOffsetMs,
    restartEstimate,
    getPingIntervalMs: () => (burst === null ? STEADY_PING_INTERVAL_MS : BURST_PING_INTERVAL_MS),
  };
}
