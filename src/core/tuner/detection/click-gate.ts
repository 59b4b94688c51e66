import { MAX_CLICK_DURATION_MS } from "@/core/metronome/click-sounds";

import { HOP_DURATION_MS, WINDOW_HOP_COUNT } from "./analysis-format";

/** The phone reports neither its output nor its input latency. Together they reach about this. */
const MAX_UNREPORTED_LATENCY_MS = 190;
/** How long after it is heard a click can still be in the analysis window. */
const CLICK_SPAN_MS = MAX_UNREPORTED_LATENCY_MS + MAX_CLICK_DURATION_MS + WINDOW_HOP_COUNT * HOP_DURATION_MS;
/** The same for its echo. */
const ECHO_SPAN_MS = CLICK_SPAN_MS + 500;
/** Allows for an audio delay setting that is too long. */
const LEAD_MS = 20;
/** Clicks closer than this leave no quiet hop between them, and merge into a buzz with a pitch of its own. */
const MIN_CLICK_INTERVAL_MS = MAX_CLICK_DURATION_MS + HOP_DURATION_MS;

/** Returns the times at which clicks are heard in [`startTimeMs`, `endTimeMs`), in ascending order. */
export type ClickTimeQuery = (startTimeMs: number, endTimeMs: number) => readonly number[];

export type ClickGateState =
  /** No click can be in the analysis window. */
  | "open"
  /** A click may be in the window, but not one that is much louder than the instrument, as with headphones. */
  | "near-click"
  /** A click or its echo may dominate the window. */
  | "closed";

/**
 * The timeline says roughly when a click reaches the microphone, and the level meter's `isSustained` says exactly when
 * it has died away. `timeMs` is the end of the analysis window.
 */
export function getClickGateState(
  getClickTimesMs: ClickTimeQuery,
  timeMs: number,
  isSustained: boolean,
): ClickGateState {
  const clickTimesMs = getClickTimesMs(timeMs - ECHO_SPAN_MS, timeMs + LEAD_MS);
  const lastClickTimeMs = clickTimesMs[clickTimesMs.length - 1];
  if (lastClickTimeMs === undefined) return "open";
  const areClicksMerged = clickTimesMs.some(
    (clickTimeMs, index) => clickTimeMs - (clickTimesMs[index - 1] ?? -Infinity) < MIN_CLICK_INTERVAL_MS,
  );
  if (areClicksMerged || !isSustained) return "closed";
  return timeMs - lastClickTimeMs < CLICK_SPAN_MS ? "near-click" : "open";
}
