import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { isInTune } from "@/core/tuner/measurement";
import { useTunerStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { DetectedNote } from "./DetectedNote";
import { formatCents, getGuidanceText, getStatusColor } from "./tuner-text";
import { useMicrophoneProblem } from "./useMicrophoneProblem";
import { useNeedle } from "./useNeedle";

const PANEL_HEIGHT = 48;
const PANEL_MAX_WIDTH = 480;
const NOTE_FONT_SIZE = 30;
/** One tick per 5 cents, and a long one per 25. */
const TICK_INDEXES = Array.from({ length: 21 }, (_, index) => index);
const MAJOR_TICK_INTERVAL = 5;

/** The tuner in one row. It listens while it is mounted. */
export function TunerPanel(): ReactElement {
  const styles = useStyles();
  const problem = useMicrophoneProblem();
  const openTuner = useTunerStore((state) => state.openTuner);
  useEffect(() => openTuner(), [openTuner]);

  if (problem === null) return <PanelReading />;
  return (
    <View style={styles.panel}>
      <Icon icon={problem.icon} />
      <Text variant="captionStrong" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.flexible}>
        {problem.title}
      </Text>
      <Chip label={problem.actionLabel} onPress={problem.onAction} />
    </View>
  );
}

function PanelReading(): ReactElement {
  const styles = useStyles();
  const measurement = useTunerStore(({ display }) => display.measurement);
  const guidanceTitle = useTunerStore((state) => getGuidanceText(state).title);
  return (
    <View style={styles.panel}>
      {measurement ? (
        <View style={styles.note}>
          <DetectedNote midi={measurement.midi} fontSize={NOTE_FONT_SIZE} />
        </View>
      ) : (
        <Text
          variant="caption"
          color="foregroundMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={styles.note}
        >
          {guidanceTitle}
        </Text>
      )}
      <PanelScale />
      <Text
        variant="mono"
        color={measurement ? getStatusColor(isInTune(measurement.cents)) : "foregroundLow"}
        maxFontSizeMultiplier={1.3}
        style={styles.cents}
      >
        {measurement ? formatCents(measurement.cents) : "–"}
      </Text>
    </View>
  );
}

function PanelScale(): ReactElement {
  const styles = useStyles();
  const { position, opacity, color, meterProps } = useNeedle();
  // The carrier is as wide as the scale, so half its width moves the needle to either end.
  const motionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: `${position.get() * 50}%` }],
  }));
  return (
    <View {...meterProps} style={styles.scale}>
      {TICK_INDEXES.map((index) => (
        <View key={index} style={[styles.tick, index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick]} />
      ))}
      <Animated.View style={[styles.carrier, motionStyle]}>
        <View testID="needle" style={[styles.needle, { backgroundColor: color }]} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    width: "100%",
    maxWidth: PANEL_MAX_WIDTH,
    height: PANEL_HEIGHT,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  flexible: { flex: 1 },
  note: { width: 76 },
  cents: { width: 44, textAlign: "right" },
  scale: { flex: 1, height: 30, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  tick: { width: 2, height: 8, borderRadius: RADII.full, backgroundColor: colors.outline },
  majorTick: { height: 16, backgroundColor: colors.foregroundLow },
  carrier: { position: "absolute", inset: 0, alignItems: "center", pointerEvents: "none" },
  needle: { flex: 1, width: 4, borderRadius: RADII.full },
}));
