import type { ReactElement, ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet, type TextStyle } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/theme-context";
import { TEXT_STYLES, type TextVariant } from "@/theme/typography";

import { InlineAccidental } from "./InlineAccidental";

export const MAX_FONT_SCALE = 2;
/** The bundled font lacks these glyphs. The group keeps them in the result of `split`. */
const ACCIDENTAL_PATTERN = /([♯♭])/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Gives every digit the same width, for a number that changes. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "foregroundHigh",
  isCentered,
  isTabular,
  style,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const textStyle = [
    TEXT_STYLES[variant],
    { color: colors[color] },
    isCentered && styles.centered,
    isTabular && styles.tabular,
    style,
  ];

  function renderAccidentals(text: string): ReactNode[] {
    const { fontSize = TEXT_STYLES[variant].fontSize, color: symbolColor } = StyleSheet.flatten<TextStyle>(textStyle);
    const symbolProps = { fontSize, color: symbolColor, maxFontScale: maxFontSizeMultiplier || Infinity };
    return text
      .split(ACCIDENTAL_PATTERN)
      .map((part, index) =>
        ACCIDENTAL_PATTERN.test(part) ? <InlineAccidental key={index} character={part} {...symbolProps} /> : part,
      );
  }

  return (
    <NativeText {...props} maxFontSizeMultiplier={maxFontSizeMultiplier} style={textStyle}>
      {typeof children === "string" && ACCIDENTAL_PATTERN.test(children) ? renderAccidentals(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
