import type { ReactElement } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";

import { AccidentalSymbol } from "@/components/AccidentalSymbol";
import { Text } from "@/components/Text";
import { formatSpokenNoteName, type NoteName } from "@/core/tuner/note-names";
import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/theme-context";
import { FONTS } from "@/theme/typography";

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
    <AccidentalSymbol accidental={name.accidental} height={accidentalHeight} color={colors[color]} />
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
