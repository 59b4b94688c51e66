import { gzipSync, type UnzipFileInfo, unzipSync, zipSync } from "fflate";

import { getEntryName } from "@/core/backup/archive-format";
import type { Archiver } from "@/services/storage/archiver";

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const GZIP_TRAILER_BYTE_COUNT = 8;

export interface BinaryFiles {
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, content: Uint8Array): Promise<void>;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** fflate exports no CRC-32, but a gzip trailer starts with one. */
function computeChecksum(content: Uint8Array): number {
  return createView(gzipSync(content, { level: 0 }).subarray(-GZIP_TRAILER_BYTE_COUNT)).getUint32(0, true);
}

/** Returns the CRC-32 values of the central directory, in entry order. */
function readChecksums(archive: Uint8Array): number[] {
  const view = createView(archive);
  let endOffset = archive.length - END_RECORD_BYTE_COUNT;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;
  const checksums: number[] = [];
  for (let offset = view.getUint32(endOffset + 16, true); offset < endOffset;) {
    checksums.push(view.getUint32(offset + 16, true));
    const nameExtraAndCommentLengths = [28, 30, 32].map((field) => view.getUint16(offset + field, true));
    offset += nameExtraAndCommentLengths.reduce((sum, length) => sum + length, DIRECTORY_HEADER_BYTE_COUNT);
  }
  return checksums;
}

function readDirectory(archive: Uint8Array): UnzipFileInfo[] | null {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(archive, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
    return entries;
  } catch {
    return null;
  }
}

/** Returns `null` if an entry is corrupt. The phone's zip libraries verify checksums, and fflate does not. */
function readEntries(archive: Uint8Array, entryPath: string | undefined): [string, Uint8Array][] | null {
  try {
    const checksums = readChecksums(archive);
    const checksumsByName = new Map(readDirectory(archive)?.map(({ name }, index) => [name, checksums[index]]));
    const entries = Object.entries(unzipSync(archive, { filter: ({ name }) => name === (entryPath ?? name) }));
    return entries.every(([name, content]) => computeChecksum(content) === checksumsByName.get(name)) ? entries : null;
  } catch {
    return null;
  }
}

/** Real zip files, held in memory, for the preview and the tests. */
export function createZipArchiver({ readFile, writeFile }: BinaryFiles): Archiver {
  return {
    async createArchive(filePaths, archivePath, signal) {
      const entries: Record<string, Uint8Array> = {};
      for (const path of filePaths) entries[getEntryName(path)] = await readFile(path);
      if (signal.aborted) throw new Error(`Creation of "${archivePath}" was cancelled`);
      await writeFile(archivePath, zipSync(entries, { level: 0 }));
    },
    async listEntries(archivePath) {
      const entries = readDirectory(await readFile(archivePath));
      return entries?.map(({ name, originalSize }) => ({ path: name, byteCount: originalSize })) ?? null;
    },
    async extractArchive(archivePath, directory, { entryPath, signal, onProgress } = {}) {
      const entries = readEntries(await readFile(archivePath), entryPath);
      if (entries === null) return "corrupt";
      for (const [index, [name, content]] of entries.entries()) {
        if (signal?.aborted) throw new Error(`Extraction of "${archivePath}" was cancelled`);
        await writeFile(`${directory}/${name}`, content);
        onProgress?.((index + 1) / entries.length);
      }
      return "extracted";
    },
  };
}
