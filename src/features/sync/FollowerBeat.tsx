import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { BeatOrbs } from "@/features/metronome/BeatOrbs";
import { PlaybackStatus } from "@/features/metronome/PlaybackStatus";
import { useMetronomeStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { useWindowLayout } from "@/theme/useWindowLayout";

const MIN_ORB_HEIGHT = 72;

/** The beat and the tempo that a member hears now, as large as the window allows. */
export function FollowerBeat(): ReactElement {
  const { height, widthClass, isLow } = useWindowLayout();
  const bpm = useMetronomeStore((state) => state.activeSettings.bpm);
  const running = useMetronomeStore((state) => state.running);
  const unitText = running ? "BPM" : "BPM · Waiting for the leader";
  const scale = widthClass === "narrow" || isLow ? 0.135 : 0.25;
  const size = Math.round(height * scale);

  return (
    <View style={styles.container}>
      <BeatOrbs height={Math.max(size, MIN_ORB_HEIGHT)} />
      <View accessible aria-label={`${bpm} ${unitText}`} style={[styles.tempo, isLow && styles.lowTempo]}>
        <Text isTabular allowFontScaling={false} style={[styles.bpm, { fontSize: size, lineHeight: size * 1.05 }]}>
          {bpm}
        </Text>
        <Text variant="label" color="foregroundLow" style={styles.unit}>
          {unitText}
        </Text>
      </View>
      <PlaybackStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "space-evenly" },
  tempo: { alignItems: "center" },
  lowTempo: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: SPACING.xs },
  unit: { flexShrink: 1 },
  bpm: { fontFamily: FONTS.semibold, letterSpacing: -2 },
});
