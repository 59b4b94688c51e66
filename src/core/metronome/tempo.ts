import { z } from "zod";

import { clamp } from "@/core/shared/clamp";

export const MIN_BPM = 50;
export const MAX_BPM = 600;

export const bpmSchema = z.int().min(MIN_BPM).max(MAX_BPM);

/** Returns the nearest whole tempo within the range. */
export function clampBpm(bpm: number): number {
  "worklet";
  return clamp(Math.round(bpm), MIN_BPM, MAX_BPM);
}

export function getBeatDurationMs(bpm: number): number {
  "worklet";
  return 60_000 / bpm;
}
