import { formatCount } from "@/core/shared/format-count";
import type { InstrumentPreset } from "@/core/tuner/instrument-presets";
import type { Guidance, Measurement } from "@/core/tuner/measurement";
import { formatNoteName, getNoteName, type NoteNaming } from "@/core/tuner/note-names";
import type { IdleReason } from "@/core/tuner/tuner-display";
import { getSoundingName, getStringMidis, getWrittenName, type TunerSetup } from "@/core/tuner/tuner-setup";
import type { TunerState } from "@/stores/tuner-store";
import type { ColorToken } from "@/theme/colors";

export interface GuidanceText {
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

function describeMeasurement({ midi, string }: Measurement, setup: TunerSetup): string {
  if (string === null) {
    const soundingName = getSoundingName(midi, setup);
    return soundingName ? `Sounding ${formatNoteName(soundingName)}` : "";
  }
  const stringLabel = `${formatNoteName(getWrittenName(string.midi, setup))} string`;
  if (midi === string.midi) return stringLabel;
  const distance = formatCount(Math.abs(midi - string.midi), "semitone");
  return `${distance} ${midi < string.midi ? "below" : "above"} the ${stringLabel}`;
}

export function getGuidanceText({ display, setup, isReferenceToneOn }: TunerState): GuidanceText {
  const { measurement, idleReason } = display;
  if (measurement === null) {
    const isOnlyDroneHeard = isReferenceToneOn && idleReason !== "click";
    return { ...IDLE_TEXTS[isOnlyDroneHeard ? "reference-tone" : idleReason], color: "foregroundMedium" };
  }
  return {
    title: GUIDANCE_TITLES[measurement.guidance],
    detail: describeMeasurement(measurement, setup),
    color: getStatusColor(measurement.guidance === "in-tune"),
  };
}
