import { type TunerPreferences, tunerPreferencesSchema } from "@/core/tuner/tuner-preferences";

import type { Collection } from "./repository";

export const TUNER_PREFERENCES_COLLECTION: Collection<TunerPreferences> = {
  name: "tuner-preferences",
  schema: tunerPreferencesSchema,
  migrations: [],
};
