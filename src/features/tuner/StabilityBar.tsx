import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/Text";
import type { TunerDisplay } from "@/core/tuner/tuner-display";
import { useTunerStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles, useColors } from "@/theme/theme-context";

import { useDampedValue } from "./useAnimatedReading";

function getStabilityPercent({ measurement }: TunerDisplay): number {
  return Math.round(100 * (measurement?.stability ?? 0));
}

export function StabilityBar(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = useTunerStore(({ display }) => getStabilityPercent(display));
  const dampedPercent = useDampedValue(getStabilityPercent);
  // The cover slides off a fixed gradient, so that each colour keeps its meaning.
  const coverStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${dampedPercent.get()}%` }] }));
  return (
    <View
      accessible
      role="meter"
      aria-label="Stability"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <Text variant="label" color="foregroundLow" maxFontSizeMultiplier={1.5}>
        Stability
      </Text>
      <View style={styles.track}>
        <LinearGradient
          colors={[colors.warning, colors.success]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.cover, coverStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  track: { flex: 1, height: 6, borderRadius: RADII.full, overflow: "hidden" },
  cover: { position: "absolute", inset: 0, backgroundColor: colors.divider },
}));
