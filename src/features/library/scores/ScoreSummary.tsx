import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Score } from "@/core/library/score";
import { SPACING } from "@/theme/metrics";

import { ScoreCaption } from "./ScoreCaption";
import { ScoreThumbnail } from "./ScoreThumbnail";

export function ScoreSummary({ score }: { score: Score }): ReactElement {
  return (
    <View style={styles.summary}>
      <ScoreThumbnail scoreId={score.id} width={48} />
      <ScoreCaption score={score} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
