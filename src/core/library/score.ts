import { z } from "zod";

import { getScorePath } from "./file-layout";

export const MAX_SCORE_TEXT_LENGTH = 120;
/** A PDF does not hold its score's title, so a recovered score has this one until it is edited or restored. */
export const RECOVERED_SCORE_TITLE = "Recovered score";

/** An id is part of a file name, so it holds no separator or dot. */
export const libraryIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const textSchema = z.string().min(1).max(MAX_SCORE_TEXT_LENGTH);

export const scoreSchema = z.object({
  id: libraryIdSchema,
  title: textSchema,
  composer: textSchema.nullable(),
  genre: textSchema.nullable(),
  instrument: textSchema.nullable(),
  /** `getScorePath(id)`. Pass it to `FileStore.getUri` for an absolute URI. */
  fileUri: z.string().regex(/^scores\/[\w-]+\.pdf$/),
  pageCount: z.int().positive(),
  /** 1-based. */
  lastPage: z.int().positive(),
  favourite: z.boolean(),
  presetId: z.string().nullable(),
  importedAt: z.iso.datetime(),
  lastOpenedAt: z.iso.datetime().nullable(),
  /** Width divided by height of the page box. Markings are relative to the box, so it is never recomputed. */
  pageAspectRatio: z.number().positive(),
  /** The PDF's SHA-256 in hexadecimal. Two scores with the same value are duplicates. */
  contentHash: z.string(),
});

export type Score = z.infer<typeof scoreSchema>;

/** The fields that the edit form saves. */
export type ScoreDetails = Pick<Score, "title" | "composer" | "genre" | "instrument" | "presetId">;

/** The fields that come from the PDF. */
export type ScoreFileProperties = Pick<Score, "pageCount" | "pageAspectRatio" | "contentHash">;

export function findScoreByHash(scores: ReadonlyMap<string, Score>, contentHash: string): Score | undefined {
  return [...scores.values()].find((score) => score.contentHash === contentHash);
}

export function createScore(fields: Pick<Score, "id" | "title" | "importedAt"> & ScoreFileProperties): Score {
  return {
    composer: null,
    genre: null,
    instrument: null,
    fileUri: getScorePath(fields.id),
    lastPage: 1,
    favourite: false,
    presetId: null,
    lastOpenedAt: null,
    ...fields,
  };
}
