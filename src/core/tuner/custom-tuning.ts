import { z } from "zod";

import { collapseWhitespace, foldText } from "@/core/library/text-keys";

import { convertPitchToMidi, MAX_MIDI, MIN_MIDI, NOTES } from "./pitch";

export const MAX_STRING_COUNT = 12;
const MAX_NAME_LENGTH = 40;

const pitchSchema = z
  .object({ note: z.enum(NOTES), octave: z.int() })
  .refine((pitch) => convertPitchToMidi(pitch) >= MIN_MIDI && convertPitchToMidi(pitch) <= MAX_MIDI);

const tuningFormSchema = z.object({
  name: z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, "Enter a name")
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  strings: z.array(pitchSchema).min(1).max(MAX_STRING_COUNT),
});

export const customTuningSchema = tuningFormSchema.extend({ id: z.string().min(1) });

type TuningFormValues = z.infer<typeof tuningFormSchema>;
export type CustomTuning = z.infer<typeof customTuningSchema>;

/** A name must differ from those of `otherTunings` in more than letter case and accents. */
export function createTuningFormSchema(
  otherTunings: readonly CustomTuning[],
): z.ZodType<TuningFormValues, TuningFormValues> {
  const usedNames = new Set(otherTunings.map(({ name }) => foldText(name)));
  return tuningFormSchema.refine(({ name }) => !usedNames.has(foldText(name)), {
    path: ["name"],
    message: "Another tuning has this name",
  });
}
