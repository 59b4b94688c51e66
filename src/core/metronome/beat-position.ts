import type { Accent } from "./metronome-settings";
import { getBeatDurationMs } from "./tempo";
import { findSegment, isMutedBar, splitSegment, TIME_TOLERANCE_MS, type Timeline } from "./timeline";

/** The next segments of the timeline on the wall clock, which the UI thread can read. Empty while stopped. */
export type BeatAnchor = Timeline;

export interface BeatPosition {
  /** From 0, and negative during the count-in. */
  barIndex: number;
  /** From 0 within the bar. */
  beatIndex: number;
  /** 0 when the beat is heard, rising towards 1 at the next beat. */
  phase: number;
  beatsPerBar: number;
  beatDurationMs: number;
  accent: Accent;
  isMutedBar: boolean;
  isCountIn: boolean;
  /** Playing time without the count-in. */
  elapsedMs: number;
}

/** Returns the position that is heard at `timeMs`, or `null` while nothing plays. Pass `Date.now()` with an anchor. */
export function getBeatPosition(timeline: Timeline, timeMs: number): BeatPosition | null {
  "worklet";
  const segment = findSegment(timeline, timeMs);
  if (segment === null || !segment.running) return null;

  const { bpm, beatsPerBar, accents } = segment.settings;
  const beatDurationMs = getBeatDurationMs(bpm);
  const beat = splitSegment(segment, Math.floor((timeMs - segment.startAt + TIME_TOLERANCE_MS) / beatDurationMs));
  const sinceBeatMs = Math.max(0, timeMs - beat.startAt);
  const isCountIn = beat.barIndex < 0;
  return {
    barIndex: beat.barIndex,
    beatIndex: beat.beatIndex,
    phase: sinceBeatMs / beatDurationMs,
    beatsPerBar,
    beatDurationMs,
    accent: accents[beat.beatIndex] ?? "normal",
    isMutedBar: isMutedBar(segment, beat.barIndex),
    isCountIn,
    elapsedMs: isCountIn ? 0 : beat.elapsedMs + sinceBeatMs,
  };
}
