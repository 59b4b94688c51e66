import { z } from "zod";

import { libraryIdSchema, type Score } from "./score";

export const MAX_SET_NAME_LENGTH = 60;
/** The list that reorders a set mounts every row, so adding a whole library at once would freeze it. */
export const MAX_SET_SCORE_COUNT = 200;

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

/** Appends the ids that are not in the set yet. */
export function addSetEntries(performanceSet: PerformanceSet, scoreIds: readonly string[]): PerformanceSet {
  return { ...performanceSet, scoreIds: [...new Set([...performanceSet.scoreIds, ...scoreIds])] };
}

export function removeSetEntries(performanceSet: PerformanceSet, scoreIds: readonly string[]): PerformanceSet {
  const removedIds = new Set(scoreIds);
  return { ...performanceSet, scoreIds: performanceSet.scoreIds.filter((scoreId) => !removedIds.has(scoreId)) };
}

/** Moves `scoreId` to the index that `targetScoreId` has. */
export function moveSetEntry(performanceSet: PerformanceSet, scoreId: string, targetScoreId: string): PerformanceSet {
  const targetIndex = performanceSet.scoreIds.indexOf(targetScoreId);
  if (targetIndex === -1 || !performanceSet.scoreIds.includes(scoreId)) return performanceSet;
  const { scoreIds } = removeSetEntries(performanceSet, [scoreId]);
  scoreIds.splice(targetIndex, 0, scoreId);
  return { ...performanceSet, scoreIds };
}
