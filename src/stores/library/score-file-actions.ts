import { createScore, findScoreByHash, type Score, type ScoreFileProperties } from "@/core/library/score";

import { getCurrentIsoTime, type LibraryContext } from "./library-context";

type NewScoreFields = Pick<Score, "id" | "title"> & ScoreFileProperties;

/** A restore can add a score while its PDF is being validated. The commit then writes nothing and gives `duplicate`. */
export type CommitStatus = "imported" | "duplicate";

/** For the import store, which has validated the PDF and reports a rejection to the user. */
export interface ScoreFileActions {
  /** Moves the PDF at `sourcePath` into the library as a new score. */
  addScore(fields: NewScoreFields, sourcePath: string, options: { allowsDuplicate: boolean }): Promise<CommitStatus>;
  /** Gives a record to one of `recoverableScoreIds`. */
  addRecoveredScore(fields: NewScoreFields): Promise<CommitStatus>;
  /** Gives the PDF at `sourcePath` to a score whose file is missing or unreadable. Its other data stays. */
  replaceScoreFile(scoreId: string, properties: ScoreFileProperties, sourcePath: string): Promise<CommitStatus>;
  /** Moves the image at `sourcePath` into the library, over the score's current thumbnail. */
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
    addScore: (fields, sourcePath, { allowsDuplicate }) =>
      runChange(async () => {
        if (!allowsDuplicate && findScoreByHash(getContents().scores, fields.contentHash)) return "duplicate";
        const score = createScore({ ...fields, importedAt: getCurrentIsoTime(context) });
        await storage.addScore(score, sourcePath);
        publishScore(score);
        return "imported";
      }),
    addRecoveredScore: (fields) =>
      runChange(async () => {
        if (!getContents().recoverableScoreIds.includes(fields.id)) return "duplicate";
        const score = createScore({ ...fields, importedAt: getCurrentIsoTime(context) });
        await storage.saveScore(score);
        publishScore(score);
        return "imported";
      }),
    replaceScoreFile: (scoreId, properties, sourcePath) =>
      runChange<CommitStatus>(async () => {
        const score = getContents().scores.get(scoreId);
        if (score === undefined) throw new Error(`File replacement for unknown score "${scoreId}"`);
        const updatedScore =
          properties.contentHash === score.contentHash
            ? score
            : { ...score, ...properties, lastPage: Math.min(score.lastPage, properties.pageCount) };
        await storage.replaceScoreFile(updatedScore, sourcePath);
        publishScore(updatedScore);
        return "imported";
      }),
    saveThumbnail: (scoreId, sourcePath) =>
      runChange(async () => {
        const { scores, thumbnailRevisions } = getContents();
        if (!scores.has(scoreId)) throw new Error(`Thumbnail for unknown score "${scoreId}"`);
        const revision = await storage.saveThumbnail(scoreId, sourcePath);
        setContents({ thumbnailRevisions: new Map(thumbnailRevisions).set(scoreId, revision) });
      }),
  };
}
