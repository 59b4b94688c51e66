import { z } from "zod";

export const NOTES = ["C", "C#", "D", "D#", "E", "F", "F#", "G", "G#", "A", "A#", "B"] as const;
export type Note = (typeof NOTES)[number];

export const SEMITONES_PER_OCTAVE = NOTES.length;
export const CENTS_PER_SEMITONE = 100;
const CENTS_PER_OCTAVE = CENTS_PER_SEMITONE * SEMITONES_PER_OCTAVE;

export const A4_MIDI = 69;
/** B0, the lowest string of a five-string bass. */
export const MIN_MIDI = 23;
/** C8, the highest key of a piano. */
export const MAX_MIDI = 108;

export const midiSchema = z.int().min(MIN_MIDI).max(MAX_MIDI);

/** A note in scientific pitch notation: middle C is C4. */
export interface Pitch {
  note: Note;
  octave: number;
}

export function convertPitchToMidi({ note, octave }: Pitch): number {
  return (octave + 1) * SEMITONES_PER_OCTAVE + NOTES.indexOf(note);
}

export function convertMidiToPitch(midi: number): Pitch {
  return { note: NOTES[midi % SEMITONES_PER_OCTAVE]!, octave: Math.floor(midi / SEMITONES_PER_OCTAVE) - 1 };
}

/** Returns the equal-tempered frequency. */
export function getFrequencyHz(midi: number, referenceA4: number): number {
  return referenceA4 * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Positive when `frequencyHz` is above `targetHz`. */
export function getCents(frequencyHz: number, targetHz: number): number {
  return CENTS_PER_OCTAVE * Math.log2(frequencyHz / targetHz);
}

export function getNearestMidi(frequencyHz: number, referenceA4: number): number {
  return A4_MIDI + Math.round(getCents(frequencyHz, referenceA4) / CENTS_PER_SEMITONE);
}

/** Moves a note that is less than an octave outside B0 to C8 into that range. */
export function foldIntoRange(midi: number): number {
  if (midi < MIN_MIDI) return midi + SEMITONES_PER_OCTAVE;
  return midi > MAX_MIDI ? midi - SEMITONES_PER_OCTAVE : midi;
}
