import { type Score, scoreSchema } from "@/core/library/score";

import type { Collection } from "./repository";

export const SCORE_COLLECTION: Collection<Score> = { name: "scores", schema: scoreSchema, migrations: [] };
