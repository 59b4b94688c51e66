import { clamp } from "@/core/shared/clamp";

import type { TrackedNote } from "./detection/note-tracker";
import { convertMidiToPitch, convertPitchToMidi, getCents, getFrequencyHz, getNearestMidi, type Pitch } from "./pitch";

export const MAX_CENTS = 50;
/** A pitch halfway between two notes keeps its name until it is this far past the midpoint. */
const NOTE_HYSTERESIS_CENTS = 8;

export interface TunerReading extends Pitch, TrackedNote {
  /** The distance from the equal-tempered note, from -50 to 50. */
  cents: number;
}

export function createReading(note: TrackedNote, referenceA4: number, previousPitch: Pitch | null): TunerReading {
  const getCentsFrom = (midi: number): number => getCents(note.frequencyHz, getFrequencyHz(midi, referenceA4));
  const previousMidi = previousPitch && convertPitchToMidi(previousPitch);
  const midi =
    previousMidi !== null && Math.abs(getCentsFrom(previousMidi)) <= MAX_CENTS + NOTE_HYSTERESIS_CENTS
      ? previousMidi
      : getNearestMidi(note.frequencyHz, referenceA4);
  return { ...note, ...convertMidiToPitch(midi), cents: clamp(getCentsFrom(midi), -MAX_CENTS, MAX_CENTS) };
}
