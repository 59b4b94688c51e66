import { useCallback, useState } from "react";

export interface Selection {
  /** In the order of selection. `null` while the list is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  selectIds(ids: readonly string[]): void;
  /** Starts selecting if the list is not. */
  toggleId(id: string): void;
  endSelection(): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  return { selectedIds, selectIds: (ids) => setSelectedIds(new Set(ids)), toggleId, endSelection };
}
