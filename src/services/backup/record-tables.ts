import type { RecordCounts } from "@/core/backup/backup-summary";
import { isDeepEqual } from "@/core/shared/is-deep-equal";
import { encodeRecord } from "@/core/storage/record-format";

import type { KeyValueStore } from "../storage/key-value-store";
import { PRESET_COLLECTION } from "../storage/preset-collection";
import { READER_DATA_COLLECTION } from "../storage/reader-data-collection";
import { READER_PREFERENCES_COLLECTION } from "../storage/reader-preferences-collection";
import { type Collection, createRepository, type LoadedRecords } from "../storage/repository";
import { SCORE_COLLECTION } from "../storage/score-collection";
import { SET_COLLECTION } from "../storage/set-collection";
import { SETTINGS_COLLECTION } from "../storage/settings-collection";
import { TUNER_PREFERENCES_COLLECTION } from "../storage/tuner-preferences-collection";
import { TUNING_COLLECTION } from "../storage/tuning-collection";

/** A backup holds these collections and no others. The sync token in particular never leaves the device. */
export const BACKED_UP_COLLECTIONS = {
  scores: SCORE_COLLECTION,
  sets: SET_COLLECTION,
  presets: PRESET_COLLECTION,
  tunings: TUNING_COLLECTION,
  readerData: READER_DATA_COLLECTION,
  settings: SETTINGS_COLLECTION,
  tunerPreferences: TUNER_PREFERENCES_COLLECTION,
  readerPreferences: READER_PREFERENCES_COLLECTION,
};

/** One collection as it was when loaded, from the device or from a backup. */
export interface RecordTable<Data> extends LoadedRecords<Data> {
  isWritable(id: string): boolean;
  /** Writes nothing if the record is unchanged, or if the stored one is unreadable and must be kept. */
  saveRecord(id: string, data: Data): Promise<void>;
  /** Returns the readable records as key-value store entries. */
  encodeEntries(): [key: string, text: string][];
}

type Collections = typeof BACKED_UP_COLLECTIONS;

export type RecordTables = {
  [Name in keyof Collections]: Collections[Name] extends Collection<infer Data> ? RecordTable<Data> : never;
};

async function loadTable(keyValueStore: KeyValueStore, collection: Collection<unknown>): Promise<RecordTable<unknown>> {
  const repository = createRepository(keyValueStore, collection);
  const { records, unreadableRecords } = await repository.loadRecords();
  const isWritable = (id: string): boolean => !unreadableRecords.some((record) => record.id === id);
  return {
    records,
    unreadableRecords,
    isWritable,
    async saveRecord(id, data) {
      if (isWritable(id) && !isDeepEqual(records.get(id), data)) await repository.saveRecord(id, data);
    },
    encodeEntries: () => [...records].map(([id, data]) => [`${collection.name}/${id}`, encodeRecord(collection, data)]),
  };
}

export async function loadRecordTables(keyValueStore: KeyValueStore): Promise<RecordTables> {
  const tables: Record<string, RecordTable<unknown>> = {};
  for (const [name, collection] of Object.entries(BACKED_UP_COLLECTIONS)) {
    tables[name] = await loadTable(keyValueStore, collection);
  }
  return tables as RecordTables;
}

/** Decodes and migrates a manifest's records exactly as the device's own. */
export function decodeRecordTables(entries: Record<string, string>): Promise<RecordTables> {
  const rejectWrite = (key: string): Promise<void> => Promise.reject(new Error(`Write to "${key}" in a backup`));
  return loadRecordTables({
    getKeys: async () => Object.keys(entries),
    getEntries: async (keys) => keys.map((key) => [key, entries[key] ?? null]),
    setValue: rejectWrite,
    removeValue: rejectWrite,
  });
}

export function countRecords({ scores, sets, presets, tunings }: RecordTables): RecordCounts {
  return {
    scores: scores.records.size,
    sets: sets.records.size,
    presets: presets.records.size,
    tunings: tunings.records.size,
  };
}
