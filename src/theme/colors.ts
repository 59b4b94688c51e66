export type ColorScheme = "dark" | "light";

const DARK_COLORS = {
  background: "#0f090c",
  backgroundBar: "#151012",
  backgroundElevated: "#20181c",
  backgroundControl: "#2a2125",
  /** The selected segment of a control. */
  backgroundSelected: "#382d32",
  /** Sheets and dialogs. */
  backgroundOverlay: "#191316",
  divider: "#2f262a",
  /** Tracks, ticks and outlines. Not for text. */
  outline: "#54494e",
  foregroundHigh: "#f5f0f2",
  foregroundMedium: "#aaa2a5",
  foregroundLow: "#948c8f",
  /** As small text, only on `background` and `backgroundBar`. A label on it is `background`. */
  primary: "#ef009c",
  success: "#4cc157",
  successBackground: "#0e2510",
  warning: "#ebab00",
  warningBackground: "#291d03",
  /** As text, not on `backgroundControl`. */
  error: "#f94144",
  errorBackground: "#2b0d0d",
  thumb: "#f5f0f2",
  scrim: "#070405b8",
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;

const LIGHT_COLORS: Colors = {
  background: "#faf8f9",
  backgroundBar: "#f1edef",
  backgroundElevated: "#f0ebed",
  backgroundControl: "#e9e3e6",
  backgroundSelected: "#fdfbfc",
  backgroundOverlay: "#fdfbfc",
  divider: "#e1ddde",
  outline: "#bdb4b8",
  foregroundHigh: "#151012",
  foregroundMedium: "#5a5356",
  foregroundLow: "#6b6467",
  primary: "#cc0085",
  success: "#08751f",
  successBackground: "#d7f5d7",
  warning: "#855d00",
  warningBackground: "#fbe9c6",
  error: "#c40820",
  errorBackground: "#ffe4e0",
  thumb: "#fdfbfc",
  scrim: "#15101273",
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };
