import { RECOVERED_SCORE_TITLE, type Score } from "@/core/library/score";
import { foldText } from "@/core/library/text-keys";
import type { Annotations } from "@/core/reader/annotations";
import type { ReaderData } from "@/core/reader/reader-data";
import { isDeepEqual } from "@/core/shared/is-deep-equal";

// One rule throughout: the device keeps what it has, and the backup fills what it lacks.

/** Presets and tunings are the same if their names and values are. */
export function getNamedRecordKey(record: { id: string; name: string }): string {
  return JSON.stringify({ ...record, id: null, name: foldText(record.name) });
}

/** The parts of a score that the device lacks and takes from the backup. */
export interface RestoredParts {
  pdf: boolean;
  annotations: boolean;
}

export function mergeScores(device: Score, backup: Score, restoredParts: RestoredParts): Score {
  const { pageCount, contentHash } = restoredParts.pdf ? backup : device;
  const { lastPage, lastOpenedAt } = device.lastOpenedAt === null ? backup : device;
  return {
    ...device,
    title: device.title.startsWith(RECOVERED_SCORE_TITLE) ? backup.title : device.title,
    composer: device.composer ?? backup.composer,
    genre: device.genre ?? backup.genre,
    instrument: device.instrument ?? backup.instrument,
    favourite: device.favourite || backup.favourite,
    presetId: device.presetId ?? backup.presetId,
    pageCount,
    contentHash,
    lastPage: Math.min(lastPage, pageCount),
    lastOpenedAt,
    // Strokes are relative to the page box, whose estimate differs between iOS and Android.
    pageAspectRatio:
      restoredParts.annotations && contentHash === backup.contentHash ? backup.pageAspectRatio : device.pageAspectRatio,
  };
}

function appendMissingItems<Item extends { id: string }>(deviceItems: Item[], backupItems: Item[]): Item[] {
  const deviceIds = new Set(deviceItems.map(({ id }) => id));
  return [...deviceItems, ...backupItems.filter(({ id }) => !deviceIds.has(id))];
}

export function mergeReaderData(device: ReaderData, backup: ReaderData): ReaderData {
  return { ...device, bookmarks: appendMissingItems(device.bookmarks, backup.bookmarks) };
}

export function mergeAnnotations(device: Annotations, backup: Annotations): Annotations {
  const merged = { ...device };
  for (const [page, strokes] of Object.entries(backup)) merged[page] = appendMissingItems(device[page] ?? [], strokes);
  return merged;
}

/** A field that the device has left at its default takes the backup's value. */
export function mergePreferences<Value extends object>(device: Value, backup: Value, defaults: Value): Value {
  const merged = { ...device };
  for (const key of Object.keys(defaults) as (keyof Value)[]) {
    if (isDeepEqual(device[key], defaults[key])) merged[key] = backup[key];
  }
  return merged;
}
