import { z } from "zod";

import { CHROMATIC_PRESET } from "./instrument-presets";
import { NOTE_NAMINGS } from "./note-names";
import { A4_MIDI, midiSchema } from "./pitch";

export const tunerPreferencesSchema = z.object({
  /** A bundled preset or a custom tuning. */
  instrumentId: z.string(),
  noteNaming: z.enum(NOTE_NAMINGS),
  pureFifths: z.boolean(),
  /** At concert pitch. */
  referenceToneMidi: midiSchema,
});

export type TunerPreferences = z.infer<typeof tunerPreferencesSchema>;

export const DEFAULT_TUNER_PREFERENCES: TunerPreferences = {
  instrumentId: CHROMATIC_PRESET.id,
  noteNaming: "sharps",
  pureFifths: false,
  referenceToneMidi: A4_MIDI,
};
