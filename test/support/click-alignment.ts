/** Returns the distance from each of `timesMs` to the nearest of `otherTimesMs`. Both are in ascending order. */
function getNearestDistancesMs(timesMs: readonly number[], otherTimesMs: readonly number[]): number[] {
  let index = 0;
  return timesMs.map((timeMs) => {
    const getDistanceMs = (otherIndex: number): number => Math.abs((otherTimesMs[otherIndex] ?? Infinity) - timeMs);
    while (getDistanceMs(index + 1) < getDistanceMs(index)) index += 1;
    return getDistanceMs(index);
  });
}

/**
 * Returns, for each click of either device between `startTimeMs` and `endTimeMs`, its distance to the other device's
 * nearest click. A missing or extra click therefore counts as a large error. Throws if neither device clicked.
 */
export function getAlignmentErrorsMs(
  firstTimesMs: readonly number[],
  secondTimesMs: readonly number[],
  startTimeMs: number,
  endTimeMs: number,
): number[] {
  const isInRange = (timeMs: number): boolean => timeMs >= startTimeMs && timeMs < endTimeMs;
  const errorsMs = [
    ...getNearestDistancesMs(firstTimesMs.filter(isInRange), secondTimesMs),
    ...getNearestDistancesMs(secondTimesMs.filter(isInRange), firstTimesMs),
  ];
  if (errorsMs.length === 0) throw new Error(`No click between startTimeMs ${startTimeMs} and endTimeMs ${endTimeMs}`);
  return errorsMs;
}
