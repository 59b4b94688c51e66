import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import type { Score } from "@/core/library/score";
import { formatCount } from "@/core/shared/format-count";
import { useLibraryStore } from "@/stores/store-hooks";

/** The title, over the composer and page count. */
export function ScoreCaption({ score }: { score: Score }): ReactElement {
  const isFileMissing = useLibraryStore((state) => state.missingFileScoreIds.has(score.id));
  return (
    <View style={styles.caption}>
      <Text testID="score-title" variant="bodyMedium" numberOfLines={2}>
        {score.title}
      </Text>
      <View style={styles.details}>
        {score.composer !== null && (
          <Text variant="caption" color="foregroundMedium" numberOfLines={1} style={styles.composer}>
            {score.composer}
          </Text>
        )}
        <Text
          variant="caption"
          color={isFileMissing ? "warning" : "foregroundMedium"}
          numberOfLines={1}
          style={styles.count}
        >
          {score.composer !== null && "\u00a0· "}
          {isFileMissing ? "File missing" : formatCount(score.pageCount, "page")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexShrink: 1, gap: 2 },
  // A long composer name is cut short before the page count is.
  details: { flexDirection: "row" },
  composer: { flexShrink: 1 },
  count: { flexShrink: 0, maxWidth: "100%" },
});
