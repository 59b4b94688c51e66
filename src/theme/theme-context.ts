import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { COLORS, type Colors, type ColorScheme } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}

/** Builds a style sheet once per colour scheme, and returns the hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(getStyles(COLORS.dark)),
    light: StyleSheet.create(getStyles(COLORS.light)),
  };
  return function useThemedStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}
