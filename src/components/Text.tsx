import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/theme-context";
import { TEXT_STYLES, type TextVariant } from "@/theme/typography";

export const MAX_FONT_SCALE = 2;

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
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
