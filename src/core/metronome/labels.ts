import type { BeatPosition } from "./beat-position";
import type { Meter } from "./compound-meter";
import type { BeatUnit, MetronomeSettings } from "./metronome-settings";

export const NOTE_VALUE_NAMES: Record<BeatUnit, string> = { 2: "Half", 4: "Quarter", 8: "Eighth", 16: "Sixteenth" };

/** The note values that divide each beat unit into two and into four. */
const DIVISION_NAMES: Record<BeatUnit, { eighth: string; sixteenth: string }> = {
  2: { eighth: "Quarters", sixteenth: "Eighths" },
  4: { eighth: "Eighths", sixteenth: "Sixteenths" },
  8: { eighth: "Sixteenths", sixteenth: "32nds" },
  16: { eighth: "32nds", sixteenth: "64ths" },
};

export function formatMeter({ beatsPerBar, beatUnit }: Meter): string {
  return `${beatsPerBar}/${beatUnit}`;
}

export function getSubdivisionName(settings: Pick<MetronomeSettings, "subdivision" | "beatUnit">): string {
  const names = { none: "None", triplet: "Triplets", quintuplet: "Quintuplets", ...DIVISION_NAMES[settings.beatUnit] };
  return names[settings.subdivision];
}

/** "4/4 · Triplets", or the meter alone without a subdivision. */
export function formatRhythm(settings: MetronomeSettings): string {
  const meter = formatMeter(settings);
  return settings.subdivision === "none" ? meter : `${meter} · ${getSubdivisionName(settings)}`;
}

export function formatPresetSummary(preset: MetronomeSettings): string {
  return `${preset.bpm} · ${formatMeter(preset)}`;
}

/** "4:05", or "1:04:05" from one hour. */
export function formatElapsedTime(elapsedMs: number): string {
  "worklet";
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatProgress(position: BeatPosition): string {
  "worklet";
  if (position.isCountIn) return "Count-in";
  const barName = position.isMutedBar ? "Silent bar" : "Bar";
  return `${barName} ${position.barIndex + 1} · ${formatElapsedTime(position.elapsedMs)}`;
}
