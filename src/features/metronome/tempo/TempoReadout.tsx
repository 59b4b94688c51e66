import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { getPulseBpm, isCompoundMeter, type Meter } from "@/core/metronome/compound-meter";
import { formatTempoForSpeech } from "@/core/metronome/labels";
import { getTempoTerm } from "@/core/metronome/tempo-terms";
import { clamp } from "@/core/shared/clamp";
import { SPACING } from "@/theme/metrics";

import { NoteGlyph } from "../NoteGlyph";

interface TempoReadoutProps {
  bpm: number;
  meter: Meter;
  /** The font size of `bpm`. */
  numberSize: number;
  disabled: boolean;
  onPress(): void;
}

/** The centre of the dial. Its text scales with the dial and not with the system font size, so it always fits. */
export function TempoReadout({ bpm, meter, numberSize, disabled, onPress }: TempoReadoutProps): ReactElement {
  const pulseBpm = getPulseBpm(bpm, meter);
  const captionSize = clamp(Math.round(0.155 * numberSize), 12, 22);
  const captionProps = {
    variant: "bodyMedium",
    color: "foregroundMedium",
    isTabular: true,
    allowFontScaling: false,
    style: { fontSize: captionSize, lineHeight: 1.4 * captionSize },
  } as const;

  return (
    // Not a Touchable, which would dim the tempo that a member has to read.
    <Pressable
      role="button"
      aria-label={formatTempoForSpeech(bpm, meter)}
      accessibilityHint="Opens a keypad for the tempo"
      disabled={disabled}
      style={({ pressed }) => [styles.readout, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text {...captionProps}>{getTempoTerm(pulseBpm)}</Text>
      <Text
        variant="heading"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: numberSize, lineHeight: 1.05 * numberSize, letterSpacing: -0.03 * numberSize }}
      >
        {bpm}
      </Text>
      <View style={styles.units}>
        <NoteGlyph noteValue={meter.beatUnit} height={1.2 * captionSize} />
        <Text {...captionProps}>BPM</Text>
        {isCompoundMeter(meter) && (
          <View style={[styles.units, styles.pulse]}>
            <NoteGlyph noteValue={4} isDotted height={1.2 * captionSize} />
            <Text {...captionProps}>= {pulseBpm}</Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: "center" },
  pressed: { opacity: 0.6 },
  units: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
  pulse: { marginLeft: SPACING.xxs },
});
