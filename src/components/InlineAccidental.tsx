import type { ReactElement } from "react";
import { type ColorValue, Text as NativeText, StyleSheet, useWindowDimensions, View } from "react-native";

import { AccidentalSymbol } from "./AccidentalSymbol";

/** Below the font's ascent, so that the line keeps its height. */
const HEIGHT_RATIO = 0.88;

interface InlineAccidentalProps {
  /** "♯" or "♭". */
  character: string;
  fontSize: number;
  maxFontScale: number;
  color?: ColorValue;
}

/** Draws an accidental inside a `Text`. The character stays in the text, invisibly, for screen readers. */
export function InlineAccidental({ character, fontSize, maxFontScale, color }: InlineAccidentalProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const height = HEIGHT_RATIO * fontSize * Math.min(fontScale, maxFontScale);
  return (
    <>
      <NativeText style={styles.invisible}>{character}</NativeText>
      <View aria-hidden style={{ width: height / 2, height }}>
        <AccidentalSymbol accidental={character === "♯" ? "sharp" : "flat"} height={height} color={color} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // On the baseline, a tiny character with the full line height would make the line taller.
  invisible: { fontSize: 1, color: "transparent", verticalAlign: "top" },
});
