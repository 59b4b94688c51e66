import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_FONT_SCALE, Text } from "@/components/Text";
import type { Score } from "@/core/library/score";
import { formatCount } from "@/core/shared/format-count";
import { useLibraryStore } from "@/stores/store-hooks";
import { TEXT_STYLES } from "@/theme/typography";

import { useIsRowNarrow } from "./useIsRowNarrow";

const LINE_GAP = 2;

/** The height of a caption whose title takes both of its lines. */
export function getMaxCaptionHeight(fontScale: number): number {
  const textHeight = 2 * TEXT_STYLES.bodyMedium.lineHeight + TEXT_STYLES.caption.lineHeight;
  return Math.ceil(textHeight * Math.min(fontScale, MAX_FONT_SCALE)) + LINE_GAP;
}

/** The title, over the composer and page count. */
export function ScoreCaption({ score }: { score: Score }): ReactElement {
  const isFileMissing = useLibraryStore((state) => state.missingFileScoreIds.has(score.id));
  const isInline = !useIsRowNarrow();
  return (
    <View style={styles.caption}>
      <Text testID="score-title" variant="bodyMedium" numberOfLines={2}>
        {score.title}
      </Text>
      <View style={isInline && styles.inlineDetails}>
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
          {score.composer !== null && isInline && "\u00a0· "}
          {isFileMissing ? "File missing" : formatCount(score.pageCount, "page")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexShrink: 1, gap: LINE_GAP },
  // A long composer name is cut short before the page count is.
  inlineDetails: { flexDirection: "row" },
  composer: { flexShrink: 1 },
  count: { flexShrink: 0, maxWidth: "100%" },
});
