const AVERAGED_TAP_COUNT = 4;
const TAP_TIMEOUT_MS = 2000;

/** Returns the taps that count towards the tempo. A tap after `TAP_TIMEOUT_MS` starts a new series. */
export function appendTap(tapTimesMs: readonly number[], tapTimeMs: number): number[] {
  const previousTimeMs = tapTimesMs.at(-1) ?? -Infinity;
  if (tapTimeMs - previousTimeMs >= TAP_TIMEOUT_MS) return [tapTimeMs];
  return [...tapTimesMs, tapTimeMs].slice(-AVERAGED_TAP_COUNT);
}

/** Returns the mean rate of the taps, unrounded, or `null` until they span an interval. */
export function getTapsPerMinute(tapTimesMs: readonly number[]): number | null {
  const durationMs = (tapTimesMs.at(-1) ?? 0) - (tapTimesMs[0] ?? 0);
  return durationMs > 0 ? (60_000 * (tapTimesMs.length - 1)) / durationMs : null;
}
