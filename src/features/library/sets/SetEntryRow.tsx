import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactElement } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Score } from "@/core/library/score";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { ScoreCaption } from "../scores/ScoreCaption";
import { ScoreSummary } from "../scores/ScoreSummary";
import { useIsRowNarrow } from "../scores/useIsRowNarrow";

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

interface SetEntryRowProps {
  score: Score;
  index: number;
  onPress(): void;
  onOpenMenu(): void;
  onMove(toIndex: number): void;
}

export function SetEntryRow({ score, index, onPress, onOpenMenu, onMove }: SetEntryRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsRowNarrow();
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.content}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)}
        onPress={onPress}
      >
        <Text variant="mono" color="foregroundLow" isCentered maxFontSizeMultiplier={1.3} style={styles.position}>
          {index + 1}
        </Text>
        {isNarrow ? <ScoreCaption score={score} /> : <ScoreSummary score={score} />}
      </Touchable>
      <IconButton icon={Ellipsis} label={`More options, ${score.title}`} onPress={onOpenMenu} />
      <Sortable.Handle>
        <View testID="drag-handle" aria-hidden style={styles.handle}>
          <Icon icon={GripVertical} color="foregroundLow" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: SPACING.xs },
  position: { minWidth: SPACING.xl },
  handle: { width: MIN_TOUCH_SIZE, height: 64, alignItems: "center", justifyContent: "center" },
}));
