import { z } from "zod";

import { decodeRecord, encodeRecord, type RecordFormat } from "@/core/storage/record-format";

import { BackupError } from "./backup-error";

/** A score id has no dot, so no score's file has this name. */
export const MANIFEST_NAME = "attacca.manifest.json";

const SCORE_FILE_NAME_PATTERN = /^[\w-]{1,64}\.(pdf|jpg|json)$/;
const ESCAPING_PATH_PATTERN = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;
/** A JSON entry is read into memory. The manifest of 5,000 scores is 3 MB. */
const MAX_JSON_BYTE_COUNT = 64e6;

const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  /** The byte count of every other entry, by name. */
  files: z.record(z.string().regex(SCORE_FILE_NAME_PATTERN), z.int().min(0)),
  /** Keys and values as in the key-value store, so each record keeps its own format version. */
  records: z.record(z.string(), z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

const MANIFEST_FORMAT: RecordFormat<Manifest> = { schema: manifestSchema, migrations: [] };

type Entries = readonly { path: string; byteCount: number }[];

/** The archive is flat: a score's files differ by their extension. */
export function getEntryName(filePath: string): string {
  return filePath.slice(filePath.lastIndexOf("/") + 1);
}

export function getTotalByteCount(manifest: Manifest): number {
  return Object.values(manifest.files).reduce((sum, byteCount) => sum + byteCount, 0);
}

/** Carries the device's local date. */
export function createArchiveName(creationTime: Date): string {
  const localTime = new Date(creationTime.getTime() - creationTime.getTimezoneOffset() * 60_000);
  return `Attacca-backup-${localTime.toISOString().slice(0, 10)}.zip`;
}

export function hasZipSignature(header: Uint8Array): boolean {
  return String.fromCharCode(...header).startsWith("PK");
}

export function encodeManifest(manifest: Manifest): string {
  return encodeRecord(MANIFEST_FORMAT, manifest);
}

export function decodeManifest(text: string): Manifest {
  const decoded = decodeRecord(MANIFEST_FORMAT, text);
  if (decoded.status === "valid") return decoded.data;
  throw new BackupError({ reason: decoded.status === "invalid" ? "damaged" : "newer-version" });
}

/** The checks that come before anything is extracted, and that hold for every format version. */
export function assertSafeEntries(entries: Entries): void {
  if (entries.some(({ path }) => ESCAPING_PATH_PATTERN.test(path))) throw new BackupError({ reason: "unsafe-path" });
  if (!entries.some(({ path }) => path === MANIFEST_NAME)) throw new BackupError({ reason: "foreign" });
  if (entries.some(({ path, byteCount }) => path.endsWith(".json") && byteCount > MAX_JSON_BYTE_COUNT)) {
    throw new BackupError({ reason: "damaged" });
  }
}

/** Whether the archive holds the manifest and the files that it lists, each once and with the listed size. */
export function isManifestAccurate(manifest: Manifest, entries: Entries): boolean {
  const byteCounts = new Map(entries.map(({ path, byteCount }) => [path, byteCount]));
  const listedFiles = Object.entries(manifest.files);
  return (
    entries.length === listedFiles.length + 1 &&
    listedFiles.every(([name, byteCount]) => byteCounts.get(name) === byteCount)
  );
}
