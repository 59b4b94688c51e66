import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { BALL_DIAMETER_RATIO, type CueStyle, getCueFrame, isBeatVisible, isDownbeatNext } from "./beat-motion";
import type { OrbLayout } from "./orb-layout";
import type { SharedBeatPosition } from "./useBeatPosition";

const RING_WIDTH = 2.5;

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
  if (cueStyle === "sweep") return <SweepLine height={1.2 * orbDiameter} color={color} />;
  return <View style={[styles.circle, styles.ring, { width: orbDiameter + 2 * RING_WIDTH, borderColor: color }]} />;
}

/** A line through the centre of a square, with a glow behind it. */
function SweepLine({ height, color }: { height: number; color: string }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={height} height={height} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={0.5} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={50} height={100} fill={`url(#${gradientId})`} />
      <Rect x={48.5} width={3} height={100} rx={1.5} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  cue: { position: "absolute", alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  circle: { aspectRatio: 1, borderRadius: RADII.full },
  ring: { borderWidth: RING_WIDTH },
});
