import type { Note, Pitch } from "./pitch";

export interface InstrumentPreset {
  id: string;
  name: string;
  /** Stands in for the list of strings. */
  description?: string;
  /** In the order in which they lie on the instrument. Empty for a chromatic preset. */
  strings: readonly Pitch[];
  /** Written minus sounding pitch. */
  transpositionSemitones?: number;
  /** Bowed strings can be tuned in pure fifths. */
  isBowed?: boolean;
}

export interface InstrumentGroup {
  name: string;
  presets: readonly InstrumentPreset[];
}

function parseStrings(...names: `${Note}${number}`[]): Pitch[] {
  return names.map((name) => ({ note: name.slice(0, -1) as Note, octave: Number(name.slice(-1)) }));
}

export const CHROMATIC_PRESET: InstrumentPreset = {
  id: "chromatic",
  name: "Chromatic",
  description: "Every note, at concert pitch",
  strings: [],
};

export const STANDARD_GUITAR_PRESET: InstrumentPreset = {
  id: "guitar",
  name: "Guitar · Standard",
  strings: parseStrings("E2", "A2", "D3", "G3", "B3", "E4"),
};

const GUITAR_PRESETS = [
  STANDARD_GUITAR_PRESET,
  { id: "guitar-drop-d", name: "Guitar · Drop D", strings: parseStrings("D2", "A2", "D3", "G3", "B3", "E4") },
  {
    id: "guitar-half-step-down",
    name: "Guitar · Half step down",
    strings: parseStrings("D#2", "G#2", "C#3", "F#3", "A#3", "D#4"),
  },
  { id: "guitar-dadgad", name: "Guitar · DADGAD", strings: parseStrings("D2", "A2", "D3", "G3", "A3", "D4") },
  { id: "guitar-open-g", name: "Guitar · Open G", strings: parseStrings("D2", "G2", "D3", "G3", "B3", "D4") },
  { id: "guitar-7", name: "Guitar · 7-string", strings: parseStrings("B1", "E2", "A2", "D3", "G3", "B3", "E4") },
  { id: "bass-4", name: "Bass · 4-string", strings: parseStrings("E1", "A1", "D2", "G2") },
  { id: "bass-5", name: "Bass · 5-string", strings: parseStrings("B0", "E1", "A1", "D2", "G2") },
];

const BOWED_PRESETS = [
  { id: "violin", name: "Violin", strings: parseStrings("G3", "D4", "A4", "E5"), isBowed: true },
  { id: "viola", name: "Viola", strings: parseStrings("C3", "G3", "D4", "A4"), isBowed: true },
  { id: "cello", name: "Cello", strings: parseStrings("C2", "G2", "D3", "A3"), isBowed: true },
  { id: "double-bass", name: "Double bass", strings: parseStrings("E1", "A1", "D2", "G2"), isBowed: true },
];

const FOLK_PRESETS = [
  { id: "ukulele-high-g", name: "Ukulele · High G", strings: parseStrings("G4", "C4", "E4", "A4") },
  { id: "ukulele-low-g", name: "Ukulele · Low G", strings: parseStrings("G3", "C4", "E4", "A4") },
  { id: "ukulele-baritone", name: "Ukulele · Baritone", strings: parseStrings("D3", "G3", "B3", "E4") },
  { id: "mandolin", name: "Mandolin", strings: parseStrings("G3", "D4", "A4", "E5") },
  { id: "banjo", name: "Banjo", strings: parseStrings("G4", "D3", "G3", "B3", "D4") },
];

const TRANSPOSING_PRESETS = [
  {
    id: "b-flat",
    name: "B♭ instrument",
    transpositionSemitones: 2,
    description: "Clarinet, trumpet, soprano saxophone",
  },
  { id: "e-flat", name: "E♭ instrument", transpositionSemitones: 9, description: "Alto saxophone, tenor horn" },
  { id: "f", name: "F instrument", transpositionSemitones: 7, description: "French horn, cor anglais" },
  { id: "a", name: "A instrument", transpositionSemitones: 3, description: "Clarinet in A, oboe d'amore" },
].map((preset) => ({ ...preset, strings: [] }));

export const INSTRUMENT_GROUPS: readonly InstrumentGroup[] = [
  { name: "Any instrument", presets: [CHROMATIC_PRESET] },
  { name: "Guitar and bass", presets: GUITAR_PRESETS },
  { name: "Bowed strings", presets: BOWED_PRESETS },
  { name: "Ukulele, mandolin and banjo", presets: FOLK_PRESETS },
  { name: "Transposition", presets: TRANSPOSING_PRESETS },
];

const BUNDLED_PRESETS = INSTRUMENT_GROUPS.flatMap(({ presets }) => presets);

/** Returns the chromatic preset for an unknown `id`, such as that of a deleted tuning. */
export function findInstrument(id: string, customTunings: readonly InstrumentPreset[]): InstrumentPreset {
  return [...BUNDLED_PRESETS, ...customTunings].find((preset) => preset.id === id) ?? CHROMATIC_PRESET;
}
