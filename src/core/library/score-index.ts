import type { Score } from "./score";
import { createSortKey, foldText } from "./text-keys";

/** A score with the keys that search, filters and sorting compare. A key is empty where its field is `null`. */
export interface IndexedScore {
  score: Score;
  searchText: string;
  titleKey: string;
  composerKey: string;
  genreKey: string;
  instrumentKey: string;
}

export type ScoreIndexer = (scores: Iterable<Score>) => IndexedScore[];

function indexScore(score: Score): IndexedScore {
  const title = foldText(score.title);
  const composerKey = foldText(score.composer ?? "");
  const genreKey = foldText(score.genre ?? "");
  const instrumentKey = foldText(score.instrument ?? "");
  const searchText = `${title} ${composerKey} ${genreKey} ${instrumentKey}`;
  return { score, searchText, titleKey: createSortKey(title), composerKey, genreKey, instrumentKey };
}

/** The indexer remembers the keys of each score object, so an edit indexes only the edited score again. */
export function createScoreIndexer(): ScoreIndexer {
  const cache = new WeakMap<Score, IndexedScore>();
  return (scores) =>
    Array.from(scores, (score) => {
      const indexedScore = cache.get(score) ?? indexScore(score);
      cache.set(score, indexedScore);
      return indexedScore;
    });
}
