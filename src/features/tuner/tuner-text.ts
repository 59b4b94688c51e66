import { formatCount } from "@/core/shared/format-count";
import type { InstrumentPreset } from "@/core/tuner/instrument-presets";
import type { Guidance, Measurement } from "@/core/tuner/measurement";
import { formatNoteName, getNoteName, type NoteNaming } from "@/core/tuner/note-names";
import type { IdleReason } from "@/core/tuner/tuner-display";
import { getSoundingName, getStringMidis, getWrittenName } from "@/core/tuner/tuner-setup";
import type { TunerState } from "@/stores/tuner-store";
import type { ColorToken } from "@/theme/colors";

/** This far from the nearest string, the note may well be its slack neighbour. */
const AMBIGUOUS_SEMITONES = 2;
/** Two strings that ring together repeat at a period far below either. */
const CHORD_SEMITONES = -8;

interface GuidanceText {
  title: string;
  detail: string;
  color: ColorToken;
}

const GUIDANCE_TITLES: Record<Guidance, string> = {
  "in-tune": "In tune",
  "tune-up": "Tune up",
  "tune-down": "Tune down",
};

const IDLE_TEXTS: Record<IdleReason | "reference-tone", Omit<GuidanceText, "color">> = {
  listening: { title: "Listening", detail: "Play a note and let it ring" },
  "too-quiet": { title: "Too quiet", detail: "Play closer to the microphone" },
  "no-clear-note": { title: "No clear note", detail: "Play one note at a time, away from noise" },
  click: { title: "Paused for the click", detail: "Turn it down, slow it or use headphones" },
  "reference-tone": { title: "Drone on", detail: "Play along, and the needle follows you" },
};

export function getStatusColor(isInTune: boolean): ColorToken {
  return isInTune ? "success" : "warning";
}

/** "+1.2", "−22.0" or "0.0", with a true minus sign. */
export function formatCents(cents: number, fractionDigits = 0): string {
  const magnitude = Math.abs(cents).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${cents < 0 ? "−" : "+"}${magnitude}`;
}

/** "E2 A2 D3 G3 B3 E4" */
export function formatStrings(instrument: InstrumentPreset, noteNaming: NoteNaming): string {
  return getStringMidis(instrument)
    .map((midi) => formatNoteName(getNoteName(midi, noteNaming)))
    .join("  ");
}

function describeStringDistance(semitones: number, stringName: string, isLocked: boolean): string {
  if (semitones === 0) return `${stringName} string`;
  const distance = `${formatCount(Math.abs(semitones), "semitone")} ${semitones < 0 ? "below" : "above"}`;
  if (semitones <= CHORD_SEMITONES) return `${distance} ${stringName}. Mute other strings`;
  if (!isLocked && Math.abs(semitones) >= AMBIGUOUS_SEMITONES) return `${stringName} string? If not, tap the right one`;
  return `${distance} the ${stringName} string`;
}

function describeMeasurement({ midi, string }: Measurement, { setup, lockedStringIndex }: TunerState): string {
  if (string !== null) {
    const stringName = formatNoteName(getWrittenName(string.midi, setup));
    return describeStringDistance(midi - string.midi, stringName, lockedStringIndex !== null);
  }
  const soundingName = getSoundingName(midi, setup);
  return soundingName ? `Sounding ${formatNoteName(soundingName)}` : "";
}

export function getGuidanceText(state: TunerState): GuidanceText {
  const { measurement, idleReason } = state.display;
  if (measurement === null) {
    const isOnlyDroneHeard = state.isReferenceToneOn && idleReason !== "click";
    return { ...IDLE_TEXTS[isOnlyDroneHeard ? "reference-tone" : idleReason], color: "foregroundMedium" };
  }
  return {
    title: GUIDANCE_TITLES[measurement.guidance],
    detail: describeMeasurement(measurement, state),
    color: getStatusColor(measurement.guidance === "in-tune"),
  };
}
