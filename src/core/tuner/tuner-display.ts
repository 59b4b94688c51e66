import { convertMsToHopCount } from "./detection/analysis-format";
import type { Measurement } from "./measurement";
import type { InputKind, PitchFrame } from "./pitch-source";

/** The screen changes about 16 times a second. The needle is animated in between. */
const FRAMES_PER_UPDATE = 3;
export const TRACE_POINT_COUNT = convertMsToHopCount(6000 / FRAMES_PER_UPDATE);
/** A dying note stays on screen, dimmed, for this long. */
const RETENTION_MS = 1500;
const INPUT_HISTORY_COUNT = convertMsToHopCount(3000);
const CLICK_HISTORY_COUNT = convertMsToHopCount(1000);
/** A reading needs two hops between clicks, which is a tenth of the time at the densest that works. */
const DOMINANT_INPUT_RATIO = 0.9;

/** Why no note is shown. */
export type IdleReason = "listening" | "too-quiet" | "no-clear-note" | "click";

export interface TracePoint {
  midi: number;
  cents: number;
}

export interface TunerDisplay {
  measurement: Measurement | null;
  /** False while `measurement` is only retained. */
  isLive: boolean;
  idleReason: IdleReason;
  /** Oldest first, with `null` where nothing was measured. Empty once the last point has scrolled out. */
  trace: readonly (TracePoint | null)[];
}

export const IDLE_DISPLAY: TunerDisplay = { measurement: null, isLive: false, idleReason: "listening", trace: [] };

function getIdleReason(inputs: readonly InputKind[]): IdleReason {
  const isDominant = (kind: InputKind, frameCount: number): boolean =>
    inputs.slice(-frameCount).filter((input) => input === kind).length >= DOMINANT_INPUT_RATIO * frameCount;
  if (isDominant("click", CLICK_HISTORY_COUNT)) return "click";
  if (isDominant("quiet", INPUT_HISTORY_COUNT)) return "too-quiet";
  return isDominant("sound", INPUT_HISTORY_COUNT) ? "no-clear-note" : "listening";
}

function appendToTrace(trace: TunerDisplay["trace"], point: TracePoint | null): TunerDisplay["trace"] {
  if (point === null && trace.length === 0) return trace;
  const points = [...trace, point].slice(-TRACE_POINT_COUNT);
  return points.some((recentPoint) => recentPoint !== null) ? points : IDLE_DISPLAY.trace;
}

/** Call the result with each frame and its measurement. It returns the display when that is due, or else `null`. */
export function createDisplayUpdater(): (frame: PitchFrame, measurement: Measurement | null) => TunerDisplay | null {
  let latest: { measurement: Measurement; timeMs: number } | null = null;
  let inputsSinceLatest: InputKind[] = [];
  let trace = IDLE_DISPLAY.trace;
  let frameCount = 0;

  return function updateDisplay({ timeMs, input }, measurement) {
    if (measurement) latest = { measurement, timeMs };
    else if (latest && timeMs - latest.timeMs > RETENTION_MS) latest = null;
    inputsSinceLatest = measurement ? [] : [...inputsSinceLatest, input].slice(-INPUT_HISTORY_COUNT);
    frameCount += 1;
    if (frameCount % FRAMES_PER_UPDATE !== 0) return null;

    const liveMeasurement = inputsSinceLatest.length < FRAMES_PER_UPDATE ? (latest?.measurement ?? null) : null;
    trace = appendToTrace(trace, liveMeasurement);
    return {
      measurement: latest?.measurement ?? null,
      isLive: liveMeasurement !== null,
      idleReason: getIdleReason(inputsSinceLatest),
      trace,
    };
  };
}
