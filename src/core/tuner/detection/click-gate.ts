import { MAX_CLICK_DURATION_MS } from "@/core/metronome/click-sounds";

import { HOP_DURATION_MS, WINDOW_HOP_COUNT } from "./analysis-format";

/** The phone reports neither its output nor its input latency. Together they reach about this. */
const MAX_UNREPORTED_LATENCY_MS = 190;
export const GATE_DURATION_MS = MAX_UNREPORTED_LATENCY_MS + MAX_CLICK_DURATION_MS + WINDOW_HOP_COUNT * HOP_DURATION_MS;
/** Allows for an audio delay setting that is too long. */
const GATE_LEAD_MS = 20;
/** Clicks closer than this leave no quiet hop between them, and merge into a buzz with a pitch of its own. */
const MIN_CLICK_INTERVAL_MS = MAX_CLICK_DURATION_MS + HOP_DURATION_MS;

/** Returns the times at which clicks are heard in [`startTimeMs`, `endTimeMs`), in ascending order. */
export type ClickTimeQuery = (startTimeMs: number, endTimeMs: number) => readonly number[];

export type ClickGateState =
  /** No click can be in the analysis window. */
  | "open"
  /** A click may be in the window, but it is not much louder than the rest, as with headphones. */
  | "click-quiet"
  /** A click or its echo may dominate the window. */
  | "closed";

/** `timeMs` is the end of the analysis window, and `isSustained` comes from the level meter. */
export function getClickGateState(
  getClickTimesMs: ClickTimeQuery,
  timeMs: number,
  isSustained: boolean,
): ClickGateState {
  const clickTimesMs = getClickTimesMs(timeMs - GATE_DURATION_MS, timeMs + GATE_LEAD_MS);
  if (clickTimesMs.length === 0) return "open";
  const areClicksMerged = clickTimesMs.some(
    (clickTimeMs, index) => clickTimeMs - (clickTimesMs[index - 1] ?? -Infinity) < MIN_CLICK_INTERVAL_MS,
  );
  return isSustained && !areClicksMerged ? "click-quiet" : "closed";
}
