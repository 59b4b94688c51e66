import { createAnalysisFormat } from "./detection/analysis-format";
import { type ClickTimeQuery, getClickGateState } from "./detection/click-gate";
import { createHopSplitter } from "./detection/hop-splitter";
import { createLevelMeter } from "./detection/level-meter";
import { createNoteTracker } from "./detection/note-tracker";
import { createPitchDetector } from "./detection/pitch-detector";
import { createReferenceToneFilter } from "./detection/reference-tone-filter";
import { createUpsampler } from "./detection/upsampler";
import { createReading, type TunerReading } from "./tuner-reading";

const MIN_CONFIDENCE = 0.8;
/** A pitched click blends with a note into a pitch that is neither, but a less clear one. */
const MIN_CONFIDENCE_NEAR_CLICK = 0.96;
/** A note is carried across one closing of the click gate, and no further. */
const MAX_CARRY_MS = 500;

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
    // A click is not a new note.
    if (gate === "open") {
      detector.followNewestNote(tracker.getHeldFrequencyHz());
      if (level.isOnset) tracker.reset();
    }

    const isReadable = gate !== "closed" && hasResidual && !level.isSilent;
    const minConfidence = gate === "open" ? MIN_CONFIDENCE : MIN_CONFIDENCE_NEAR_CLICK;
    const estimate = isReadable ? detector.estimatePitch(minConfidence, tracker.getHeldFrequencyHz()) : null;
    const note = tracker.addEstimate(estimate);
    const input = level.isQuiet ? "quiet" : gate === "closed" ? "click" : "sound";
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
