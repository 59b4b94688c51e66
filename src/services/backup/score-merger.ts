import { mergeAnnotations, mergeScores } from "@/core/backup/merge-rules";
import type { RecordMatch } from "@/core/backup/record-matching";
import { getAnnotationPath, getScorePath, getThumbnailPath } from "@/core/library/file-layout";
import { findScoreByHash, type Score } from "@/core/library/score";
import { ANNOTATION_FILE_FORMAT } from "@/core/reader/annotations";
import { isDeepEqual } from "@/core/shared/is-deep-equal";
import { decodeRecord, encodeRecord } from "@/core/storage/record-format";

import type { OpenedBackup } from "./backup-reader";
import type { LibraryStorage } from "../library/library-storage";
import type { FileStore } from "../storage/file-store";

export interface ScoreMerger {
  /** Resolves to whether the device took the backup's PDF. */
  mergeScore(match: RecordMatch<Score>, presetId: string | null): Promise<boolean>;
  /** For the PDFs that have no record in the backup. The library recovers those that `deviceScores` lacks. */
  mergeUnrecordedScores(deviceScores: ReadonlyMap<string, Score>): Promise<void>;
}

export function createScoreMerger(fileStore: FileStore, storage: LibraryStorage, backup: OpenedBackup): ScoreMerger {
  /** Returns the backup's file if the device lacks that file. */
  async function findMissingFile(getPath: typeof getScorePath, backupId: string, id: string): Promise<string | null> {
    const extractedPath = backup.findExtractedPath(getPath(backupId));
    return extractedPath !== null && (await fileStore.getByteCount(getPath(id))) === null ? extractedPath : null;
  }

  async function restoreMissingFile(getPath: typeof getScorePath, backupId: string, id: string): Promise<void> {
    const extractedPath = await findMissingFile(getPath, backupId, id);
    if (extractedPath !== null) await fileStore.moveFile(extractedPath, getPath(id));
  }

  async function restoreAnnotations(backupId: string, id: string): Promise<void> {
    const extractedPath = backup.findExtractedPath(getAnnotationPath(backupId));
    if (extractedPath === null) return;
    const path = getAnnotationPath(id);
    const deviceText = await fileStore.readText(path);
    if (deviceText === null) return fileStore.moveFile(extractedPath, path);

    const deviceFile = decodeRecord(ANNOTATION_FILE_FORMAT, deviceText);
    const backupFile = decodeRecord(ANNOTATION_FILE_FORMAT, (await fileStore.readText(extractedPath)) ?? "");
    if (deviceFile.status !== "valid" || backupFile.status !== "valid") return;
    const annotations = mergeAnnotations(deviceFile.data, backupFile.data);
    if (isDeepEqual(annotations, deviceFile.data)) return;
    await fileStore.writeText(path, encodeRecord(ANNOTATION_FILE_FORMAT, annotations));
  }

  async function saveNewScore(score: Score, pdfPath: string | null): Promise<void> {
    if (pdfPath === null) await storage.saveScore(score);
    else await storage.addScore(score, pdfPath);
  }

  async function saveMergedScore(deviceScore: Score, mergedScore: Score, pdfPath: string | null): Promise<void> {
    if (pdfPath !== null) await storage.replaceScoreFile(mergedScore, pdfPath);
    else if (!isDeepEqual(deviceScore, mergedScore)) await storage.saveScore(mergedScore);
  }

  /** Matches a PDF without a record by id, then by content. An unmatched one keeps its id. */
  async function findDeviceId(backupId: string, deviceScores: ReadonlyMap<string, Score>): Promise<string> {
    const pdfPath = backup.findExtractedPath(getScorePath(backupId));
    if (pdfPath === null || deviceScores.has(backupId)) return backupId;
    return findScoreByHash(deviceScores, await fileStore.computeHash(pdfPath))?.id ?? backupId;
  }

  return {
    async mergeScore({ backupRecord, deviceRecord, id }, presetId) {
      const score = { ...backupRecord, id, fileUri: getScorePath(id), presetId };
      const pdfPath = await findMissingFile(getScorePath, backupRecord.id, id);
      if (deviceRecord === null) {
        await saveNewScore(score, pdfPath);
      } else {
        const annotationPath = await findMissingFile(getAnnotationPath, backupRecord.id, id);
        const restoredParts = { pdf: pdfPath !== null, annotations: annotationPath !== null };
        await saveMergedScore(deviceRecord, mergeScores(deviceRecord, score, restoredParts), pdfPath);
      }
      // These follow the record, so that a failure leaves no file that belongs to no score.
      await restoreMissingFile(getThumbnailPath, backupRecord.id, id);
      await restoreAnnotations(backupRecord.id, id);
      return pdfPath !== null;
    },
    async mergeUnrecordedScores(deviceScores) {
      for (const backupId of backup.pdfScoreIds) {
        if (backup.tables.scores.records.has(backupId)) continue;
        const id = await findDeviceId(backupId, deviceScores);
        await restoreMissingFile(getScorePath, backupId, id);
        await restoreAnnotations(backupId, id);
      }
    },
  };
}
