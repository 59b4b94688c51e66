import { useDeferredValue, useMemo, useState } from "react";

import type { Score } from "@/core/library/score";
import { filterScores, type ScoreFilter } from "@/core/library/score-filter";
import { createScoreIndexer } from "@/core/library/score-index";
import { sortScores } from "@/core/library/score-sort";
import { useLibraryStore } from "@/stores/store-hooks";

/** Sorts before it filters, so a keystroke in the search field costs one pass and no sort. */
export function useFilteredScores(filter: ScoreFilter): Score[] {
  const scores = useLibraryStore((state) => state.scores);
  const sets = useLibraryStore((state) => state.sets);
  const sortOrder = useLibraryStore((state) => state.sortOrder);
  const [indexScores] = useState(createScoreIndexer);
  const sortedScores = useMemo(
    () => sortScores(indexScores(scores.values()), sortOrder),
    [indexScores, scores, sortOrder],
  );
  // Rendering new rows costs far more than filtering, so it follows the keystroke and yields to the next one.
  const deferredFilter = useDeferredValue(filter);
  return useMemo(() => filterScores(sortedScores, deferredFilter, sets), [sortedScores, deferredFilter, sets]);
}
