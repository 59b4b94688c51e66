import { type ReactElement, useState } from "react";

import { TabScreen } from "@/components/TabScreen";
import { EMPTY_FILTER } from "@/core/library/score-filter";
import { useLibraryStore } from "@/stores/store-hooks";

import { LibraryLoader } from "./LibraryLoader";
import { type LibrarySection, LibraryToolbar, TOOLBAR_BUTTON_STYLE } from "./LibraryToolbar";
import { ScoreControls } from "./scores/ScoreControls";
import { ScoreHeaderActions } from "./scores/ScoreHeaderActions";
import { ScoresSection } from "./scores/ScoresSection";
import { useFilteredScores } from "./scores/useFilteredScores";
import { useSelection } from "./scores/useSelection";
import { NewSetButton } from "./sets/NewSetButton";
import { SetsSection } from "./sets/SetsSection";
import { UnreadableRecordsBanner } from "./UnreadableRecordsBanner";

export function LibraryScreen(): ReactElement {
  const [section, setSection] = useState<LibrarySection>("scores");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const selection = useSelection();
  const scores = useFilteredScores(filter);
  const hasScoreList = useLibraryStore((state) => state.scores.size > 0) && section === "scores";
  const hasSetList = useLibraryStore((state) => state.sets.size > 0) && section === "sets";

  function changeSection(nextSection: LibrarySection): void {
    selection.endSelection();
    setSection(nextSection);
  }

  return (
    <TabScreen
      title={selection.selectedIds === null ? "Library" : `${selection.selectedIds.size} selected`}
      actions={hasScoreList && <ScoreHeaderActions scores={scores} selection={selection} />}
    >
      <LibraryLoader>
        <UnreadableRecordsBanner />
        <LibraryToolbar section={section} onSectionChange={changeSection}>
          {hasScoreList && (
            <ScoreControls query={filter.query} onQueryChange={(query) => setFilter({ ...filter, query })} />
          )}
          {hasSetList && <NewSetButton style={TOOLBAR_BUTTON_STYLE} />}
        </LibraryToolbar>
        {section === "scores" ? (
          <ScoresSection scores={scores} filter={filter} selection={selection} onFilterChange={setFilter} />
        ) : (
          <SetsSection />
        )}
      </LibraryLoader>
    </TabScreen>
  );
}
