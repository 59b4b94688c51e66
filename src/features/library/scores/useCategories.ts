import { useMemo } from "react";

import { type Category, type CategoryField, listCategories } from "@/core/library/categories";
import { useLibraryStore } from "@/stores/store-hooks";

export function useCategories(field: CategoryField): Category[] {
  const scores = useLibraryStore((state) => state.scores);
  return useMemo(() => listCategories(scores.values(), field), [scores, field]);
}
