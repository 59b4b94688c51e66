import type { TextStyle } from "react-native";

/** Each weight is its own family, so a style sets `fontFamily` and never `fontWeight`. */
export const FONTS = {
  regular: "Geist_400Regular",
  medium: "Geist_500Medium",
  semibold: "Geist_600SemiBold",
  mono: "GeistMono_400Regular",
  monoSemibold: "GeistMono_600SemiBold",
} as const;

export const TEXT_STYLES = {
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: "uppercase" },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  title: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  heading: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
