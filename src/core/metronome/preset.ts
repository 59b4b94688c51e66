import { z } from "zod";

import { collapseWhitespace, foldText } from "@/core/library/text-keys";
import { isDeepEqual } from "@/core/shared/is-deep-equal";

import { type MetronomeSettings, metronomeSettingsSchema } from "./metronome-settings";

const MAX_PRESET_NAME_LENGTH = 60;

const presetNameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, "Enter a name")
  .max(MAX_PRESET_NAME_LENGTH, `Use ${MAX_PRESET_NAME_LENGTH} characters or fewer`);

export const presetSchema = metronomeSettingsSchema.safeExtend({ id: z.string().min(1), name: presetNameSchema });

export type MetronomePreset = z.infer<typeof presetSchema>;

/** A name must differ from those of `otherPresets` in more than letter case and accents. */
export function createPresetNameSchema(otherPresets: readonly MetronomePreset[]): z.ZodType<string> {
  const usedNames = new Set(otherPresets.map(({ name }) => foldText(name)));
  return presetNameSchema.refine((name) => !usedNames.has(foldText(name)), "Another preset has this name");
}

export function matchesPreset(settings: MetronomeSettings, preset: MetronomePreset): boolean {
  // Parsing removes the preset's own fields, and puts the keys of both in one order.
  return isDeepEqual(metronomeSettingsSchema.parse(settings), metronomeSettingsSchema.parse(preset));
}
