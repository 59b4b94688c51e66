export interface RecordMatch<Data> {
  backupRecord: Data;
  /** The device's record of the same thing, or `null` if it has none. */
  deviceRecord: Data | null;
  /** The id on this device. */
  id: string;
}

interface MatchOptions<Data> {
  backupRecords: ReadonlyMap<string, Data>;
  deviceRecords: ReadonlyMap<string, Data>;
  /** Equal for two records of the same thing that were created separately, and so have different ids. */
  getContentKey(record: Data): string;
  /** Returns the id under which an unmatched record is stored. */
  getFreeId(backupId: string): string;
}

/** Matches by id, then by content. No device record is matched twice, so deliberate copies stay separate. */
export function matchRecords<Data extends { id: string }>(options: MatchOptions<Data>): RecordMatch<Data>[] {
  const { backupRecords, deviceRecords, getContentKey, getFreeId } = options;
  const candidatesByKey = new Map<string, Data[]>();
  for (const record of deviceRecords.values()) {
    if (backupRecords.has(record.id)) continue;
    const key = getContentKey(record);
    candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), record]);
  }

  return [...backupRecords.values()].map((backupRecord) => {
    const deviceRecord =
      deviceRecords.get(backupRecord.id) ?? candidatesByKey.get(getContentKey(backupRecord))?.shift() ?? null;
    return { backupRecord, deviceRecord, id: deviceRecord?.id ?? getFreeId(backupRecord.id) };
  });
}

/** Returns a function from an id in the backup to the id on this device. An unmatched id stays as it is. */
export function createIdTranslator(matches: readonly RecordMatch<{ id: string }>[]): (backupId: string) => string {
  const deviceIds = new Map(matches.map(({ backupRecord, id }) => [backupRecord.id, id]));
  return (backupId) => deviceIds.get(backupId) ?? backupId;
}
