import type { PerformanceSet } from "./performance-set";
import type { Score } from "./score";
import type { IndexedScore } from "./score-index";
import { foldText } from "./text-keys";

/** A score must meet every condition. `null` accepts any score. */
export interface ScoreFilter {
  /** Each word must occur in the title, composer, genre or instrument. */
  query: string;
  isFavouritesOnly: boolean;
  genre: string | null;
  instrument: string | null;
  setId: string | null;
}

export const EMPTY_FILTER: ScoreFilter = {
  query: "",
  isFavouritesOnly: false,
  genre: null,
  instrument: null,
  setId: null,
};

/** Keeps the order of `scores`. */
export function filterScores(
  scores: readonly IndexedScore[],
  filter: ScoreFilter,
  sets: ReadonlyMap<string, PerformanceSet>,
): Score[] {
  const { query, isFavouritesOnly, genre, instrument, setId } = filter;
  let matches = scores;
  if (isFavouritesOnly) matches = matches.filter(({ score }) => score.favourite);
  if (genre !== null) {
    const key = foldText(genre);
    matches = matches.filter(({ genreKey }) => genreKey === key);
  }
  if (instrument !== null) {
    const key = foldText(instrument);
    matches = matches.filter(({ instrumentKey }) => instrumentKey === key);
  }
  if (setId !== null) {
    const ids = new Set(sets.get(setId)?.scoreIds);
    matches = matches.filter(({ score }) => ids.has(score.id));
  }
  // Splitting at punctuation lets "op.72" find "Op. 72".
  for (const word of foldText(query).match(/[^\s.,]+/g) ?? []) {
    matches = matches.filter(({ searchText }) => searchText.includes(word));
  }
  return matches.map(({ score }) => score);
}
