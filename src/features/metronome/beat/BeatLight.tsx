import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Accent } from "@/core/metronome/metronome-settings";
import type { ColorToken } from "@/theme/colors";
import { RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { getBeatBrightness } from "./beat-motion";
import type { SharedBeatPosition } from "./useBeatPosition";

interface BeatLightProps {
  beatIndex: number;
  accent: Accent;
  position: SharedBeatPosition;
  testID?: string;
  children?: ReactNode;
}

function getLightColor(beatIndex: number, accent: Accent): ColorToken {
  if (accent === "mute") return "foregroundLow";
  return beatIndex === 0 && accent === "accent" ? "primary" : "foregroundHigh";
}

/** Fills its rounded parent while beat `beatIndex` is heard. */
export function BeatLight({ beatIndex, accent, position, testID, children }: BeatLightProps): ReactElement {
  const backgroundColor = useColors()[getLightColor(beatIndex, accent)];
  const animatedStyle = useAnimatedStyle(() => ({ opacity: getBeatBrightness(position.get(), beatIndex) }));
  return (
    <Animated.View aria-hidden testID={testID} style={[styles.light, { backgroundColor }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  light: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
});
