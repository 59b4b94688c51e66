import type { InstrumentPreset } from "./instrument-presets";
import { getNoteName, type NoteName, type NoteNaming } from "./note-names";
import {
  CENTS_PER_SEMITONE,
  convertMidiToPitch,
  convertPitchToMidi,
  getCents,
  getFrequencyHz,
  type Note,
} from "./pitch";

/** A ratio of 3:2 is this much wider than seven equal-tempered semitones. */
const PURE_FIFTH_EXCESS_CENTS = getCents(3, 2) - 700;
/** Players take the A first, and tune outwards from it. */
const FIFTHS_ABOVE_A: Partial<Record<Note, number>> = { C: -3, G: -2, D: -1, E: 1 };
/** B♭, F and E♭. Their players name concert pitches with flats. */
const FLAT_KEY_TRANSPOSITIONS = [2, 7, 9];

/** The choices that decide what a frequency is called, and when it is in tune. */
export interface TunerSetup {
  instrument: InstrumentPreset;
  referenceA4: number;
  noteNaming: NoteNaming;
  pureFifths: boolean;
}

export function getStringMidis(instrument: InstrumentPreset): number[] {
  return instrument.strings.map(convertPitchToMidi);
}

/** Returns the distance of a note's target from equal temperament. Only an open string in pure fifths has one. */
export function getTargetOffsetCents(midi: number, { instrument, pureFifths }: TunerSetup): number {
  if (!pureFifths || !instrument.isBowed || !getStringMidis(instrument).includes(midi)) return 0;
  return (FIFTHS_ABOVE_A[convertMidiToPitch(midi).note] ?? 0) * PURE_FIFTH_EXCESS_CENTS;
}

export function getTargetFrequencyHz(midi: number, setup: TunerSetup): number {
  return getFrequencyHz(midi + getTargetOffsetCents(midi, setup) / CENTS_PER_SEMITONE, setup.referenceA4);
}

/** Returns the name that the player reads for the sounding note `midi`. */
export function getWrittenName(midi: number, { instrument, noteNaming }: TunerSetup): NoteName {
  return getNoteName(midi + (instrument.transpositionSemitones ?? 0), noteNaming);
}

/** Returns `null` if the instrument does not transpose. */
export function getSoundingName(midi: number, { instrument, noteNaming }: TunerSetup): NoteName | null {
  const { transpositionSemitones } = instrument;
  if (transpositionSemitones === undefined) return null;
  return getNoteName(midi, noteNaming, FLAT_KEY_TRANSPOSITIONS.includes(transpositionSemitones));
}
