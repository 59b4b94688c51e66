import { createScore, type Score } from "@/core/library/score";
import { DEFAULT_METRONOME_SETTINGS } from "@/core/metronome/metronome-settings";
import { A4_ASPECT_RATIO, type OutlineEntry } from "@/core/reader/pdf-document";
import { PRESET_COLLECTION } from "@/services/storage/preset-collection";
import { type Collection, createRepository } from "@/services/storage/repository";
import { SCORE_COLLECTION } from "@/services/storage/score-collection";
import { SET_COLLECTION } from "@/services/storage/set-collection";
import { type AppStores, createAppStores, loadStartupData } from "@/stores/app-stores";
import { createFakePdf } from "@test/fakes/fake-pdf-renderer";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";
import { createVirtualClock, type VirtualClock } from "@test/fakes/virtual-clock";

const CREATED_AT = "2027-01-01T00:00:00.000Z";

export const PHONE_PORTRAIT = { width: 390, height: 844 };
export const PHONE_LANDSCAPE = { width: 844, height: 390 };
export const TABLET_LANDSCAPE = { width: 1194, height: 834 };

const QUARTET_OUTLINE: OutlineEntry[] = [{ title: "II. Poco adagio", page: 11, depth: 0 }];

export function createTestScore(id: string, pageCount: number, fields: Partial<Score> = {}): Score {
  const fileProperties = { pageCount, pageAspectRatio: A4_ASPECT_RATIO, contentHash: id };
  return { ...createScore({ id, title: id, importedAt: CREATED_AT, ...fileProperties }), ...fields };
}

async function storeRecord<Data extends { id: string }>(
  services: FakeServices,
  collection: Collection<Data>,
  data: Data,
): Promise<void> {
  const repository = createRepository(services.keyValueStore, collection);
  await repository.loadRecords();
  await repository.saveRecord(data.id, data);
}

export async function storeScore(services: FakeServices, score: Score, outline: OutlineEntry[] = []): Promise<void> {
  services.fileStore.files.set(score.fileUri, createFakePdf({ pageCount: score.pageCount, outline }));
  await storeRecord(services, SCORE_COLLECTION, score);
}

/** Stores the 27-page "quartet", and the set "recital": "prelude", "minuet" and "gigue", whose preset is 152 BPM. */
export async function storeReaderLibrary(services: FakeServices): Promise<FakeServices> {
  await storeScore(services, createTestScore("quartet", 27), QUARTET_OUTLINE);
  await storeScore(services, createTestScore("prelude", 1));
  await storeScore(services, createTestScore("minuet", 2));
  await storeScore(services, createTestScore("gigue", 4, { lastPage: 3, presetId: "presto" }));
  await storeRecord(services, PRESET_COLLECTION, {
    ...DEFAULT_METRONOME_SETTINGS,
    id: "presto",
    name: "Presto",
    bpm: 152,
  });
  const scoreIds = ["prelude", "minuet", "gigue"];
  await storeRecord(services, SET_COLLECTION, { id: "recital", name: "Recital", createdAt: CREATED_AT, scoreIds });
  return services;
}

interface ReaderDevice extends AppStores {
  services: FakeServices;
  clock: VirtualClock;
}

/** Starts a device without screens: a new one with that library, or a restart of `previousServices`. */
export async function startReaderDevice(previousServices?: FakeServices): Promise<ReaderDevice> {
  const clock = createVirtualClock();
  const services = createFakeServices({ referenceClock: clock, previousServices });
  if (previousServices === undefined) await storeReaderLibrary(services);
  const stores = createAppStores(services);
  await loadStartupData(stores);
  return { ...stores, services, clock };
}
