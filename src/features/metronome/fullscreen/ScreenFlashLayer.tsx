import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { useColors } from "@/theme/theme-context";

import { getFlashBrightness, getLatestFlash, type ScreenFlash } from "./screen-flash";
import type { SharedBeatPosition } from "../beat/useBeatPosition";

const DOWNBEAT_OPACITY = 0.85;
const BEAT_OPACITY = 0.3;

/** Flashes its parent on the beat: strongly in the accent colour on the downbeat, faintly on the others. */
export function ScreenFlashLayer({ position }: { position: SharedBeatPosition }): ReactElement {
  const colors = useColors();
  const flash = useSharedValue<ScreenFlash | null>(null);
  const brightness = useSharedValue(0);

  useAnimatedReaction(
    () => position.get(),
    (current) => {
      const timeMs = Date.now();
      const latestFlash = getLatestFlash(flash.get(), current, timeMs);
      flash.set(latestFlash);
      brightness.set(latestFlash === null || current === null ? 0 : getFlashBrightness(latestFlash, timeMs));
    },
  );
  const downbeatStyle = useAnimatedStyle(() => ({
    opacity: flash.get()?.isDownbeat ? DOWNBEAT_OPACITY * brightness.get() : 0,
  }));
  const beatStyle = useAnimatedStyle(() => ({
    opacity: flash.get()?.isDownbeat ? 0 : BEAT_OPACITY * brightness.get(),
  }));

  return (
    <>
      <Animated.View
        testID="downbeat-flash"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.primary }, downbeatStyle]}
      />
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.foregroundHigh }, beatStyle]} />
    </>
  );
}
