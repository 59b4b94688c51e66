import type { AnalysisFormat } from "./analysis-format";

/** What is left of one hop after subtracting the signal one period earlier. */
export interface Residual {
  energy: number;
  /** 0 if the hop holds only the note at that period, and about 1 if it does not hold it. */
  aperiodicity: number;
}

/** Measures the hop that ends `hopOffset` hops before the end of `samples`. `period` is an integer. */
export function measureResidual(
  samples: Float32Array,
  period: number,
  { hopLength, decimationFactor }: AnalysisFormat,
  hopOffset = 0,
): Residual {
  const endIndex = samples.length - hopOffset * hopLength;
  let energy = 0;
  let inputEnergy = Number.MIN_VALUE;
  for (let index = endIndex - hopLength; index < endIndex; index += decimationFactor) {
    const sample = samples[index]!;
    const delayed = samples[index - period]!;
    energy += (sample - delayed) * (sample - delayed);
    inputEnergy += sample * sample + delayed * delayed;
  }
  return { energy, aperiodicity: energy / inputEnergy };
}

/** A comb filter, in place. It cancels the note at `period`, and leaves the period of any other note unchanged. */
export function cancelPeriod(samples: Float32Array, period: number): void {
  for (let index = samples.length - 1; index >= period; index--) samples[index]! -= samples[index - period]!;
}
