import { convertMidiToPitch, NOTES } from "./pitch";

export const NOTE_NAMINGS = ["sharps", "flats", "solfege", "german"] as const;
export type NoteNaming = (typeof NOTE_NAMINGS)[number];

export type Accidental = "sharp" | "flat";

export interface NoteName {
  /** A letter, a solfège syllable, or a German name such as "Fis". */
  base: string;
  accidental: Accidental | null;
  /** `null` for a note in any octave. */
  octave: number | null;
}

const SOLFEGE_SYLLABLES: Record<string, string> = { C: "Do", D: "Re", E: "Mi", F: "Fa", G: "Sol", A: "La", B: "Si" };
const GERMAN_NAMES = ["C", "Cis", "D", "Es", "E", "F", "Fis", "G", "As", "A", "B", "H"];
const ACCIDENTAL_SYMBOLS: Record<Accidental, string> = { sharp: "♯", flat: "♭" };

/** `preferFlats` spells a black key with a flat even where `naming` has sharps. */
export function getNoteName(midi: number, naming: NoteNaming, preferFlats = false): NoteName {
  const { note, octave } = convertMidiToPitch(midi);
  if (naming === "german") return { base: GERMAN_NAMES[NOTES.indexOf(note)]!, accidental: null, octave };

  const blackKeyAccidental = naming === "flats" || preferFlats ? "flat" : "sharp";
  const accidental = note.endsWith("#") ? blackKeyAccidental : null;
  const letter = accidental === "flat" ? convertMidiToPitch(midi + 1).note : note.charAt(0);
  return { base: naming === "solfege" ? SOLFEGE_SYLLABLES[letter]! : letter, accidental, octave };
}

/** "B♭4" */
export function formatNoteName({ base, accidental, octave }: NoteName): string {
  return `${base}${accidental ? ACCIDENTAL_SYMBOLS[accidental] : ""}${octave ?? ""}`;
}

/** "B flat 4", for screen readers. */
export function formatSpokenNoteName({ base, accidental, octave }: NoteName): string {
  return [base, accidental, octave].filter((part) => part !== null).join(" ");
}
