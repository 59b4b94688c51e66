import { z } from "zod";

import { metronomeSettingsSchema } from "@/core/metronome/metronome-settings";

import type { Collection } from "./repository";

const storedMetronomeSchema = z.object({ settings: metronomeSettingsSchema, presetId: z.string().nullable() });

/** The metronome as it was last left. */
export const METRONOME_COLLECTION: Collection<z.infer<typeof storedMetronomeSchema>> = {
  name: "metronome",
  schema: storedMetronomeSchema,
  migrations: [],
};
