import type { IndexedScore } from "./score-index";
import { compareKeys } from "./text-keys";

export const SORT_ORDERS = ["title", "composer", "recently-opened", "recently-added"] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

type Comparator = (first: IndexedScore, second: IndexedScore) => number;

const compareTitles: Comparator = (first, second) => compareKeys(first.titleKey, second.titleKey);

/** A score without the compared field comes last, and equal scores are in title order. */
const COMPARATORS: Record<SortOrder, Comparator> = {
  title: compareTitles,
  composer: (first, second) =>
    compareKeys(first.composerKey || "\uffff", second.composerKey || "\uffff") || compareTitles(first, second),
  "recently-opened": (first, second) =>
    compareKeys(second.score.lastOpenedAt ?? "", first.score.lastOpenedAt ?? "") || compareTitles(first, second),
  "recently-added": (first, second) =>
    compareKeys(second.score.importedAt, first.score.importedAt) || compareTitles(first, second),
};

export function sortScores(scores: readonly IndexedScore[], order: SortOrder): IndexedScore[] {
  return [...scores].sort(COMPARATORS[order]);
}
