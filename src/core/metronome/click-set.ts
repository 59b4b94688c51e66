import type { ClickLevel } from "./click-grid";

/** The samples of one sound at each level. */
export type ClickSet = Record<ClickLevel, Float32Array>;

/** Returns `samples` as if played `playbackRate` times as fast, by linear interpolation. */
export function resampleClick(samples: Float32Array, playbackRate: number): Float32Array {
  return new Float32Array(Math.floor(samples.length / playbackRate)).map((_, index) => {
    const position = index * playbackRate;
    const previousIndex = Math.floor(position);
    const previous = samples[previousIndex] ?? 0;
    return previous + ((samples[previousIndex + 1] ?? 0) - previous) * (position - previousIndex);
  });
}

/** Levels differ in pitch as well as gain, since a phone speaker's limiter flattens gain alone. */
export function createClickSet(samples: Float32Array): ClickSet {
  const createLevel = (playbackRate: number, gain: number): Float32Array =>
    resampleClick(samples, playbackRate).map((sample) => sample * gain);
  return {
    downbeat: createLevel(3 / 2, 1),
    accent: createLevel(5 / 4, 0.8),
    beat: createLevel(1, 0.6),
    subdivision: createLevel(5 / 6, 0.3),
  };
}
