import { createAnalysisFormat } from "./detection/analysis-format";
import { type ClickTimeQuery, getClickGateState } from "./detection/click-gate";
import { createHopSplitter } from "./detection/hop-splitter";
import { createLevelMeter } from "./detection/level-meter";
import { createNoteTracker } from "./detection/note-tracker";
import { createPitchDetector } from "./detection/pitch-detector";
import { createReferenceToneFilter } from "./detection/reference-tone-filter";
import { createUpsampler } from "./detection/upsampler";
import { createReading, type TunerReading } from "./tuner-reading";

/** A note is carried across one closing of the click gate, and no further. */
const MAX_CARRY_MS = 400;

/** What the tuner must know of the rest of the app. Each is read once per hop. */
export interface PitchSourceInputs {
  getReferenceA4(): number;
  /** The frequency of the drone, or `null` while it is off. */
  getReferenceToneHz(): number | null;
  getClickTimesMs: ClickTimeQuery;
}

export type InputKind = "quiet" | "sound" | "click";

export interface PitchFrame {
  /** When the last sample of the hop was captured. */
  timeMs: number;
  reading: TunerReading | null;
  /** What the microphone hears. It explains a missing reading. */
  input: InputKind;
}

export interface PitchSource {
  /** Takes a block of any length that ends at `endTimeMs`, and returns one frame per hop that it completes. */
  processBlock(samples: Float32Array, endTimeMs: number): PitchFrame[];
}

/** Turns microphone samples into tuner readings. */
export function createPitchSource(sampleRateHz: number, inputs: PitchSourceInputs): PitchSource {
  const format = createAnalysisFormat(sampleRateHz);
  const splitBlock = createHopSplitter(format.inputHopLength);
  const upsampleHop = createUpsampler(format);
  const removeReferenceTone = createReferenceToneFilter(format.sampleRateHz);
  const detector = createPitchDetector(format);
  const measureLevel = createLevelMeter();
  const tracker = createNoteTracker();
  let lastReading: TunerReading | null = null;
  let lastReadingTimeMs = -Infinity;

  function processHop(hop: Float32Array, timeMs: number): PitchFrame {
    const hasResidual = removeReferenceTone(hop, inputs.getReferenceToneHz());
    detector.addHop(hop);
    const level = measureLevel(hop);
    const gate = getClickGateState(inputs.getClickTimesMs, timeMs, level.isSustained);
    if (level.isOnset && gate === "open") tracker.reset();

    const input = gate === "closed" ? "click" : level.isQuiet ? "quiet" : "sound";
    const isReadable = gate !== "closed" && hasResidual && !level.isSilent;
    const note = tracker.addEstimate(isReadable ? detector.estimatePitch(tracker.getHeldFrequencyHz()) : null);
    const recentReading = timeMs - lastReadingTimeMs <= MAX_CARRY_MS ? lastReading : null;
    if (note === null) return { timeMs, input, reading: gate === "open" ? null : recentReading };

    lastReading = createReading(note, inputs.getReferenceA4(), recentReading);
    lastReadingTimeMs = timeMs;
    return { timeMs, input, reading: lastReading };
  }

  return {
    processBlock(samples, endTimeMs) {
      const frames: PitchFrame[] = [];
      splitBlock(samples, (hop, remainingSampleCount) => {
        frames.push(processHop(upsampleHop(hop), endTimeMs - (1000 * remainingSampleCount) / sampleRateHz));
      });
      return frames;
    },
  };
}
