import { z } from "zod";

import { bpmSchema } from "./tempo";

export const MAX_COUNT_IN_BARS = 4;
export const MAX_RAMP_STEP_BPM = 50;
export const MAX_RAMP_INTERVAL_BARS = 64;
export const MAX_CYCLE_BARS = 32;
export const MAX_STOP_COUNT = 999;
const STOP_UNITS = ["bars", "minutes"] as const;

/** Moves the tempo from the metronome's `bpm` towards `endBpm`, up or down, and then holds it. */
const tempoRampSchema = z.object({
  endBpm: bpmSchema,
  stepBpm: z.int().min(1).max(MAX_RAMP_STEP_BPM),
  intervalBars: z.int().min(1).max(MAX_RAMP_INTERVAL_BARS),
});

const mutedBarCycleSchema = z.object({
  audibleBars: z.int().min(1).max(MAX_CYCLE_BARS),
  mutedBars: z.int().min(1).max(MAX_CYCLE_BARS),
});

/** The count-in is not counted. A limit in minutes stops on the first bar line at or after it. */
const stopConditionSchema = z.object({
  unit: z.enum(STOP_UNITS),
  count: z.int().min(1).max(MAX_STOP_COUNT),
});

export const practicePlanSchema = z.object({
  countInBars: z.int().min(0).max(MAX_COUNT_IN_BARS),
  tempoRamp: tempoRampSchema.nullable(),
  mutedBarCycle: mutedBarCycleSchema.nullable(),
  stopCondition: stopConditionSchema.nullable(),
});

export type TempoRamp = z.infer<typeof tempoRampSchema>;
export type MutedBarCycle = z.infer<typeof mutedBarCycleSchema>;
export type StopCondition = z.infer<typeof stopConditionSchema>;
export type PracticePlan = z.infer<typeof practicePlanSchema>;

export const EMPTY_PRACTICE_PLAN: PracticePlan = {
  countInBars: 0,
  tempoRamp: null,
  mutedBarCycle: null,
  stopCondition: null,
};
