import { z } from "zod";

import { DEFAULT_SOUND_ID, SOUND_IDS } from "./click-sounds";
import { EMPTY_PRACTICE_PLAN, practicePlanSchema } from "./practice-plan";
import { bpmSchema, clampBpm } from "./tempo";

export const MIN_BEATS_PER_BAR = 1;
export const MAX_BEATS_PER_BAR = 16;
export const BEAT_UNITS = [2, 4, 8, 16] as const;
export const SUBDIVISIONS = ["none", "eighth", "triplet", "sixteenth", "quintuplet"] as const;
const ACCENTS = ["accent", "normal", "mute"] as const;

export type BeatUnit = (typeof BEAT_UNITS)[number];
export type Subdivision = (typeof SUBDIVISIONS)[number];
export type Accent = (typeof ACCENTS)[number];

export const CLICKS_PER_BEAT: Record<Subdivision, number> = {
  none: 1,
  eighth: 2,
  triplet: 3,
  sixteenth: 4,
  quintuplet: 5,
};

/** The fields that a preset stores and a leader shares. Add fields with `safeExtend`. */
export const metronomeSettingsSchema = z
  .object({
    bpm: bpmSchema,
    beatsPerBar: z.int().min(MIN_BEATS_PER_BAR).max(MAX_BEATS_PER_BAR),
    beatUnit: z.literal(BEAT_UNITS),
    subdivision: z.enum(SUBDIVISIONS),
    accents: z.array(z.enum(ACCENTS)).max(MAX_BEATS_PER_BAR),
    soundId: z.enum(SOUND_IDS),
    practice: practicePlanSchema,
  })
  .refine(({ accents, beatsPerBar }) => accents.length === beatsPerBar, {
    path: ["accents"],
    error: "accents must have beatsPerBar elements",
  });

export type MetronomeSettings = z.infer<typeof metronomeSettingsSchema>;

export const DEFAULT_METRONOME_SETTINGS: MetronomeSettings = {
  bpm: 120,
  beatsPerBar: 4,
  beatUnit: 4,
  subdivision: "none",
  accents: ["accent", "normal", "normal", "normal"],
  soundId: DEFAULT_SOUND_ID,
  practice: EMPTY_PRACTICE_PLAN,
};

export function hasSameMeter(first: MetronomeSettings, second: MetronomeSettings): boolean {
  return first.beatsPerBar === second.beatsPerBar && first.beatUnit === second.beatUnit;
}

/** Returns the accents after a meter change: beat 1 is accented, new beats are normal and the rest are kept. */
function resizeAccents(accents: readonly Accent[], beatsPerBar: number): Accent[] {
  return Array.from({ length: beatsPerBar }, (_, index) => (index === 0 ? "accent" : (accents[index] ?? "normal")));
}

/** Clamps `bpm`, and fits the accents to a new meter unless `changes` has its own. Throws on any other bad value. */
export function mergeSettings(settings: MetronomeSettings, changes: Partial<MetronomeSettings>): MetronomeSettings {
  const merged = { ...settings, ...changes };
  const keepsAccents = changes.accents !== undefined || hasSameMeter(settings, merged);
  return metronomeSettingsSchema.parse({
    ...merged,
    bpm: clampBpm(merged.bpm),
    accents: keepsAccents ? merged.accents : resizeAccents(merged.accents, merged.beatsPerBar),
  });
}
