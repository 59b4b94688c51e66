import { EIGHTHS_PER_DOTTED_QUARTER } from "./compound-meter";
import { clampBpm } from "./tempo";

export type TempoUnit = "beat" | "dotted-quarter";

/** Returns the clamped `bpm` for typed text, or `null` if it is not a number. A decimal comma is accepted. */
export function parseTempo(text: string, unit: TempoUnit): number | null {
  const numberText = text.trim().replace(",", ".");
  if (!/^\d+\.?\d*$/.test(numberText)) return null;
  return clampBpm(Number(numberText) * (unit === "beat" ? 1 : EIGHTHS_PER_DOTTED_QUARTER));
}
