import FileMusic from "lucide-react-native/icons/file-music";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useCallback, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { Score } from "@/core/library/score";
import { EMPTY_FILTER, type ScoreFilter } from "@/core/library/score-filter";
import { useLibraryStore, useStores } from "@/stores/store-hooks";

import { openReader } from "../library-navigation";
import { FilterChips } from "./FilterChips";
import { NoMatchState } from "./NoMatchState";
import { ScoreList } from "./ScoreList";
import { ScoreMenu } from "./ScoreMenu";
import { SelectionBar } from "./SelectionBar";
import type { Selection } from "./useSelection";

interface ScoresSectionProps {
  /** The scores that pass `filter`. */
  scores: readonly Score[];
  filter: ScoreFilter;
  selection: Selection;
  onFilterChange(filter: ScoreFilter): void;
}

export function ScoresSection({ scores, filter, selection, onFilterChange }: ScoresSectionProps): ReactElement {
  const { library, imports } = useStores();
  const isLibraryEmpty = useLibraryStore((state) => state.scores.size === 0);
  const sortOrder = useLibraryStore((state) => state.sortOrder);
  const [menuScoreId, setMenuScoreId] = useState<string | null>(null);
  const { selectedIds, toggleId, endSelection } = selection;

  const openScore = useCallback(
    (scoreId: string) => {
      if (library.getState().missingFileScoreIds.has(scoreId)) setMenuScoreId(scoreId);
      else openReader({ scoreId });
    },
    [library],
  );

  if (isLibraryEmpty) {
    return (
      <EmptyState
        icon={FileMusic}
        title="No scores yet — import a PDF"
        description="Choose one file or many, or send a PDF to Attacca from another app."
      >
        <Button label="Import PDF" variant="primary" icon={Plus} onPress={imports.getState().pickAndImportFiles} />
      </EmptyState>
    );
  }

  return (
    <>
      <FilterChips filter={filter} onChange={onFilterChange} />
      {scores.length === 0 ? (
        <NoMatchState onClearFilter={() => onFilterChange(EMPTY_FILTER)} />
      ) : (
        <ScoreList
          scores={scores}
          selectedIds={selectedIds}
          scrollResetKey={JSON.stringify([filter, sortOrder])}
          onPress={selectedIds === null ? openScore : toggleId}
          onLongPress={toggleId}
          onOpenMenu={setMenuScoreId}
        />
      )}
      {selectedIds !== null && <SelectionBar scoreIds={[...selectedIds]} onEndSelection={endSelection} />}
      <ScoreMenu scoreId={menuScoreId} onClose={() => setMenuScoreId(null)} />
    </>
  );
}
