import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { COUNTED_COLLECTIONS, type CountedCollection, type RecordCounts } from "@/core/backup/backup-summary";
import { formatCount } from "@/core/shared/format-count";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

const NOUNS: Record<CountedCollection, string> = { scores: "score", sets: "set", presets: "preset", tunings: "tuning" };
const CELL_WIDTH = 60;

export function RecordCountGrid({ counts, isAddition }: { counts: RecordCounts; isAddition?: boolean }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowLayout();
  return (
    <View style={styles.grid}>
      {COUNTED_COLLECTIONS.map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={formatCount(counts[name], NOUNS[name]) + (isAddition ? " added" : "")}
          style={[styles.cell, { flexBasis: CELL_WIDTH * fontScale }]}
        >
          <Text variant="title" color={counts[name] > 0 ? "foregroundHigh" : "foregroundLow"} isTabular>
            {isAddition && counts[name] > 0 ? `+${counts[name]}` : counts[name]}
          </Text>
          <Text variant="caption" color="foregroundMedium">
            {counts[name] === 1 ? NOUNS[name] : `${NOUNS[name]}s`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  cell: { flexGrow: 1, alignItems: "center", paddingVertical: SPACING.xs },
}));
