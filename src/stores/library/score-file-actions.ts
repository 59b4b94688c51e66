import { createScore, type Score, type ScoreFileProperties } from "@/core/library/score";

import { getCurrentIsoTime, type LibraryContext } from "./library-context";

type NewScoreFields = Pick<Score, "id" | "title"> & ScoreFileProperties;

/** For the import store, which has validated the PDF and reports a rejection to the user. */
export interface ScoreFileActions {
  /** Moves the PDF at `sourcePath` into the library as a new score. */
  addScore(fields: NewScoreFields, sourcePath: string): Promise<void>;
  /** Gives a record to one of `recoverableScoreIds`. */
  addRecoveredScore(fields: NewScoreFields): Promise<void>;
  /** Gives the PDF at `sourcePath` to one of `missingFileScoreIds`, which keeps its details, sets and markings. */
  replaceScoreFile(scoreId: string, properties: ScoreFileProperties, sourcePath: string): Promise<void>;
  /** Moves the image at `sourcePath` into the library. */
  saveThumbnail(scoreId: string, sourcePath: string): Promise<void>;
}

export function createScoreFileActions(context: LibraryContext): ScoreFileActions {
  const { storage, getContents, setContents, runChange } = context;

  function publishScore(score: Score): void {
    const { scores, missingFileScoreIds, recoverableScoreIds } = getContents();
    setContents({
      scores: new Map(scores).set(score.id, score),
      missingFileScoreIds: new Set([...missingFileScoreIds].filter((scoreId) => scoreId !== score.id)),
      recoverableScoreIds: recoverableScoreIds.filter((scoreId) => scoreId !== score.id),
    });
  }

  return {
    addScore: (fields, sourcePath) =>
      runChange(async () => {
        const score = createScore({ ...fields, importedAt: getCurrentIsoTime(context) });
        await storage.addScore(score, sourcePath);
        publishScore(score);
      }),
    addRecoveredScore: (fields) =>
      runChange(async () => {
        // A restore can bring the original record back while the PDF is being validated.
        if (!getContents().recoverableScoreIds.includes(fields.id)) return;
        const score = createScore({ ...fields, importedAt: getCurrentIsoTime(context) });
        await storage.saveScore(score);
        publishScore(score);
      }),
    replaceScoreFile: (scoreId, properties, sourcePath) =>
      runChange(async () => {
        const score = getContents().scores.get(scoreId);
        if (score === undefined) throw new Error(`File replacement for unknown score "${scoreId}"`);
        const updatedScore =
          properties.contentHash === score.contentHash
            ? score
            : { ...score, ...properties, lastPage: Math.min(score.lastPage, properties.pageCount) };
        await storage.replaceScoreFile(updatedScore, sourcePath);
        publishScore(updatedScore);
      }),
    saveThumbnail: (scoreId, sourcePath) =>
      runChange(async () => {
        await storage.saveThumbnail(scoreId, sourcePath);
        setContents({ thumbnailScoreIds: new Set(getContents().thumbnailScoreIds).add(scoreId) });
      }),
  };
}
