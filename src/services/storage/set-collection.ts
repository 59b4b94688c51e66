import { type PerformanceSet, performanceSetSchema } from "@/core/library/performance-set";

import type { Collection } from "./repository";

export const SET_COLLECTION: Collection<PerformanceSet> = {
  name: "sets",
  schema: performanceSetSchema,
  migrations: [],
};
