import { resolveCategoryName } from "@/core/library/categories";
import { addSetEntries, removeSetEntries } from "@/core/library/performance-set";
import type { ScoreDetails } from "@/core/library/score";
import { createEmitter, type Emitter, type Unsubscribe } from "@/core/shared/emitter";

import { type LibraryContext, writeScore, writeSet } from "./library-context";

/** Each action that writes shows its own failure, and resolves to whether it succeeded. */
export interface ScoreActions {
  /** Saves the details, and makes `setIds` the sets that hold the score. */
  editScore(scoreId: string, changes: ScoreDetails & { setIds: readonly string[] }): Promise<boolean>;
  toggleFavourite(scoreId: string): Promise<boolean>;
  linkPreset(scoreId: string, presetId: string | null): Promise<boolean>;
  /** Also deletes each score's files and set entries. */
  deleteScores(scoreIds: readonly string[]): Promise<boolean>;
  subscribeToDeletions(listener: (scoreId: string) => void): Unsubscribe;
}

const SAVE_FAILURE_MESSAGE = "Your changes couldn't be saved.";

async function saveDetails(context: LibraryContext, scoreId: string, details: ScoreDetails): Promise<void> {
  // Leaving the score itself out lets the user correct the spelling of a value that no other score has.
  const otherScores = [...context.getContents().scores.values()].filter(({ id }) => id !== scoreId);
  await writeScore(context, scoreId, (score) => ({
    ...score,
    ...details,
    genre: resolveCategoryName(otherScores, "genre", details.genre),
    instrument: resolveCategoryName(otherScores, "instrument", details.instrument),
  }));
}

async function deleteScores(
  context: LibraryContext,
  scoreIds: readonly string[],
  deletions: Emitter<string>,
): Promise<void> {
  const { scores, sets, missingFileScoreIds } = context.getContents();
  const remainingScores = new Map(scores);
  try {
    for (const scoreId of scoreIds) {
      await context.storage.commitDeletion(scoreId);
      remainingScores.delete(scoreId);
      deletions.emit(scoreId);
    }
  } finally {
    const deletedIds = scoreIds.filter((scoreId) => !remainingScores.has(scoreId));
    context.setContents({
      scores: remainingScores,
      sets: await context.storage.finishDeletions(deletedIds, sets),
      missingFileScoreIds: new Set([...missingFileScoreIds].filter((scoreId) => remainingScores.has(scoreId))),
    });
  }
}

export function clearLinkedPreset(context: LibraryContext, presetId: string): Promise<boolean> {
  return context.tryChange("The preset couldn't be unlinked from its scores.", async () => {
    const linkedScores = [...context.getContents().scores.values()].filter((score) => score.presetId === presetId);
    for (const { id } of linkedScores) await writeScore(context, id, (score) => ({ ...score, presetId: null }));
  });
}

export function createScoreActions(context: LibraryContext): ScoreActions {
  const deletions = createEmitter<string>();
  return {
    subscribeToDeletions: deletions.subscribe,
    editScore: (scoreId, { setIds, ...details }) =>
      context.tryChange(SAVE_FAILURE_MESSAGE, async () => {
        await saveDetails(context, scoreId, details);
        for (const setId of context.getContents().sets.keys()) {
          const updateEntries = setIds.includes(setId) ? addSetEntries : removeSetEntries;
          await writeSet(context, setId, (performanceSet) => updateEntries(performanceSet, [scoreId]));
        }
      }),
    toggleFavourite: (scoreId) =>
      context.tryChange(SAVE_FAILURE_MESSAGE, () =>
        writeScore(context, scoreId, (score) => ({ ...score, favourite: !score.favourite })),
      ),
    linkPreset: (scoreId, presetId) =>
      context.tryChange(SAVE_FAILURE_MESSAGE, () => writeScore(context, scoreId, (score) => ({ ...score, presetId }))),
    deleteScores: (scoreIds) =>
      context.tryChange(
        scoreIds.length === 1 ? "The score couldn't be deleted." : "Some scores couldn't be deleted.",
        () => deleteScores(context, scoreIds, deletions),
      ),
  };
}
