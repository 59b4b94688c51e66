/** Returns `NaN` if `values` is empty. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? NaN) + (sortedValues[Math.ceil(middleIndex)] ?? NaN)) / 2;
}
