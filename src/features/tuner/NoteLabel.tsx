import type { ReactElement } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "@/components/Text";
import { type Accidental, formatSpokenNoteName, type NoteName } from "@/core/tuner/note-names";
import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/theme-context";
import { FONTS } from "@/theme/typography";

/** Geist has neither glyph. Both are strokes in a 12 by 24 box. */
const ACCIDENTAL_PATHS: Record<Accidental, string> = {
  sharp: "M4 3.5V22M8 2V20.5M1.2 9.8L10.8 7.2M1.2 16.8L10.8 14.2",
  flat: "M3 2V21.5C7.5 18.5 10.2 15.8 10.2 13.4C10.2 10.2 5.6 10 3 13.6",
};
const LINE_HEIGHT_RATIO = 1.15;
/** Aligns the baseline of a smaller line of Geist with that of a larger one. */
const DESCENT_RATIO = 0.22;

interface NoteLabelProps {
  name: NoteName;
  /** Its container sets the size, so the label ignores the system's font scale. */
  fontSize: number;
  color?: ColorToken;
  /** Stacks a small accidental over a small, muted octave. */
  isProminent?: boolean;
}

function getTextStyle(fontSize: number): TextStyle {
  return { fontFamily: FONTS.semibold, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

export function NoteLabel({ name, fontSize, color = "foregroundHigh", isProminent }: NoteLabelProps): ReactElement {
  const colors = useColors();
  const octaveSize = isProminent ? Math.max(13, fontSize * 0.36) : fontSize;
  const accidentalHeight = fontSize * (isProminent ? 0.46 : 0.95);
  const accidental = name.accidental && (
    <Svg width={accidentalHeight / 2} height={accidentalHeight} viewBox="0 0 12 24">
      <Path
        d={ACCIDENTAL_PATHS[name.accidental]}
        stroke={colors[color]}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
  return (
    <View accessible role="img" aria-label={formatSpokenNoteName(name)} style={styles.row}>
      <Text color={color} allowFontScaling={false} style={getTextStyle(fontSize)}>
        {name.base}
      </Text>
      <View style={isProminent ? { marginBottom: (fontSize - octaveSize) * DESCENT_RATIO } : styles.inlineSuffix}>
        {isProminent ? (
          <View style={[styles.raisedAccidental, { bottom: octaveSize * LINE_HEIGHT_RATIO }]}>{accidental}</View>
        ) : (
          accidental
        )}
        <Text
          color={isProminent ? "foregroundMedium" : color}
          isTabular
          allowFontScaling={false}
          style={getTextStyle(octaveSize)}
        >
          {name.octave}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end" },
  inlineSuffix: { alignSelf: "center", flexDirection: "row", alignItems: "center" },
  raisedAccidental: { position: "absolute" },
});
