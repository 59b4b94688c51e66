import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";

import { PlayButton } from "./PlayButton";
import { CountInCard, MutedBarCycleCard, StopConditionCard, TempoRampCard } from "./PracticeCards";
import { ProgressText } from "./ProgressText";

export function PracticeEditor(): ReactElement {
  return (
    <>
      <View style={styles.cards}>
        <CountInCard />
        <TempoRampCard />
        <MutedBarCycleCard />
        <StopConditionCard />
      </View>
      <View style={styles.footer}>
        <View style={styles.progress}>
          <ProgressText />
        </View>
        <PlayButton style={styles.playButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.xs },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  progress: { flex: 1 },
  playButton: { width: 128, minHeight: 52, borderRadius: RADII.card },
});
