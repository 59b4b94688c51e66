import CheckCheck from "lucide-react-native/icons/check-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import type { Score } from "@/core/library/score";

import { SortButton } from "./SortButton";
import type { Selection } from "./useSelection";

interface ScoreHeaderActionsProps {
  /** The scores that the list shows. */
  scores: readonly Score[];
  selection: Selection;
}

export function ScoreHeaderActions({ scores, selection }: ScoreHeaderActionsProps): ReactElement {
  const { selectedIds, selectIds, endSelection } = selection;
  if (selectedIds === null) {
    return (
      <>
        <IconButton icon={ListChecks} label="Select scores" onPress={() => selectIds([])} />
        <SortButton />
      </>
    );
  }

  const isAllSelected = scores.every(({ id }) => selectedIds.has(id));
  return (
    <>
      <IconButton
        icon={CheckCheck}
        label={isAllSelected ? "Deselect all" : "Select all"}
        color={isAllSelected ? "primary" : "foregroundMedium"}
        onPress={() => selectIds(isAllSelected ? [] : scores.map(({ id }) => id))}
      />
      <IconButton icon={X} label="Stop selecting" onPress={endSelection} />
    </>
  );
}
