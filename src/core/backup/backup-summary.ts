/** The kinds of record that a summary counts, in the order in which it lists them. */
export const COUNTED_COLLECTIONS = ["scores", "sets", "presets", "tunings"] as const;

export type CountedCollection = (typeof COUNTED_COLLECTIONS)[number];
export type RecordCounts = Record<CountedCollection, number>;

export interface BackupSummary {
  recordCounts: RecordCounts;
  archiveByteCount: number;
  /** Scores that are backed up without a PDF, because the device has lost it. */
  missingFileCount: number;
  /** Records that are left out, because this version cannot read them. */
  unreadableRecordCount: number;
}

export interface RestoreSummary {
  recordCounts: RecordCounts;
  /** The part of `recordCounts` that the device did not have. */
  addedCounts: RecordCounts;
  /** Scores on the device that got their missing PDF back. */
  replacedFileCount: number;
}
