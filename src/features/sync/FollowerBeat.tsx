import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { BeatOrbs } from "@/features/metronome/BeatOrbs";
import { PlaybackStatus } from "@/features/metronome/PlaybackStatus";
import { useMetronomeStore } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { useWindowLayout, type WindowLayout } from "@/theme/useWindowLayout";

import { useIsSmallPhone } from "./layout-hooks";

const LOW_ORB_HEIGHT = 72;

/** The height of the orbs, and of the tempo, as a fraction of the window's. */
function getHeightRatio({ widthClass, isLow }: WindowLayout, isSmallPhone: boolean): number {
  if (isSmallPhone) return 0.11;
  return widthClass === "narrow" || isLow ? 0.135 : 0.25;
}

/** The beat and the tempo that a member hears now, as large as the window allows. */
export function FollowerBeat(): ReactElement {
  const layout = useWindowLayout();
  const isSmallPhone = useIsSmallPhone();
  const bpm = useMetronomeStore((state) => state.activeSettings.bpm);
  const isWaiting = useMetronomeStore((state) => !state.running && !state.isMuted && !state.hasAudioError);
  const size = Math.round(layout.height * getHeightRatio(layout, isSmallPhone));

  return (
    <View style={styles.container}>
      <BeatOrbs height={layout.isLow ? LOW_ORB_HEIGHT : size} />
      <View
        accessible
        aria-label={`${bpm} BPM`}
        style={[styles.tempo, (layout.isLow || isSmallPhone) && styles.inlineTempo]}
      >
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
  inlineTempo: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: SPACING.xs },
  statusLine: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  bpm: { fontFamily: FONTS.semibold, letterSpacing: -2 },
});
