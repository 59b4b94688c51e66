import { z } from "zod";

import { libraryIdSchema, type Score } from "./score";

export const MAX_SET_NAME_LENGTH = 60;

export const performanceSetSchema = z.object({
  id: libraryIdSchema,
  name: z.string().min(1).max(MAX_SET_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  /** The set's entries in playing order. They are part of its record, so that a reorder is one atomic write. */
  scoreIds: z.array(libraryIdSchema),
});

export type PerformanceSet = z.infer<typeof performanceSetSchema>;

/** Skips an entry whose score is unreadable or awaits recovery; the entry itself stays stored. */
export function getSetScores(performanceSet: PerformanceSet, scores: ReadonlyMap<string, Score>): Score[] {
  return performanceSet.scoreIds.flatMap((scoreId) => scores.get(scoreId) ?? []);
}
