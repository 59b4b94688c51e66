import {
  assertSafeEntries,
  decodeManifest,
  getEntryName,
  getTotalByteCount,
  hasZipSignature,
  isManifestAccurate,
  type Manifest,
  MANIFEST_NAME,
} from "@/core/backup/archive-format";
import { assertFreeSpace, BackupError } from "@/core/backup/backup-error";
import { parseScoreIds } from "@/core/library/file-layout";

import type { BackupTask } from "./backup-task";
import { decodeRecordTables, type RecordTables } from "./record-tables";
import type { ExtractionOptions } from "../storage/archiver";
import type { ExternalFile } from "../storage/file-exchange";

/** A backup that has passed every check, with its files extracted to the work directory. */
export interface OpenedBackup {
  createdAt: string;
  tables: RecordTables;
  /** The scores that have a PDF, with or without a record. */
  pdfScoreIds: ReadonlySet<string>;
  /** Returns where the backup's version of a library file is, or `null` if it has none. */
  findExtractedPath(libraryPath: string): string | null;
}

async function extractEntries(
  { services, signal }: BackupTask,
  archivePath: string,
  directory: string,
  options: ExtractionOptions,
): Promise<void> {
  const result = await services.archiver.extractArchive(archivePath, directory, { ...options, signal });
  if (result === "corrupt") throw new BackupError({ reason: "damaged" });
}

/** Extracts only the manifest, and checks the archive's entries against it. */
async function readManifest(task: BackupTask, archivePath: string): Promise<Manifest> {
  const { fileStore, archiver } = task.services;
  if (!hasZipSignature(await fileStore.readHeader(archivePath, 2))) throw new BackupError({ reason: "foreign" });
  const entries = await archiver.listEntries(archivePath);
  if (entries === null) throw new BackupError({ reason: "damaged" });
  assertSafeEntries(entries);
  await extractEntries(task, archivePath, task.workDirectory, { entryPath: MANIFEST_NAME });
  const manifest = decodeManifest((await fileStore.readText(`${task.workDirectory}/${MANIFEST_NAME}`)) ?? "");
  if (!isManifestAccurate(manifest, entries)) throw new BackupError({ reason: "damaged" });
  return manifest;
}

async function readRecords(manifest: Manifest): Promise<RecordTables> {
  const tables = await decodeRecordTables(manifest.records);
  const unreadableRecords = Object.values(tables).flatMap((table) => table.unreadableRecords);
  if (unreadableRecords.some(({ reason }) => reason === "invalid")) throw new BackupError({ reason: "damaged" });
  // The others are of a newer format, or of a collection that this version does not have.
  const readableCount = Object.values(tables).reduce((sum, table) => sum + table.records.size, 0);
  if (readableCount < Object.keys(manifest.records).length) throw new BackupError({ reason: "newer-version" });
  return tables;
}

/** Writes only to the work directory, so a refusal changes nothing. */
export async function openBackup(task: BackupTask, file: ExternalFile): Promise<OpenedBackup> {
  const { fileStore } = task.services;
  const archivePath = `${task.workDirectory}/archive.zip`;
  const contentDirectory = `${task.workDirectory}/content`;

  // The copy of the archive and its extracted files exist at the same time.
  assertFreeSpace(2 * (file.byteCount ?? 0), await fileStore.getFreeByteCount());
  await fileStore.copyFromUri(file.uri, archivePath);
  const manifest = await readManifest(task, archivePath);
  const tables = await readRecords(manifest);
  assertFreeSpace(getTotalByteCount(manifest), await fileStore.getFreeByteCount());
  await extractEntries(task, archivePath, contentDirectory, { onProgress: task.onProgress });
  await fileStore.deleteFile(archivePath);

  // Without an error, the archiver skips symbolic links, and on iOS truncates a file when the disk fills.
  for (const [name, byteCount] of Object.entries(manifest.files)) {
    const extractedByteCount = await fileStore.getByteCount(`${contentDirectory}/${name}`);
    if (extractedByteCount !== byteCount) {
      throw new BackupError({ reason: extractedByteCount === null ? "damaged" : "storage-failed" });
    }
  }

  return {
    createdAt: manifest.createdAt,
    tables,
    pdfScoreIds: parseScoreIds(Object.keys(manifest.files), ".pdf"),
    findExtractedPath(libraryPath) {
      const name = getEntryName(libraryPath);
      return name in manifest.files ? `${contentDirectory}/${name}` : null;
    },
  };
}
