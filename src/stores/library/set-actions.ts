import {
  addSetEntries,
  MAX_SET_SCORE_COUNT,
  moveSetEntry,
  type PerformanceSet,
  removeSetEntries,
} from "@/core/library/performance-set";

import type { NoticeStore } from "../notice-store";
import { getCurrentIsoTime, type LibraryContext, writeSet } from "./library-context";

/** Each action shows its own failure, and resolves to whether it succeeded. */
export interface SetActions {
  /** Resolves to the new set's id, or to `null` after a failure. */
  createSet(name: string, scoreIds?: readonly string[]): Promise<string | null>;
  renameSet(setId: string, name: string): Promise<boolean>;
  /** Keeps the set's scores in the library. */
  deleteSet(setId: string): Promise<boolean>;
  addScoresToSet(setId: string, scoreIds: readonly string[]): Promise<boolean>;
  removeScoreFromSet(setId: string, scoreId: string): Promise<boolean>;
  /** Moves `scoreId` to the position of `targetScoreId`. */
  moveScoreInSet(setId: string, scoreId: string, targetScoreId: string): Promise<boolean>;
}

const SAVE_FAILURE_MESSAGE = "The set couldn't be saved.";

export function createSetActions(context: LibraryContext, notices: NoticeStore): SetActions {
  const { services, storage, getContents, setContents, tryChange } = context;

  function updateSet(setId: string, update: (performanceSet: PerformanceSet) => PerformanceSet): Promise<boolean> {
    return tryChange(SAVE_FAILURE_MESSAGE, () => writeSet(context, setId, update));
  }

  function checkSetSize(scoreIds: readonly string[]): boolean {
    if (new Set(scoreIds).size <= MAX_SET_SCORE_COUNT) return true;
    notices.getState().showError(`A set holds up to ${MAX_SET_SCORE_COUNT} scores. Choose fewer, or use another set.`);
    return false;
  }

  return {
    async createSet(name, scoreIds = []) {
      if (!checkSetSize(scoreIds)) return null;
      const id = services.random.createId();
      const isSaved = await tryChange(SAVE_FAILURE_MESSAGE, async () => {
        const performanceSet = { id, name, createdAt: getCurrentIsoTime(context), scoreIds: [...scoreIds] };
        await storage.saveSet(performanceSet);
        setContents({ sets: new Map(getContents().sets).set(id, performanceSet) });
      });
      return isSaved ? id : null;
    },
    renameSet: (setId, name) => updateSet(setId, (performanceSet) => ({ ...performanceSet, name })),
    deleteSet: (setId) =>
      tryChange("The set couldn't be deleted.", async () => {
        await storage.deleteSet(setId);
        setContents({ sets: new Map([...getContents().sets].filter(([id]) => id !== setId)) });
      }),
    async addScoresToSet(setId, scoreIds) {
      if (!checkSetSize([...(getContents().sets.get(setId)?.scoreIds ?? []), ...scoreIds])) return false;
      return updateSet(setId, (performanceSet) => addSetEntries(performanceSet, scoreIds));
    },
    removeScoreFromSet: (setId, scoreId) =>
      updateSet(setId, (performanceSet) => removeSetEntries(performanceSet, [scoreId])),
    moveScoreInSet: (setId, scoreId, targetScoreId) =>
      updateSet(setId, (performanceSet) => moveSetEntry(performanceSet, scoreId, targetScoreId)),
  };
}
