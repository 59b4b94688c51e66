import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Circle, Line } from "react-native-svg";

import { useColors } from "@/theme/theme-context";

import { DEGREES_PER_DETENT, DETENTS_PER_TURN } from "./dial-rotation";

const VIEW_BOX = "-100 -100 200 200";
const DETENTS_PER_MAJOR_TICK = 5;
const TRAIL_TICK_COUNT = 12;
const ROTATION_DURATION_MS = 120;

interface TickProps {
  detentIndex: number;
  length: number;
  width: number;
  color: string;
  opacity?: number;
}

function Tick({ detentIndex, length, width, color, opacity }: TickProps): ReactElement {
  return (
    <Line
      y1={-97}
      y2={length - 97}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      transform={`rotate(${detentIndex * DEGREES_PER_DETENT})`}
    />
  );
}

// The two drawings are memoised, so that a drag changes one transform and no SVG element.
const DialScale = memo(function DialScale(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={82} fill={colors.backgroundBar} stroke={colors.divider} strokeWidth={0.6} />
      {Array.from({ length: DETENTS_PER_TURN }, (_, detentIndex) =>
        detentIndex % DETENTS_PER_MAJOR_TICK === 0 ? (
          <Tick key={detentIndex} detentIndex={detentIndex} length={10} width={1.5} color={colors.foregroundMedium} />
        ) : (
          <Tick key={detentIndex} detentIndex={detentIndex} length={6} width={1.3} color={colors.outline} />
        ),
      )}
    </Svg>
  );
});

const DialPointer = memo(function DialPointer({ color }: { color: string }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {Array.from({ length: TRAIL_TICK_COUNT }, (_, index) => (
        <Tick
          key={index}
          detentIndex={-1 - index}
          length={6}
          width={1.6}
          color={color}
          opacity={1 - index / TRAIL_TICK_COUNT}
        />
      ))}
      <Tick detentIndex={0} length={12} width={4} color={color} />
    </Svg>
  );
});

/** An endless scale with one tick per BPM. */
export function DialFace({ bpm, isLocked }: { bpm: number; isLocked: boolean }): ReactElement {
  const colors = useColors();
  const pointerStyle = useAnimatedStyle(() => {
    const config = { duration: ROTATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
    return { transform: [{ rotate: withTiming(`${bpm * DEGREES_PER_DETENT}deg`, config) }] };
  });
  return (
    <>
      <DialScale />
      <Animated.View style={[StyleSheet.absoluteFill, pointerStyle]}>
        <DialPointer color={isLocked ? colors.foregroundLow : colors.primary} />
      </Animated.View>
    </>
  );
}
