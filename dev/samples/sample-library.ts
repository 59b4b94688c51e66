import { Asset } from "expo-asset";

import { getScorePath, getThumbnailPath } from "@/core/library/file-layout";
import { createScore, type Score } from "@/core/library/score";
import { DEFAULT_METRONOME_SETTINGS } from "@/core/metronome/metronome-settings";
import { A4_ASPECT_RATIO } from "@/core/reader/pdf-document";
import { createLibraryStorage } from "@/services/library/library-storage";
import type { Services } from "@/services/services";
import { PRESET_COLLECTION } from "@/services/storage/preset-collection";
import { createRepository } from "@/services/storage/repository";

import { generateScores } from "./generated-scores";

const CREATED_AT = "2026-03-01T09:00:00.000Z";
const PRESET = { ...DEFAULT_METRONOME_SETTINGS, id: "warm-up", name: "Warm-up", bpm: 84 };

/** Each id is also the name of the sample's PDF and thumbnail in this directory. */
const SAMPLES: (Pick<Score, "id" | "title" | "pageCount"> & Partial<Score>)[] = [
  {
    id: "etude",
    title: "Etude",
    pageCount: 3,
    composer: "Hanon",
    genre: "Studies",
    instrument: "Piano",
    presetId: PRESET.id,
  },
  {
    id: "canon-in-d",
    title: "Canon in D",
    pageCount: 11,
    composer: "Pachelbel",
    genre: "Baroque",
    instrument: "Violin",
    favourite: true,
  },
  {
    id: "cello-suite-prelude",
    title: "Suite No. 1 in G major",
    pageCount: 2,
    composer: "Bach",
    genre: "Baroque",
    instrument: "Cello",
    favourite: true,
  },
  { id: "prelude-in-c", title: "Prelude in C", pageCount: 2, composer: "Bach", genre: "Baroque", instrument: "Piano" },
  { id: "minuet-in-g", title: "Minuet in G", pageCount: 1, composer: "Petzold", genre: "Baroque", instrument: "Piano" },
  {
    id: "greensleeves",
    title: "Greensleeves",
    pageCount: 1,
    composer: "Traditional",
    genre: "Folk",
    instrument: "Voice",
  },
];

const SETS = [
  {
    id: "spring-recital",
    name: "Spring recital",
    scoreIds: ["prelude-in-c", "minuet-in-g", "cello-suite-prelude", "greensleeves", "canon-in-d"],
  },
  { id: "lessons", name: "Lessons", scoreIds: ["etude", "minuet-in-g"] },
];

const loadAsset = require.context(".", false, /\.(pdf|jpg)$/);

function getAssetUri(fileName: string): string {
  return Asset.fromModule(loadAsset(`./${fileName}`)).uri;
}

/** Stores six scores with fixed ids, two sets and a linked preset. */
export async function seedSampleLibrary(services: Services): Promise<void> {
  const { fileStore, keyValueStore } = services;
  const storage = createLibraryStorage(services);
  const presetRepository = createRepository(keyValueStore, PRESET_COLLECTION);
  await Promise.all([storage.loadContents(), presetRepository.loadRecords()]);

  await presetRepository.saveRecord(PRESET.id, PRESET);
  for (const sample of SAMPLES) {
    await fileStore.copyFromUri(getAssetUri(`${sample.id}.pdf`), getScorePath(sample.id));
    await fileStore.copyFromUri(getAssetUri(`${sample.id}.jpg`), getThumbnailPath(sample.id));
    const contentHash = await fileStore.computeHash(getScorePath(sample.id));
    await storage.saveScore(
      createScore({ ...sample, importedAt: CREATED_AT, pageAspectRatio: A4_ASPECT_RATIO, contentHash }),
    );
  }
  for (const performanceSet of SETS) await storage.saveSet({ ...performanceSet, createdAt: CREATED_AT });
}

/** Adds `count` copies of the seeded etude under generated titles. Call it on each load, since a reload drops copies. */
export async function seedGeneratedScores(services: Services, count: number): Promise<void> {
  const storage = createLibraryStorage(services);
  const { scores } = await storage.loadContents();
  for (const score of generateScores(count)) {
    await services.fileStore.copyFile(getScorePath("etude"), score.fileUri);
    await services.fileStore.copyFile(getThumbnailPath("etude"), getThumbnailPath(score.id));
    if (!scores.has(score.id)) await storage.saveScore(score);
  }
}

/** Gives the seeded library a missing file, a missing thumbnail, very long text and a record from a newer version. */
export async function damageSampleLibrary(services: Services): Promise<void> {
  const storage = createLibraryStorage(services);
  const canon = (await storage.loadContents()).scores.get("canon-in-d");
  if (canon === undefined) throw new Error("damageSampleLibrary requires a seeded library");
  await storage.saveScore({
    ...canon,
    title: "Canon and Gigue for Three Violins and Basso Continuo in D major, P. 37 (full score, followed by the parts)",
    composer: "Johann Pachelbel, edited from the Berlin manuscript with bowings and a figured bass",
  });
  await services.fileStore.deleteFile(getScorePath("greensleeves"));
  await services.fileStore.deleteFile(getThumbnailPath("minuet-in-g"));
  await services.keyValueStore.setValue("scores/from-newer-version", JSON.stringify({ version: 99, data: {} }));
}
