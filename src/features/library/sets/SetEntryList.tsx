import { useIsFocused } from "expo-router";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ListMinus from "lucide-react-native/icons/list-minus";
import { type ReactElement, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import type { Score } from "@/core/library/score";
import { useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { openReader } from "../library-navigation";
import { formatSetSummary } from "./set-summary";
import { SetEntryRow } from "./SetEntryRow";
import { ScoreMenu } from "../scores/ScoreMenu";

interface SetEntryListProps {
  setId: string;
  scores: Score[];
}

export function SetEntryList({ setId, scores }: SetEntryListProps): ReactElement {
  const { gutter } = useWindowLayout();
  const { moveScoreInSet, removeScoreFromSet } = useStores().library.getState();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isFocused = useIsFocused();
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const [menuScoreId, setMenuScoreId] = useState<string | null>(null);
  const menuIndex = scores.findIndex(({ id }) => id === menuScoreId);

  async function moveEntry(fromIndex: number, toIndex: number): Promise<void> {
    const [score, targetScore] = [scores[fromIndex], scores[toIndex]];
    if (score === undefined || targetScore === undefined) return;
    if (await moveScoreInSet(setId, score.id, targetScore.id)) {
      AccessibilityInfo.announceForAccessibility(`${score.title}, position ${toIndex + 1} of ${scores.length}`);
    } else {
      setFailedMoveCount((count) => count + 1);
    }
  }

  function removeEntry(): void {
    if (menuScoreId !== null) void removeScoreFromSet(setId, menuScoreId);
    setMenuScoreId(null);
  }

  return (
    <>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}>
        <Text variant="caption" color="foregroundMedium">
          {formatSetSummary(scores)}
        </Text>
        <Sortable.Grid
          // A remount restores the stored order after a failed move, and frees items that iOS leaves stuck
          // when the screen is attached again.
          key={`${isFocused}-${failedMoveCount}`}
          data={scores}
          rowGap={SPACING.xs}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollViewRef}
          renderItem={({ item, index }) => (
            <SetEntryRow
              score={item}
              index={index}
              onPress={() => openReader({ scoreId: item.id, setId })}
              onOpenMenu={() => setMenuScoreId(item.id)}
              onMove={(toIndex) => moveEntry(index, toIndex)}
            />
          )}
          onDragEnd={({ fromIndex, toIndex }) => void moveEntry(fromIndex, toIndex)}
        />
      </Animated.ScrollView>
      <ScoreMenu scoreId={menuScoreId} onClose={() => setMenuScoreId(null)}>
        <Section title={`Number ${menuIndex + 1} of ${scores.length} in this set`}>
          <RowGroup>
            <Row
              icon={ArrowUp}
              title="Move up"
              trailing={null}
              disabled={menuIndex === 0}
              onPress={() => moveEntry(menuIndex, menuIndex - 1)}
            />
            <Row
              icon={ArrowDown}
              title="Move down"
              trailing={null}
              disabled={menuIndex === scores.length - 1}
              onPress={() => moveEntry(menuIndex, menuIndex + 1)}
            />
            <Row icon={ListMinus} title="Remove from set" trailing={null} onPress={removeEntry} />
          </RowGroup>
        </Section>
      </ScoreMenu>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
