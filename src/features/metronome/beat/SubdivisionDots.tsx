import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { isBeatVisible } from "./beat-motion";
import type { SharedBeatPosition } from "./useBeatPosition";

interface SubdivisionDotsProps {
  beatIndex: number;
  dotCount: number;
  dotSize: number;
  top: number;
  position: SharedBeatPosition;
}

/** One dot per click of a beat, under its orb. */
export function SubdivisionDots({ beatIndex, dotCount, dotSize, top, position }: SubdivisionDotsProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    const isLit = isBeatVisible(current) && current.beatIndex === beatIndex && !current.isCountIn;
    const dotIndex = isLit ? Math.floor(current.phase * dotCount) : 0;
    return { opacity: isLit ? 1 : 0, transform: [{ translateX: 2 * dotSize * dotIndex }] };
  });

  const size = { width: dotSize, height: dotSize };
  return (
    <View style={[styles.row, { top, gap: dotSize }]}>
      {Array.from({ length: dotCount }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, size]} />
      ))}
      <Animated.View style={[styles.dot, styles.litDot, size, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { position: "absolute", flexDirection: "row" },
  dot: { borderRadius: RADII.full, backgroundColor: colors.outline },
  litDot: { position: "absolute", left: 0, backgroundColor: colors.foregroundHigh },
}));
