import { z } from "zod";

import { MAX_SET_NAME_LENGTH, type PerformanceSet } from "./performance-set";
import { MAX_SCORE_TEXT_LENGTH, type Score } from "./score";
import { collapseWhitespace } from "./text-keys";

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(collapseWhitespace).max(maxLength, `Use ${maxLength} characters or fewer`);
}

const optionalTextSchema = createTextSchema(MAX_SCORE_TEXT_LENGTH).transform((text) => text || null);

export const scoreFormSchema = z.object({
  title: createTextSchema(MAX_SCORE_TEXT_LENGTH).min(1, "Enter a title"),
  composer: optionalTextSchema,
  genre: optionalTextSchema,
  instrument: optionalTextSchema,
  presetId: z.string().nullable(),
  setIds: z.array(z.string()),
});

export type ScoreFormInput = z.input<typeof scoreFormSchema>;
export type ScoreFormOutput = z.output<typeof scoreFormSchema>;

export function createScoreFormInput(score: Score, sets: Iterable<PerformanceSet>): ScoreFormInput {
  return {
    title: score.title,
    composer: score.composer ?? "",
    genre: score.genre ?? "",
    instrument: score.instrument ?? "",
    presetId: score.presetId,
    setIds: [...sets].filter(({ scoreIds }) => scoreIds.includes(score.id)).map(({ id }) => id),
  };
}

export const setNameSchema = createTextSchema(MAX_SET_NAME_LENGTH).min(1, "Enter a name");
