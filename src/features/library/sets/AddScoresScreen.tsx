import { useLocalSearchParams } from "expo-router";
import FileMusic from "lucide-react-native/icons/file-music";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { navigateBack } from "@/components/navigation";
import { StackScreen } from "@/components/StackScreen";
import { EMPTY_FILTER } from "@/core/library/score-filter";
import { formatCount } from "@/core/shared/format-count";
import { useLibraryStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { ActionBar } from "../ActionBar";
import { LibraryLoader } from "../LibraryLoader";
import { FilterChips } from "../scores/FilterChips";
import { NoMatchState } from "../scores/NoMatchState";
import { ScoreControls } from "../scores/ScoreControls";
import { ScoreList } from "../scores/ScoreList";
import { useFilteredScores } from "../scores/useFilteredScores";
import { useSelection } from "../scores/useSelection";

export function AddScoresScreen(): ReactElement {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  return (
    <StackScreen title="Add scores">
      <LibraryLoader>
        <ScorePicker setId={setId} />
      </LibraryLoader>
    </StackScreen>
  );
}

/** Offers the scores that the set lacks, and appends them in the order of selection. */
function ScorePicker({ setId }: { setId: string }): ReactElement {
  const { gutter } = useWindowLayout();
  const { library } = useStores();
  // Read once, so that the list does not change while the screen closes.
  const [entryIds] = useState(() => new Set(library.getState().sets.get(setId)?.scoreIds));
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { selectedIds, toggleId } = useSelection();
  const scores = useFilteredScores(filter).filter(({ id }) => !entryIds.has(id));
  const hasCandidates = useLibraryStore((state) => [...state.scores.keys()].some((id) => !entryIds.has(id)));
  const scoreIds = [...(selectedIds ?? [])];

  async function addScores(): Promise<void> {
    if (await library.getState().addScoresToSet(setId, scoreIds)) navigateBack();
  }

  return (
    <>
      <View style={{ paddingHorizontal: gutter, paddingBottom: SPACING.xxs }}>
        <ScoreControls query={filter.query} onQueryChange={(query) => setFilter({ ...filter, query })} />
      </View>
      <FilterChips filter={filter} onChange={setFilter} />
      {!hasCandidates && (
        <EmptyState icon={FileMusic} title="No scores to add" description="Import a PDF, and it will appear here." />
      )}
      {hasCandidates && scores.length === 0 && <NoMatchState onClearFilter={() => setFilter(EMPTY_FILTER)} />}
      {scores.length > 0 && (
        <ScoreList
          scores={scores}
          selectedIds={new Set(scoreIds)}
          scrollResetKey={JSON.stringify(filter)}
          onPress={toggleId}
        />
      )}
      <ActionBar>
        <Button
          label={scoreIds.length === 0 ? "Select scores to add" : `Add ${formatCount(scoreIds.length, "score")}`}
          variant="primary"
          disabled={scoreIds.length === 0}
          onPress={addScores}
        />
      </ActionBar>
    </>
  );
}
