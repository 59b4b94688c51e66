export const SOUND_IDS = ["click", "wood", "clave", "rim", "cowbell", "beep"] as const;
export type SoundId = (typeof SOUND_IDS)[number];

/** Dry and unpitched, so that it clashes with no key. */
export const DEFAULT_SOUND_ID: SoundId = "click";

export const SOUND_NAMES: Record<SoundId, string> = {
  click: "Click",
  wood: "Wood",
  clave: "Clave",
  rim: "Rim",
  cowbell: "Cowbell",
  beep: "Beep",
};

/** The bundled WAV files. The count-in has its own, so that it differs from every sound. */
export const SAMPLE_IDS = [...SOUND_IDS, "count-in"] as const;
export type SampleId = (typeof SAMPLE_IDS)[number];

/** No click is longer, at any level. */
export const MAX_CLICK_DURATION_MS = 60;
