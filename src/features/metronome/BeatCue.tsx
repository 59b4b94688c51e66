import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { BALL_DIAMETER_RATIO, type CueStyle, getCueFrame, isBeatVisible, isDownbeatNext } from "./beat-motion";
import type { OrbLayout } from "./orb-layout";
import type { SharedBeatPosition } from "./useBeatPosition";

interface BeatCueProps {
  cueStyle: CueStyle;
  layout: OrbLayout;
  position: SharedBeatPosition;
  /** The downbeat and the other beats each have a cue in their colour, so that no colour is animated. */
  isForDownbeat: boolean;
}

/** The ring, ball or line that moves towards the next orb. */
export function BeatCue({ cueStyle, layout, position, isForDownbeat }: BeatCueProps): ReactElement {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    const isShown = isBeatVisible(current) && isDownbeatNext(current) === isForDownbeat;
    const frame = isShown ? getCueFrame(cueStyle, layout, current) : null;
    const { x, y, scale, opacity } = frame ?? { x: 0, y: 0, scale: 1, opacity: 0 };
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const size = 2 * layout.maxDiameter;
  return (
    <Animated.View
      testID={isForDownbeat ? "downbeat-cue" : "beat-cue"}
      style={[styles.cue, { left: -size / 2, top: -size / 2, width: size, height: size }, animatedStyle]}
    >
      <CueShape
        cueStyle={cueStyle}
        orbDiameter={layout.maxDiameter}
        color={isForDownbeat ? colors.primary : colors.foregroundHigh}
      />
    </Animated.View>
  );
}

interface CueShapeProps {
  cueStyle: CueStyle;
  orbDiameter: number;
  color: string;
}

function CueShape({ cueStyle, orbDiameter, color }: CueShapeProps): ReactElement {
  if (cueStyle === "bounce") {
    return <View style={[styles.circle, { width: orbDiameter * BALL_DIAMETER_RATIO, backgroundColor: color }]} />;
  }
  if (cueStyle === "sweep") {
    return (
      <View style={[styles.line, { height: 1.2 * orbDiameter, backgroundColor: color }]}>
        <LinearGradient
          colors={[`${color}00`, `${color}38`]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.trail, { width: 0.5 * orbDiameter }]}
        />
      </View>
    );
  }
  return <View style={[styles.circle, styles.ring, { width: orbDiameter, borderColor: color }]} />;
}

const styles = StyleSheet.create({
  cue: { position: "absolute", alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  circle: { aspectRatio: 1, borderRadius: RADII.full },
  ring: { borderWidth: 2.5 },
  line: { width: 3, borderRadius: RADII.full },
  trail: { position: "absolute", top: 1, bottom: 1, right: "100%" },
});
