import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { RADII } from "@/theme/metrics";

import { useNeedle } from "../useNeedle";
import { ARC_RADIUS, MAX_ANGLE_DEGREES, PIVOT } from "./gauge-geometry";

const NEEDLE_WIDTH = 6;
const NEEDLE_LENGTH = 70;
const TIP_RADIUS = ARC_RADIUS + 6;

export function GaugeNeedle({ scale }: { scale: number }): ReactElement {
  const { position, opacity, color, meterProps } = useNeedle();
  const motionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${position.get() * MAX_ANGLE_DEGREES}deg` }],
  }));
  // A view rotates about its centre, so the arm extends equally far on both sides of the pivot.
  const armFrame = {
    left: (PIVOT.x - NEEDLE_WIDTH / 2) * scale,
    top: (PIVOT.y - TIP_RADIUS) * scale,
    width: NEEDLE_WIDTH * scale,
    height: 2 * TIP_RADIUS * scale,
  };
  return (
    <View {...meterProps} style={styles.meter}>
      <Animated.View testID="needle-arm" style={[styles.arm, armFrame, motionStyle]}>
        <View testID="needle" style={[styles.needle, { height: NEEDLE_LENGTH * scale, backgroundColor: color }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { position: "absolute", inset: 0, overflow: "hidden" },
  arm: { position: "absolute" },
  needle: { borderRadius: RADII.full },
});
