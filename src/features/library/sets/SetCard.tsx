import ChevronRight from "lucide-react-native/icons/chevron-right";
import ListMusic from "lucide-react-native/icons/list-music";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getSetScores, type PerformanceSet } from "@/core/library/performance-set";
import { useLibraryStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { formatSetSummary } from "./set-summary";
import { ScoreThumbnail } from "../scores/ScoreThumbnail";

const STACKED_PAGE_COUNT = 3;
const PAGE_WIDTH = 48;
const PAGE_OFFSET = 10;

interface SetCardProps {
  performanceSet: PerformanceSet;
  onPress(): void;
}

export function SetCard({ performanceSet, onPress }: SetCardProps): ReactElement {
  const styles = useStyles();
  const scores = getSetScores(
    performanceSet,
    useLibraryStore((state) => state.scores),
  );
  return (
    <Touchable style={styles.card} onPress={onPress}>
      <View style={[styles.stack, scores.length === 0 && styles.emptyStack]}>
        {scores.length === 0 && <Icon icon={ListMusic} size={24} color="foregroundLow" />}
        {scores.slice(0, STACKED_PAGE_COUNT).map(({ id }, index) => (
          <View
            key={id}
            style={[
              styles.page,
              { left: index * PAGE_OFFSET, zIndex: STACKED_PAGE_COUNT - index, transform: [{ scale: 1 - index / 10 }] },
            ]}
          >
            <ScoreThumbnail scoreId={id} width={PAGE_WIDTH} />
          </View>
        ))}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {performanceSet.name}
        </Text>
        <Text variant="caption" color="foregroundMedium">
          {formatSetSummary(scores)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="foregroundLow" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    margin: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  stack: { width: 64, height: 64, alignItems: "center", justifyContent: "center" },
  emptyStack: { borderRadius: RADII.small, backgroundColor: colors.backgroundControl },
  page: { position: "absolute", top: 0 },
  texts: { flex: 1, gap: 2 },
}));
