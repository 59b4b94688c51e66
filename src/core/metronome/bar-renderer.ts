import type { ClickLevel } from "./click-grid";
import type { ClickSet } from "./click-set";

/** Silence before each grid position, in which one source can stop and the next start without cutting a click. */
export const SPLICE_GAP_MS = 1;
const FADE_MS = 2;

export interface BarRendering {
  pattern: readonly (ClickLevel | null)[];
  barCount: number;
  clickIntervalMs: number;
  clickSet: ClickSet;
  sampleRate: number;
}

function truncateWithFade(samples: Float32Array, frameCount: number, fadeFrameCount: number): Float32Array {
  if (samples.length <= frameCount) return samples;
  const truncated = samples.slice(0, frameCount);
  const fade = truncated.subarray(frameCount - fadeFrameCount);
  fade.forEach((sample, index) => (fade[index] = sample * (1 - index / fadeFrameCount)));
  return truncated;
}

/** Returns the frame nearest to grid position `clickIndex`, from the first bar line. */
export function getClickFrame({ clickIntervalMs, sampleRate }: BarRendering, clickIndex: number): number {
  return Math.round((clickIndex * clickIntervalMs * sampleRate) / 1000);
}

export function getFrameCount(rendering: BarRendering): number {
  return getClickFrame(rendering, rendering.barCount * rendering.pattern.length);
}

/** Writes the bars into silent `output`. Clicks never overlap, so each is one block copy and nothing is mixed. */
export function renderBars(output: Float32Array, rendering: BarRendering): void {
  const { pattern, barCount, clickIntervalMs, clickSet, sampleRate } = rendering;
  const framesPerMs = sampleRate / 1000;
  const maxClickFrameCount = Math.floor((clickIntervalMs - SPLICE_GAP_MS) * framesPerMs);
  const fittedSet: Partial<ClickSet> = {};

  for (let clickIndex = 0; clickIndex < barCount * pattern.length; clickIndex += 1) {
    const level = pattern[clickIndex % pattern.length];
    if (!level) continue;
    fittedSet[level] ??= truncateWithFade(clickSet[level], maxClickFrameCount, Math.round(FADE_MS * framesPerMs));
    output.set(fittedSet[level], getClickFrame(rendering, clickIndex));
  }
}
