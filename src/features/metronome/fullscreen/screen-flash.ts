import type { BeatPosition } from "@/core/metronome/beat-position";

import { isBeatVisible } from "../beat/beat-motion";

/** WCAG 2.3.1 allows at most three flashes in any second. */
const MIN_FLASH_INTERVAL_MS = 340;
const FLASH_DURATION_MS = 260;

export interface ScreenFlash {
  startTimeMs: number;
  isDownbeat: boolean;
}

export function canFlashEachBeat(beatDurationMs: number): boolean {
  "worklet";
  return beatDurationMs >= MIN_FLASH_INTERVAL_MS;
}

/** Returns the latest flash at `timeMs`. Each audible beat flashes; where that is too fast, only downbeats do. */
export function getLatestFlash(
  previous: ScreenFlash | null,
  position: BeatPosition | null,
  timeMs: number,
): ScreenFlash | null {
  "worklet";
  if (!isBeatVisible(position) || position.accent === "mute") return previous;
  const isDownbeat = position.beatIndex === 0;
  if (!isDownbeat && !canFlashEachBeat(position.beatDurationMs)) return previous;

  const startTimeMs = timeMs - position.phase * position.beatDurationMs;
  const isTooSoon = previous !== null && startTimeMs - previous.startTimeMs < MIN_FLASH_INTERVAL_MS;
  return isTooSoon ? previous : { startTimeMs, isDownbeat };
}

export function getFlashBrightness(flash: ScreenFlash, timeMs: number): number {
  "worklet";
  return Math.max(0, 1 - (timeMs - flash.startTimeMs) / FLASH_DURATION_MS) ** 2;
}
