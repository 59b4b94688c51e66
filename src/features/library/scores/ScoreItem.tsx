import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import type { Score } from "@/core/library/score";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { FavouriteButton } from "./FavouriteButton";
import { getMaxCaptionHeight, ScoreCaption } from "./ScoreCaption";
import { ScoreSummary } from "./ScoreSummary";
import { ScoreThumbnail } from "./ScoreThumbnail";

export interface ScoreItemHandlers {
  onPress(scoreId: string): void;
  onLongPress?(scoreId: string): void;
  onOpenMenu?(scoreId: string): void;
}

interface ScoreItemProps extends ScoreItemHandlers {
  score: Score;
  layout: "row" | "card";
  /** `undefined` unless the list is selecting. */
  isSelected: boolean | undefined;
}

export const ScoreItem = memo(function ScoreItem(props: ScoreItemProps): ReactElement {
  const { score, layout, isSelected, onPress, onLongPress, onOpenMenu } = props;
  const styles = useStyles();
  // FlashList overlaps the rows of a grid whose items differ in height.
  const captionSize = { minHeight: getMaxCaptionHeight(useWindowLayout().fontScale) };
  const isRow = layout === "row";
  const isSelecting = isSelected !== undefined;
  return (
    <View style={isRow ? styles.row : styles.card}>
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelected}
        style={isRow ? styles.rowContent : styles.cardContent}
        onPress={() => onPress(score.id)}
        onLongPress={() => onLongPress?.(score.id)}
      >
        {isRow ? (
          <View style={[styles.rowSummary, captionSize]}>
            <ScoreSummary score={score} />
          </View>
        ) : (
          <>
            <ScoreThumbnail scoreId={score.id} width="100%" iconSize={40} />
            <View style={captionSize}>
              <ScoreCaption score={score} />
            </View>
          </>
        )}
        {isSelecting && (
          <View style={[styles.checkbox, isSelected && styles.checkedCheckbox, !isRow && styles.cardCheckbox]}>
            {isSelected && <Icon icon={Check} size={16} color="background" />}
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <View style={isRow ? styles.rowActions : styles.cardActions}>
          <FavouriteButton score={score} />
          <IconButton icon={Ellipsis} label={`More options, ${score.title}`} onPress={() => onOpenMenu?.(score.id)} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  rowContent: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.xs },
  rowSummary: { flex: 1 },
  rowActions: { flexDirection: "row", marginRight: -SPACING.xs },
  card: { flexGrow: 1, margin: SPACING.xs, borderRadius: RADII.card, backgroundColor: colors.backgroundElevated },
  cardContent: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
  cardActions: { flexDirection: "row", justifyContent: "space-between", marginTop: -SPACING.sm },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    borderWidth: 1.5,
    borderColor: colors.foregroundLow,
  },
  checkedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  cardCheckbox: { alignSelf: "flex-end" },
}));
