import { createScore, type Score } from "@/core/library/score";

const FORMS = ["Étude", "Sonata", "Prélude", "Nocturne", "String Quartet", "Humoreske", "Mazurka", "Concerto", "Suite"];
const KEYS = ["C major", "A minor", "E♭ major", "F♯ minor", "G major", "D minor", "B♭ major"];
const COMPOSERS = [
  "Antonín Dvořák",
  "Frédéric Chopin",
  "Johann Sebastian Bach",
  "Béla Bartók",
  "Clara Schumann",
  "Camille Saint-Saëns",
  "Ludwig van Beethoven",
  "Amy Beach",
  "Leoš Janáček",
  "Joseph Haydn",
  null,
];
const GENRES = ["Classical", "Baroque", "Romantic", "Jazz", null];
const INSTRUMENTS = ["Piano", "Violin", "Viola", "Cello", "Flute", "Clarinet", "Guitar", null];
const FIRST_IMPORT_TIME_MS = Date.UTC(2024, 0, 1);
const HOUR_MS = 3_600_000;

function pickValue<Value>(values: readonly Value[], index: number): Value | null {
  return values[index % values.length] ?? null;
}

/** A repeatable large library for timing. Its order is unrelated to every sort order, and most scores have accents. */
export function generateScores(count: number): Score[] {
  return Array.from({ length: count }, (_, index) => {
    const importedAt = new Date(FIRST_IMPORT_TIME_MS + ((index * 7919) % 10_007) * HOUR_MS).toISOString();
    const score = createScore({
      id: `generated-${String(index).padStart(26, "0")}`,
      title: `${pickValue(FORMS, index)} in ${pickValue(KEYS, index)}, Op. ${1 + ((index * 37) % 131)} No. ${1 + (index % 13)}`,
      importedAt,
      pageCount: 3,
      pageAspectRatio: 210 / 297,
      contentHash: index.toString(16).padStart(64, "0"),
    });
    return {
      ...score,
      composer: pickValue(COMPOSERS, index),
      genre: pickValue(GENRES, index),
      instrument: pickValue(INSTRUMENTS, index),
      favourite: index % 10 === 0,
      lastOpenedAt: index % 2 === 0 ? importedAt : null,
    };
  });
}
