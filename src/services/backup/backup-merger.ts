import type { RestoreSummary } from "@/core/backup/backup-summary";
import { getNamedRecordKey, mergePreferences, mergeReaderData } from "@/core/backup/merge-rules";
import { createIdTranslator, matchRecords, type RecordMatch } from "@/core/backup/record-matching";
import { addSetEntries, type PerformanceSet } from "@/core/library/performance-set";
import { foldText } from "@/core/library/text-keys";
import { DEFAULT_READER_PREFERENCES } from "@/core/reader/reader-data";
import { DEFAULT_SETTINGS } from "@/core/settings/settings";
import { DEFAULT_TUNER_PREFERENCES } from "@/core/tuner/tuner-preferences";

import type { OpenedBackup } from "./backup-reader";
import type { BackupTask } from "./backup-task";
import { countRecords, loadRecordTables, type RecordTable, type RecordTables } from "./record-tables";
import { createScoreMerger } from "./score-merger";
import type { LibraryStorage } from "../library/library-storage";
import { createRepository } from "../storage/repository";
import { SCORE_COLLECTION } from "../storage/score-collection";
import type { RandomSource } from "../system/system-services";

type TranslateId = (backupId: string) => string;

/** A record whose id belongs to an unreadable one on the device gets a new id, so that both are kept. */
function matchTables<Data extends { id: string }>(
  random: RandomSource,
  device: RecordTable<Data>,
  backup: RecordTable<Data>,
  getContentKey: (record: Data) => string,
): RecordMatch<Data>[] {
  const getFreeId = (id: string): string => (device.isWritable(id) ? id : random.createId());
  return matchRecords({ deviceRecords: device.records, backupRecords: backup.records, getContentKey, getFreeId });
}

function countUnmatched(matches: RecordMatch<unknown>[]): number {
  return matches.filter(({ deviceRecord }) => deviceRecord === null).length;
}

async function addUnmatchedRecords<Data>(table: RecordTable<Data>, matches: RecordMatch<Data>[]): Promise<void> {
  for (const { backupRecord, deviceRecord, id } of matches) {
    if (deviceRecord === null) await table.saveRecord(id, { ...backupRecord, id });
  }
}

async function restoreSets(
  table: RecordTable<PerformanceSet>,
  matches: RecordMatch<PerformanceSet>[],
  toScoreId: TranslateId,
): Promise<void> {
  for (const { backupRecord, deviceRecord, id } of matches) {
    const performanceSet = deviceRecord ?? { ...backupRecord, id, scoreIds: [] };
    await table.saveRecord(id, addSetEntries(performanceSet, backupRecord.scoreIds.map(toScoreId)));
  }
}

async function restoreReaderData(device: RecordTables, backup: RecordTables, toScoreId: TranslateId): Promise<void> {
  for (const [backupId, backupData] of backup.readerData.records) {
    const id = toScoreId(backupId);
    await device.readerData.saveRecord(
      id,
      mergeReaderData(device.readerData.records.get(id) ?? backupData, backupData),
    );
  }
}

async function restorePreferences<Value extends object>(
  device: RecordTable<Value>,
  backupRecords: Iterable<readonly [string, Value]>,
  defaults: Value,
): Promise<void> {
  for (const [id, backupValue] of backupRecords) {
    await device.saveRecord(id, mergePreferences(device.records.get(id) ?? defaults, backupValue, defaults));
  }
}

async function restoreAllPreferences(
  device: RecordTables,
  backup: RecordTables,
  toTuningId: TranslateId,
): Promise<void> {
  const tunerPreferences = [...backup.tunerPreferences.records].map(
    ([id, value]) => [id, { ...value, instrumentId: toTuningId(value.instrumentId) }] as const,
  );
  await restorePreferences(device.settings, backup.settings.records, DEFAULT_SETTINGS);
  await restorePreferences(device.readerPreferences, backup.readerPreferences.records, DEFAULT_READER_PREFERENCES);
  await restorePreferences(device.tunerPreferences, tunerPreferences, DEFAULT_TUNER_PREFERENCES);
}

/**
 * Adds what the device lacks, and deletes nothing. A record is written after those that it refers to, so a failure
 * leaves a consistent library, and the same restore run again completes it.
 */
export async function mergeBackup(
  { services, onProgress }: BackupTask,
  storage: LibraryStorage,
  openedBackup: OpenedBackup,
): Promise<RestoreSummary> {
  const { keyValueStore, fileStore, random } = services;
  const device = await loadRecordTables(keyValueStore);
  const backup = openedBackup.tables;

  const presets = matchTables(random, device.presets, backup.presets, getNamedRecordKey);
  const tunings = matchTables(random, device.tunings, backup.tunings, getNamedRecordKey);
  const scores = matchTables(random, device.scores, backup.scores, ({ contentHash }) => contentHash);
  const sets = matchTables(random, device.sets, backup.sets, ({ name }) => foldText(name));
  const toPresetId = createIdTranslator(presets);
  const toScoreId = createIdTranslator(scores);

  await addUnmatchedRecords(device.presets, presets);
  await addUnmatchedRecords(device.tunings, tunings);

  const scoreMerger = createScoreMerger(fileStore, storage, openedBackup);
  let replacedFileCount = 0;
  for (const [index, match] of scores.entries()) {
    const { presetId } = match.backupRecord;
    const hasTakenPdf = await scoreMerger.mergeScore(match, presetId && toPresetId(presetId));
    if (hasTakenPdf && match.deviceRecord !== null) replacedFileCount += 1;
    onProgress((index + 1) / scores.length);
  }
  const { records: mergedScores } = await createRepository(keyValueStore, SCORE_COLLECTION).loadRecords();
  await scoreMerger.mergeUnrecordedScores(mergedScores);
  await restoreSets(device.sets, sets, toScoreId);
  await restoreReaderData(device, backup, toScoreId);
  await restoreAllPreferences(device, backup, createIdTranslator(tunings));

  return {
    recordCounts: countRecords(backup),
    addedCounts: {
      scores: countUnmatched(scores),
      sets: countUnmatched(sets),
      presets: countUnmatched(presets),
      tunings: countUnmatched(tunings),
    },
    replacedFileCount,
  };
}
