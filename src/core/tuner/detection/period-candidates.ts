import type { AnalysisFormat } from "./analysis-format";
import type { DifferenceCurve, Differences } from "./difference-function";
import { interpolateMinimum } from "./minimum-interpolation";

export interface PeriodCandidate {
  /** In samples, with a fraction. */
  period: number;
  /** YIN's cumulative mean normalised difference: 0 for an exact repetition, about 1 for noise. */
  aperiodicity: number;
}

function findMinima({ lagStep, values }: DifferenceCurve): PeriodCandidate[] {
  const candidates: PeriodCandidate[] = [];
  let sum = values[1]!;
  for (let index = 2, lastIndex = values.length - 1; index < lastIndex; index++) {
    const value = values[index]!;
    sum += value;
    const mean = sum / index;
    if (value < mean && value < values[index - 1]! && value <= values[index + 1]!) {
      const minimum = interpolateMinimum(values[index - 1]!, value, values[index + 1]!);
      candidates.push({ period: (index + minimum.offset) * lagStep, aperiodicity: Math.max(0, minimum.value / mean) });
    }
  }
  return candidates;
}

/** Returns the local minima of the difference function, shortest period first. */
export function findPeriodCandidates({ short, long }: Differences, format: AnalysisFormat): PeriodCandidate[] {
  // The curves overlap by one long step, so that a minimum on the boundary is in at least one of them.
  const minLongPeriod = short.values.length - 2 - long.lagStep;
  return [
    ...findMinima(short).filter(({ period }) => period >= format.minPeriod),
    ...findMinima(long).filter(({ period }) => period >= minLongPeriod && period <= format.maxPeriod),
  ];
}
