import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { BeatOrbs } from "@/features/metronome/BeatOrbs";
import { PlaybackStatus } from "@/features/metronome/PlaybackStatus";
import { useMetronomeStore } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { useWindowLayout } from "@/theme/useWindowLayout";

const MIN_ORB_HEIGHT = 72;

/** The beat and the tempo that a member hears now, as large as the window allows. */
export function FollowerBeat(): ReactElement {
  const { height, widthClass, isLow } = useWindowLayout();
  const bpm = useMetronomeStore((state) => state.activeSettings.bpm);
  const isWaiting = useMetronomeStore((state) => !state.running && !state.isMuted && !state.hasAudioError);
  const scale = widthClass === "narrow" || isLow ? 0.135 : 0.25;
  const size = Math.round(height * scale);

  return (
    <View style={styles.container}>
      <BeatOrbs height={Math.max(size, MIN_ORB_HEIGHT)} />
      <View accessible aria-label={`${bpm} BPM`} style={[styles.tempo, isLow && styles.lowTempo]}>
        <Text isTabular allowFontScaling={false} style={[styles.bpm, { fontSize: size, lineHeight: size * 1.05 }]}>
          {bpm}
        </Text>
        <Text variant="label" color="foregroundLow">
          BPM
        </Text>
      </View>
      {isWaiting ? (
        <View style={styles.statusLine}>
          <Text color="foregroundMedium" isCentered>
            Waiting for the leader to start
          </Text>
        </View>
      ) : (
        <PlaybackStatus />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "space-evenly" },
  tempo: { alignItems: "center" },
  lowTempo: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: SPACING.xs },
  statusLine: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  bpm: { fontFamily: FONTS.semibold, letterSpacing: -2 },
});
