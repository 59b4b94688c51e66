export interface InterpolatedMinimum {
  /** From the middle value, in steps. */
  offset: number;
  value: number;
}

/** Fits a parabola to three evenly spaced values. `middle` is below the mean of the other two. */
export function interpolateMinimum(left: number, middle: number, right: number): InterpolatedMinimum {
  const offset = (left - right) / (2 * (left - 2 * middle + right));
  return { offset, value: middle - ((left - right) * offset) / 4 };
}
