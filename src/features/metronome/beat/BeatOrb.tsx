import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";

import { Text } from "@/components/Text";
import type { Accent } from "@/core/metronome/metronome-settings";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { FONTS } from "@/theme/typography";

import { getBarPhase, isBeatVisible } from "./beat-motion";
import { BeatLight } from "./BeatLight";
import type { Orb, OrbLayout } from "./orb-layout";
import { SubdivisionDots } from "./SubdivisionDots";
import type { SharedBeatPosition } from "./useBeatPosition";

const ACCENT_NAMES: Record<Accent, string> = { accent: "accented", normal: "normal", mute: "muted" };

interface BeatOrbProps {
  beatIndex: number;
  orb: Orb;
  layout: OrbLayout;
  clicksPerBeat: number;
  position: SharedBeatPosition;
  disabled: boolean;
  onPress(): void;
}

export function BeatOrb({
  beatIndex,
  orb,
  layout,
  clicksPerBeat,
  position,
  disabled,
  onPress,
}: BeatOrbProps): ReactElement {
  const styles = useStyles();
  const { x, y, diameter, accent } = orb;
  const { cell, maxDiameter } = layout;
  const beatNumber = beatIndex + 1;
  const isDownbeat = beatIndex === 0;
  const fontSize = Math.max(12, Math.round(0.36 * diameter));
  const numberStyle = { fontFamily: FONTS.monoSemibold, fontSize, lineHeight: 1.3 * fontSize };
  const outlineStyle = {
    accent: isDownbeat ? styles.downbeatOutline : styles.accentOutline,
    normal: null,
    mute: styles.muteOutline,
  }[accent];

  return (
    // Not a Touchable, which would dim the orbs that a member has to read.
    <Pressable
      role="button"
      aria-label={`Beat ${beatNumber}, ${ACCENT_NAMES[accent]}`}
      accessibilityHint="Switches between accented, normal and muted"
      disabled={disabled}
      style={({ pressed }) => [
        styles.cell,
        cell,
        { left: x - cell.width / 2, top: y - cell.height / 2 },
        pressed && styles.pressedCell,
      ]}
      onPress={onPress}
    >
      <View style={[styles.orb, { width: diameter, height: diameter }, accent !== "mute" && styles.filledOrb]}>
        {isDownbeat && <BarProgressDisc position={position} />}
        <View style={[styles.fill, outlineStyle]} />
        <Text
          allowFontScaling={false}
          color={accent === "accent" ? "foregroundHigh" : "foregroundLow"}
          style={numberStyle}
        >
          {beatNumber}
        </Text>
        <BeatLight testID={`orb-light-${beatNumber}`} beatIndex={beatIndex} accent={accent} position={position}>
          <Text allowFontScaling={false} color="background" style={numberStyle}>
            {beatNumber}
          </Text>
        </BeatLight>
      </View>
      {clicksPerBeat > 1 && accent !== "mute" && (
        <SubdivisionDots
          beatIndex={beatIndex}
          dotCount={clicksPerBeat}
          dotSize={Math.max(3, Math.round(maxDiameter / 14))}
          top={cell.height / 2 + 0.66 * maxDiameter}
          position={position}
        />
      )}
    </Pressable>
  );
}

/** Grows through the bar, and fills the first orb at the moment of the downbeat. */
function BarProgressDisc({ position }: { position: SharedBeatPosition }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    const barPhase = isBeatVisible(current) ? getBarPhase(current) : 0;
    return { opacity: 0.4 * barPhase, transform: [{ scale: isMotionReduced ? 1 : barPhase }] };
  });
  return <Animated.View style={[styles.fill, styles.barProgress, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  cell: { position: "absolute", alignItems: "center", justifyContent: "center" },
  pressedCell: { opacity: 0.6 },
  orb: { alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
  filledOrb: { backgroundColor: colors.backgroundControl },
  fill: { position: "absolute", inset: 0, borderRadius: RADII.full },
  barProgress: { backgroundColor: colors.primary },
  downbeatOutline: { borderWidth: 2.5, borderColor: colors.primary },
  accentOutline: { borderWidth: 2, borderColor: colors.foregroundMedium },
  muteOutline: { borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.outline },
}));
