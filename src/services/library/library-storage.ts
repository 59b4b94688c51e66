import {
  DELETION_DIRECTORY,
  getDeletionMarkerPath,
  getScoreFilePaths,
  getThumbnailPath,
  parseScoreIds,
  SCORE_DIRECTORY,
  TEMPORARY_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from "@/core/library/file-layout";
import { type PerformanceSet, removeSetEntries } from "@/core/library/performance-set";
import type { Score } from "@/core/library/score";

import type { Services } from "../services";
import { createRepository, type UnreadableRecord } from "../storage/repository";
import { SCORE_COLLECTION } from "../storage/score-collection";
import { SET_COLLECTION } from "../storage/set-collection";

type SetsById = ReadonlyMap<string, PerformanceSet>;

export interface LibraryContents {
  scores: ReadonlyMap<string, Score>;
  sets: SetsById;
  /** Scores whose record exists and whose PDF does not. */
  missingFileScoreIds: ReadonlySet<string>;
  /** Scores whose PDF exists and whose record does not. */
  recoverableScoreIds: readonly string[];
  /** Has each score with a thumbnail. The value counts its writes since launch, because images are cached by URI. */
  thumbnailRevisions: ReadonlyMap<string, number>;
  /** Score and set records that stay stored but are not shown. */
  unreadableRecords: readonly UnreadableRecord[];
}

/** Orders the writes to records and files so that a failure or a kill between any two leaves a consistent library. */
export interface LibraryStorage {
  loadContents(): Promise<LibraryContents>;
  saveScore(score: Score): Promise<void>;
  /** Moves the PDF at `sourcePath` into the library, and stores `score` for it. */
  addScore(score: Score, sourcePath: string): Promise<void>;
  /** Does the same for a score whose PDF is missing or unreadable. */
  replaceScoreFile(score: Score, sourcePath: string): Promise<void>;
  /** Moves the image at `sourcePath` into the library, and resolves to its revision. */
  saveThumbnail(scoreId: string, sourcePath: string): Promise<number>;
  /** The score is deleted once this resolves. `finishDeletions` or the next load removes what belongs to it. */
  commitDeletion(scoreId: string): Promise<void>;
  /** Removes the scores' entries and files, and resolves to `sets` without those entries. Never rejects. */
  finishDeletions(scoreIds: readonly string[], sets: SetsById): Promise<SetsById>;
  saveSet(performanceSet: PerformanceSet): Promise<void>;
  deleteSet(setId: string): Promise<void>;
}

/** For clean-up that the next load repeats. */
function ignoreFailure(): void {}

export function createLibraryStorage(services: Pick<Services, "keyValueStore" | "fileStore">): LibraryStorage {
  const { keyValueStore, fileStore } = services;
  const scoreRepository = createRepository(keyValueStore, SCORE_COLLECTION);
  const setRepository = createRepository(keyValueStore, SET_COLLECTION);
  const thumbnailWriteCounts = new Map<string, number>();
  let hasLoaded = false;

  const getThumbnailRevision = (scoreId: string): number => thumbnailWriteCounts.get(scoreId) ?? 0;
  const saveScore = (score: Score): Promise<void> => scoreRepository.saveRecord(score.id, score);
  const saveSet = (set: PerformanceSet): Promise<void> => setRepository.saveRecord(set.id, set);

  async function deleteRemains(scoreIds: readonly string[], changedSets: PerformanceSet[]): Promise<void> {
    for (const changedSet of changedSets) await saveSet(changedSet);
    for (const scoreId of scoreIds) {
      for (const path of getScoreFilePaths(scoreId)) await fileStore.deleteFile(path);
      await fileStore.deleteFile(getDeletionMarkerPath(scoreId));
    }
  }

  async function finishDeletions(scoreIds: readonly string[], sets: SetsById): Promise<SetsById> {
    const changedSets = [...sets.values()].flatMap((set) => {
      const remainingSet = removeSetEntries(set, scoreIds);
      return remainingSet.scoreIds.length < set.scoreIds.length ? remainingSet : [];
    });
    await deleteRemains(scoreIds, changedSets).catch(ignoreFailure);
    return new Map([...sets, ...changedSets.map((set) => [set.id, set] as const)]);
  }

  /** Returns the ids whose deletion was committed, and drops the markers of those that still have a record. */
  async function findCommittedDeletions(recordIds: ReadonlySet<string>): Promise<string[]> {
    const markedIds = await fileStore.listFiles(DELETION_DIRECTORY);
    for (const scoreId of markedIds.filter((id) => recordIds.has(id))) {
      await fileStore.deleteFile(getDeletionMarkerPath(scoreId)).catch(ignoreFailure);
    }
    return markedIds.filter((id) => !recordIds.has(id));
  }

  async function loadContents(): Promise<LibraryContents> {
    const [scores, sets, fileNames, thumbnailNames] = await Promise.all([
      scoreRepository.loadRecords(),
      setRepository.loadRecords(),
      fileStore.listFiles(SCORE_DIRECTORY),
      fileStore.listFiles(THUMBNAIL_DIRECTORY),
    ]);
    const fileIds = parseScoreIds(fileNames, ".pdf");
    const thumbnailIds = parseScoreIds(thumbnailNames, ".jpg");
    const recordIds = new Set([...scores.records.keys(), ...scores.unreadableRecords.map(({ id }) => id)]);
    const deletedIds = await findCommittedDeletions(recordIds);
    if (!hasLoaded) await fileStore.deleteDirectory(TEMPORARY_DIRECTORY).catch(ignoreFailure);
    hasLoaded = true;
    return {
      scores: scores.records,
      sets: await finishDeletions(deletedIds, sets.records),
      missingFileScoreIds: new Set([...scores.records.keys()].filter((id) => !fileIds.has(id))),
      recoverableScoreIds: [...fileIds].filter((id) => !recordIds.has(id) && !deletedIds.includes(id)),
      thumbnailRevisions: new Map([...thumbnailIds].map((id) => [id, getThumbnailRevision(id)])),
      unreadableRecords: [...scores.unreadableRecords, ...sets.unreadableRecords],
    };
  }

  return {
    loadContents,
    saveScore,
    async addScore(score, sourcePath) {
      // After a kill between these writes, the PDF comes back as a recovered score.
      await fileStore.moveFile(sourcePath, score.fileUri);
      try {
        await saveScore(score);
      } catch (error) {
        await fileStore.deleteFile(score.fileUri);
        throw error;
      }
    },
    async replaceScoreFile(score, sourcePath) {
      // In this order a kill leaves the file missing or unreadable, so the user is offered the replacement again.
      await saveScore(score);
      await fileStore.moveFile(sourcePath, score.fileUri);
    },
    async saveThumbnail(scoreId, sourcePath) {
      await fileStore.moveFile(sourcePath, getThumbnailPath(scoreId));
      thumbnailWriteCounts.set(scoreId, getThumbnailRevision(scoreId) + 1);
      return getThumbnailRevision(scoreId);
    },
    async commitDeletion(scoreId) {
      // The marker tells a half-deleted score from a PDF whose record has vanished.
      await fileStore.writeText(getDeletionMarkerPath(scoreId), "");
      await scoreRepository.deleteRecord(scoreId);
    },
    finishDeletions,
    saveSet,
    deleteSet: setRepository.deleteRecord,
  };
}
