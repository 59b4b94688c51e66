import type { StrokeColour, StrokeTool } from "@/core/reader/annotations";

/** Paper is white in both appearances, so ink is not part of the theme. */
export const INKS: Record<StrokeColour, { name: string; color: string }> = {
  red: { name: "Red", color: "#e0192f" },
  blue: { name: "Blue", color: "#1668e3" },
  green: { name: "Green", color: "#0c9a3e" },
  black: { name: "Black", color: "#151012" },
  yellow: { name: "Yellow", color: "#ffd000" },
};

export const INK_OPACITIES: Record<StrokeTool, number> = { pen: 1, highlighter: 0.32 };
