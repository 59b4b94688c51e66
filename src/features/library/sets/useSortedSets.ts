import { useMemo } from "react";

import type { PerformanceSet } from "@/core/library/performance-set";
import { sortByName } from "@/core/library/text-keys";
import { useLibraryStore } from "@/stores/store-hooks";

export function useSortedSets(): PerformanceSet[] {
  const sets = useLibraryStore((state) => state.sets);
  return useMemo(() => sortByName(sets.values(), ({ name }) => name), [sets]);
}
