import { useWindowDimensions } from "react-native";

import { SPACING } from "./metrics";

const REGULAR_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1024;
const LOW_MAX_HEIGHT = 500;

export type WidthClass = "narrow" | "regular" | "wide";

export interface WindowLayout {
  width: number;
  height: number;
  fontScale: number;
  widthClass: WidthClass;
  /** A phone in landscape. */
  isLow: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

function getWidthClass(width: number): WidthClass {
  if (width >= WIDE_MIN_WIDTH) return "wide";
  return width >= REGULAR_MIN_WIDTH ? "regular" : "narrow";
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const widthClass = getWidthClass(width);
  const isLow = height < LOW_MAX_HEIGHT && width > height;
  const gutter = widthClass === "narrow" || isLow ? SPACING.md : SPACING.xl;
  return { width, height, fontScale, widthClass, isLow, gutter };
}
