import { router, useLocalSearchParams } from "expo-router";
import ListMusic from "lucide-react-native/icons/list-music";
import ListX from "lucide-react-native/icons/list-x";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { StackScreen } from "@/components/StackScreen";
import { getSetScores, type PerformanceSet } from "@/core/library/performance-set";
import { useLibraryStore } from "@/stores/store-hooks";
import { MAX_WIDTHS } from "@/theme/metrics";

import { ActionBar } from "../ActionBar";
import { openReader } from "../library-navigation";
import { LibraryLoader } from "../LibraryLoader";
import { SetEntryList } from "./SetEntryList";
import { SetMenu } from "./SetMenu";

export function SetScreen(): ReactElement {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  const performanceSet = useLibraryStore((state) => state.sets.get(setId));
  return (
    <StackScreen
      title={performanceSet?.name ?? "Set"}
      maxWidth={MAX_WIDTHS.text}
      actions={performanceSet && <SetMenu performanceSet={performanceSet} />}
    >
      <LibraryLoader>
        {performanceSet ? (
          <SetContent performanceSet={performanceSet} />
        ) : (
          <EmptyState
            icon={ListX}
            title="This set no longer exists"
            description="Its scores are still in your library."
          >
            <Button label="Open the library" onPress={() => router.dismissTo("/library")} />
          </EmptyState>
        )}
      </LibraryLoader>
    </StackScreen>
  );
}

function SetContent({ performanceSet }: { performanceSet: PerformanceSet }): ReactElement {
  const setId = performanceSet.id;
  const scores = getSetScores(
    performanceSet,
    useLibraryStore((state) => state.scores),
  );
  const [firstScore] = scores;
  const addScoresProps = {
    label: "Add scores",
    icon: Plus,
    onPress: () => router.navigate({ pathname: "/sets/add-scores", params: { setId } }),
  };

  if (firstScore === undefined) {
    return (
      <EmptyState
        icon={ListMusic}
        title="This set is empty"
        description="Add scores, then drag them into playing order."
      >
        <Button {...addScoresProps} variant="primary" />
      </EmptyState>
    );
  }
  return (
    <>
      <SetEntryList setId={setId} scores={scores} />
      <ActionBar>
        <Button {...addScoresProps} />
        <Button
          label="Play set"
          variant="primary"
          icon={Play}
          onPress={() => openReader({ scoreId: firstScore.id, setId })}
        />
      </ActionBar>
    </>
  );
}
