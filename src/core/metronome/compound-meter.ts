import type { MetronomeSettings } from "./metronome-settings";

export type Meter = Pick<MetronomeSettings, "beatsPerBar" | "beatUnit">;

export const EIGHTHS_PER_DOTTED_QUARTER = 3;

/** True for 6/8, 9/8 and 12/8, whose scores give the tempo in dotted quarters. */
export function isCompoundMeter({ beatsPerBar, beatUnit }: Meter): boolean {
  return beatUnit === 8 && [6, 9, 12].includes(beatsPerBar);
}

/** Returns the dotted-quarter tempo in a compound meter, and `bpm` in any other. */
export function getPulseBpm(bpm: number, meter: Meter): number {
  // One decimal place is enough to convert back to the same whole `bpm`.
  return isCompoundMeter(meter) ? Math.round((10 * bpm) / EIGHTHS_PER_DOTTED_QUARTER) / 10 : bpm;
}
