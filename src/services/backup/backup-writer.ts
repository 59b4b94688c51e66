import {
  createArchiveName,
  encodeManifest,
  getEntryName,
  getTotalByteCount,
  isManifestAccurate,
  type Manifest,
  MANIFEST_NAME,
} from "@/core/backup/archive-format";
import { assertFreeSpace } from "@/core/backup/backup-error";
import type { BackupSummary } from "@/core/backup/backup-summary";
import { getScoreFilePaths, parseScoreIds, SCORE_DIRECTORY } from "@/core/library/file-layout";

import type { BackupTask } from "./backup-task";
import { countRecords, loadRecordTables } from "./record-tables";
import type { FileStore } from "../storage/file-store";

const PROGRESS_INTERVAL_MS = 200;

export interface WrittenBackup {
  archivePath: string;
  summary: BackupSummary;
}

/** Returns the byte count of each score file by path. A PDF that has lost its record is included. */
async function measureScoreFiles(fileStore: FileStore, recordIds: Iterable<string>): Promise<Map<string, number>> {
  const pdfIds = parseScoreIds(await fileStore.listFiles(SCORE_DIRECTORY), ".pdf");
  const byteCounts = new Map<string, number>();
  for (const path of [...new Set([...recordIds, ...pdfIds])].flatMap(getScoreFilePaths)) {
    const byteCount = await fileStore.getByteCount(path);
    if (byteCount !== null) byteCounts.set(path, byteCount);
  }
  return byteCounts;
}

/** The archiver reports no usable progress for a list of files on Android, so the archive's growth stands for it. */
function watchArchiveSize(
  { services, onProgress }: BackupTask,
  archivePath: string,
  finalByteCount: number,
): () => void {
  return services.clock.startInterval(async () => {
    const byteCount = await services.fileStore.getByteCount(archivePath).catch(() => null);
    if (byteCount) onProgress(Math.min(byteCount / finalByteCount, 1));
  }, PROGRESS_INTERVAL_MS);
}

/** Archives the files where they are, so a backup needs free space for one copy. */
export async function writeBackup(task: BackupTask): Promise<WrittenBackup> {
  const { keyValueStore, fileStore, archiver, clock } = task.services;
  const creationTime = new Date(clock.getWallTimeMs());
  const tables = await loadRecordTables(keyValueStore);
  const byteCounts = await measureScoreFiles(fileStore, tables.scores.records.keys());
  const manifest: Manifest = {
    createdAt: creationTime.toISOString(),
    files: Object.fromEntries([...byteCounts].map(([path, byteCount]) => [getEntryName(path), byteCount])),
    records: Object.fromEntries(Object.values(tables).flatMap((table) => table.encodeEntries())),
  };
  assertFreeSpace(getTotalByteCount(manifest), await fileStore.getFreeByteCount());

  const manifestPath = `${task.workDirectory}/${MANIFEST_NAME}`;
  const archivePath = `${task.workDirectory}/${createArchiveName(creationTime)}`;
  await fileStore.writeText(manifestPath, encodeManifest(manifest));
  const stopWatching = watchArchiveSize(task, archivePath, getTotalByteCount(manifest));
  await archiver.createArchive([manifestPath, ...byteCounts.keys()], archivePath, task.signal).finally(stopWatching);
  // A restore would refuse the whole archive if a file was rewritten after it was measured.
  if (!isManifestAccurate(manifest, (await archiver.listEntries(archivePath)) ?? [])) {
    throw new Error(`Archive "${archivePath}" does not match its manifest`);
  }

  return {
    archivePath,
    summary: {
      recordCounts: countRecords(tables),
      archiveByteCount: (await fileStore.getByteCount(archivePath)) ?? 0,
      missingFileCount: [...tables.scores.records.values()].filter(({ fileUri }) => !byteCounts.has(fileUri)).length,
      unreadableRecordCount: Object.values(tables).flatMap((table) => table.unreadableRecords).length,
    },
  };
}
