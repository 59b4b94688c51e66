import { useIsFocused } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import VolumeX from "lucide-react-native/icons/volume-x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StatusPill } from "@/components/StatusPill";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatPracticePlan } from "@/core/metronome/labels";
import { useMetronomeStore, useStores } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { ProgressText } from "./beat/ProgressText";
import { PendingChangePill } from "./PendingChangePill";

/** Holds one line of text or a pill. */
const COMPACT_HEIGHT = 32;

/** The most urgent fact about playback, in a line that keeps its height when playback starts. Render it inside a screen. */
export function PlaybackStatus({ isCompact }: { isCompact?: boolean }): ReactElement {
  return (
    <View style={[styles.line, isCompact && styles.compactLine]}>
      <StatusContent />
    </View>
  );
}

function StatusContent(): ReactElement {
  const { retryAudio, setMuted } = useStores().metronome.getState();
  const hasAudioError = useMetronomeStore((state) => state.hasAudioError);
  const hasPendingChange = useMetronomeStore((state) => state.pendingChange !== null);
  const isMuted = useMetronomeStore((state) => state.isMuted);
  const running = useMetronomeStore((state) => state.running);
  const planText = useMetronomeStore((state) => formatPracticePlan(state.settings));
  const isFocused = useIsFocused();

  if (hasAudioError) {
    return (
      <Touchable style={styles.line} onPress={retryAudio}>
        <StatusPill status="error" icon={TriangleAlert} label="No sound. Tap to try again" />
      </Touchable>
    );
  }
  if (hasPendingChange) return <PendingChangePill />;
  if (isMuted) {
    return (
      <Touchable style={styles.line} onPress={() => setMuted(false)}>
        <StatusPill status="warning" icon={VolumeX} label="Muted here. Tap to unmute" />
      </Touchable>
    );
  }
  if (running) return <ProgressText isVisible={isFocused} />;
  return (
    <Text variant="caption" color="foregroundMedium" isCentered isTabular numberOfLines={2} maxFontSizeMultiplier={1.2}>
      {planText}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TOUCH_SIZE, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  compactLine: { minHeight: COMPACT_HEIGHT },
});
