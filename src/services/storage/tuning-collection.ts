import { type CustomTuning, customTuningSchema } from "@/core/tuner/custom-tuning";

import type { Collection } from "./repository";

export const TUNING_COLLECTION: Collection<CustomTuning> = {
  name: "tunings",
  schema: customTuningSchema,
  migrations: [],
};
