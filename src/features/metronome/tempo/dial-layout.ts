import { clamp } from "@/core/shared/clamp";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import type { Size } from "../useMeasuredSize";

const MAX_DIAL_SIZE = 460;
/** From this size the dial has larger buttons, further away. */
const LARGE_DIAL_SIZE = 340;
const LARGE_BUTTON_SIZE = 64;
/** The font size at which the tempo reads from two metres. */
const LEGIBLE_NUMBER_SIZE = 88;
/** Fractions of the dial's size. At `maximum`, three digits fill its centre. */
const NUMBER_RATIOS = { minimum: 0.35, maximum: 0.4 };
const LEGIBLE_DIAL_SIZE = LEGIBLE_NUMBER_SIZE / NUMBER_RATIOS.maximum;

interface DialLayout {
  dialSize: number;
  buttonSize: number;
  /** From each button to the dial's square. Negative where the buttons sit in its empty bottom corners. */
  buttonGap: number;
  /** The font size of the tempo. */
  numberSize: number;
}

/** Fits the dial and its minus and plus buttons into `area`. */
export function getDialLayout(area: Size): DialLayout {
  const isLarge = Math.min(area.width / 1.5, area.height) >= LARGE_DIAL_SIZE;
  const buttonSize = isLarge ? LARGE_BUTTON_SIZE : MIN_TOUCH_SIZE;
  const preferredGap = isLarge ? SPACING.lg : SPACING.xxs;
  const widthBetweenButtons = area.width - 2 * (buttonSize + preferredGap);
  const widthBetweenCorners = Math.min(LEGIBLE_DIAL_SIZE, area.width - 1.5 * buttonSize);
  const dialSize = Math.floor(Math.min(Math.max(widthBetweenButtons, widthBetweenCorners), area.height, MAX_DIAL_SIZE));
  return {
    dialSize,
    buttonSize,
    buttonGap: Math.min(preferredGap, (area.width - dialSize) / 2 - buttonSize),
    numberSize: Math.round(
      clamp(LEGIBLE_NUMBER_SIZE, NUMBER_RATIOS.minimum * dialSize, NUMBER_RATIOS.maximum * dialSize),
    ),
  };
}
