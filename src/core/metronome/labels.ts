import { formatCount } from "@/core/shared/format-count";

import type { BeatPosition } from "./beat-position";
import { getPulseBpm, isCompoundMeter, type Meter } from "./compound-meter";
import { type BeatUnit, hasSameMeter, type MetronomeSettings } from "./metronome-settings";
import type { StopCondition } from "./practice-plan";

const NOTE_VALUE_NAMES: Record<BeatUnit, string> = { 2: "half", 4: "quarter", 8: "eighth", 16: "sixteenth" };

/** The note values that divide each beat unit into two and into four. */
const DIVISION_NAMES: Record<BeatUnit, { eighth: string; sixteenth: string }> = {
  2: { eighth: "Quarters", sixteenth: "Eighths" },
  4: { eighth: "Eighths", sixteenth: "Sixteenths" },
  8: { eighth: "Sixteenths", sixteenth: "32nds" },
  16: { eighth: "32nds", sixteenth: "64ths" },
};

function joinParts(parts: (string | number | false | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function formatMeter({ beatsPerBar, beatUnit }: Meter): string {
  return `${beatsPerBar}/${beatUnit}`;
}

export function getSubdivisionName(settings: Pick<MetronomeSettings, "subdivision" | "beatUnit">): string {
  const names = { none: "None", triplet: "Triplets", quintuplet: "Quintuplets", ...DIVISION_NAMES[settings.beatUnit] };
  return names[settings.subdivision];
}

/** "4/4 · Triplets", or the meter alone without a subdivision. */
export function formatRhythm(settings: MetronomeSettings): string {
  return joinParts([formatMeter(settings), settings.subdivision !== "none" && getSubdivisionName(settings)]);
}

export function formatPresetSummary(preset: MetronomeSettings): string {
  return `${preset.bpm} · ${formatMeter(preset)}`;
}

export function formatPresetDetails(preset: MetronomeSettings): string {
  return joinParts([`${preset.bpm} BPM`, formatRhythm(preset), formatPracticePlan(preset)]);
}

/** Spells out the note values that the screen draws. */
export function formatTempoForSpeech(bpm: number, meter: Meter): string {
  const tempo = `${bpm} BPM in ${NOTE_VALUE_NAMES[meter.beatUnit]} notes`;
  return isCompoundMeter(meter) ? `${tempo}, ${getPulseBpm(bpm, meter)} in dotted quarters` : tempo;
}

/** Names the tempo and the meter of `next` where they differ from `current`. */
export function formatSettingsChange(current: MetronomeSettings, next: MetronomeSettings): string {
  const parts = [next.bpm !== current.bpm && next.bpm, !hasSameMeter(current, next) && formatMeter(next)];
  return joinParts(parts) || "Change";
}

/** Lists the practice tools that are on. Empty if none is. */
export function formatPracticePlan({ bpm, practice }: MetronomeSettings): string {
  const { countInBars, tempoRamp, mutedBarCycle, stopCondition } = practice;
  return joinParts([
    countInBars > 0 && "Count-in",
    tempoRamp && `${bpm} to ${tempoRamp.endBpm}`,
    mutedBarCycle && `${mutedBarCycle.audibleBars} on, ${mutedBarCycle.mutedBars} off`,
    stopCondition && formatDuration(stopCondition.count, stopCondition.unit),
  ]);
}

/** "1 bar", "8 bars" or "5 min". */
function formatDuration(count: number, unit: StopCondition["unit"]): string {
  return unit === "minutes" ? `${count} min` : formatCount(count, "bar");
}

/** "4:05", or "1:04:05" from one hour. */
function formatElapsedTime(elapsedMs: number): string {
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
  // A counter that kept running would give the beat away.
  if (position.isMutedBar) return "Silent bar";
  return `Bar ${position.barIndex + 1} · ${formatElapsedTime(position.elapsedMs)}`;
}
