import type { MetronomeSettings } from "./metronome-settings";
import { getBeatDurationMs } from "./tempo";

/** Absorbs floating-point error, so that a time computed for a beat is found on that beat. */
export const TIME_TOLERANCE_MS = 0.001;

/** How far playback has come since its start. */
export interface Progress {
  /** From 0, and negative during the count-in. */
  barIndex: number;
  /** Stays 0 during the count-in. */
  elapsedMs: number;
}

/** Constant settings from `startAt` until the next segment. The `Progress` fields are those at `startAt`. */
export interface Segment extends Progress {
  startAt: number;
  running: boolean;
  settings: MetronomeSettings;
  /** The beat of the bar at `startAt`. Only a solo change begins within a bar. */
  beatIndex: number;
  /** Where the practice plan began to count its bars and minutes. */
  planOrigin: Progress;
}

/** Segments in the order of `startAt`. Nothing plays before the first; the last has no end. */
export type Timeline = readonly Segment[];

export function findSegment(timeline: Timeline, timeMs: number): Segment | null {
  "worklet";
  let found: Segment | null = null;
  for (const segment of timeline) {
    if (segment.startAt > timeMs + TIME_TOLERANCE_MS) break;
    found = segment;
  }
  return found;
}

/** Returns the part of `segment` that begins `beatCount` beats after its start. */
export function splitSegment(segment: Segment, beatCount: number): Segment {
  "worklet";
  const { beatsPerBar, bpm } = segment.settings;
  const durationMs = beatCount * getBeatDurationMs(bpm);
  return {
    ...segment,
    startAt: segment.startAt + durationMs,
    barIndex: segment.barIndex + Math.floor((segment.beatIndex + beatCount) / beatsPerBar),
    beatIndex: (segment.beatIndex + beatCount) % beatsPerBar,
    elapsedMs: segment.barIndex < 0 ? 0 : segment.elapsedMs + durationMs,
  };
}

/** Returns the part of `segment` that begins with bar `barIndex`. */
export function splitSegmentAtBar(segment: Segment, barIndex: number): Segment {
  return splitSegment(segment, (barIndex - segment.barIndex) * segment.settings.beatsPerBar - segment.beatIndex);
}

export function isMutedBar(segment: Segment, barIndex: number): boolean {
  "worklet";
  const cycle = segment.settings.practice.mutedBarCycle;
  if (cycle === null || barIndex < 0) return false;
  return (barIndex - segment.planOrigin.barIndex) % (cycle.audibleBars + cycle.mutedBars) >= cycle.audibleBars;
}

/** Returns the part of `segment` from its first beat or bar line at or after `timeMs`. */
export function splitSegmentAtTime(segment: Segment, timeMs: number, boundary: "beat" | "bar"): Segment {
  const offsetMs = timeMs - segment.startAt - TIME_TOLERANCE_MS;
  const beatCount = Math.max(0, Math.ceil(offsetMs / getBeatDurationMs(segment.settings.bpm)));
  const atBeat = splitSegment(segment, beatCount);
  return boundary === "beat" || atBeat.beatIndex === 0 ? atBeat : splitSegmentAtBar(segment, atBeat.barIndex + 1);
}

/** Returns what plays from the first beat or bar line at or after `timeMs`, or `null` if playback stops before one. */
export function findNextBoundary(timeline: Timeline, timeMs: number, boundary: "beat" | "bar"): Segment | null {
  for (const [index, segment] of timeline.entries()) {
    if (!segment.running) continue;
    const candidate = splitSegmentAtTime(segment, timeMs, boundary);
    const endAt = timeline[index + 1]?.startAt ?? Infinity;
    if (candidate.startAt < endAt - TIME_TOLERANCE_MS) return candidate;
  }
  return null;
}

/** Removes the segments that ended before `timeMs`. Returns `timeline` itself if there are none. */
export function pruneTimeline(timeline: Timeline, timeMs: number): Timeline {
  const segment = findSegment(timeline, timeMs);
  return segment === null || segment === timeline[0] ? timeline : timeline.slice(timeline.indexOf(segment));
}

/** Moves `timeline` to a clock that reads `offsetMs` more. */
export function shiftTimeline(timeline: Timeline, offsetMs: number): Timeline {
  return timeline.map((segment) => ({ ...segment, startAt: segment.startAt + offsetMs }));
}

/** Returns whether anything plays at or after `timeMs`. */
export function isRunning(timeline: Timeline, timeMs: number): boolean {
  return pruneTimeline(timeline, timeMs).some((segment) => segment.running);
}
