import { CLICKS_PER_BEAT, type MetronomeSettings } from "./metronome-settings";
import { getBeatDurationMs } from "./tempo";
import { isMutedBar, type Segment, splitSegmentAtBar, TIME_TOLERANCE_MS, type Timeline } from "./timeline";

export type ClickLevel = "downbeat" | "accent" | "beat" | "subdivision";

export interface Click {
  timeMs: number;
  level: ClickLevel;
}

/** Consecutive audible bars of one segment, from one position of its grid. One looping source plays them. */
export interface Span {
  segment: Segment;
  /** The bar line at or before `startAt`. */
  barStartAt: number;
  /** The grid position of `startAt` within its bar. */
  firstClickIndex: number;
  startAt: number;
  endAt: number;
}

/** The time between two positions of the grid. */
export function getClickIntervalMs({ bpm, subdivision }: MetronomeSettings): number {
  return getBeatDurationMs(bpm) / CLICKS_PER_BEAT[subdivision];
}

/** Returns the level at each grid position of one bar, `null` where it is silent. A count-in has plain beats. */
export function getBarPattern({ settings, barIndex }: Segment): (ClickLevel | null)[] {
  const isCountIn = barIndex < 0;
  const subdivisionCount = CLICKS_PER_BEAT[settings.subdivision] - 1;
  return settings.accents.flatMap((accent, beatIndex) => {
    const fillBeat = (first: ClickLevel | null, rest: ClickLevel | null): (ClickLevel | null)[] => [
      first,
      ...Array<ClickLevel | null>(subdivisionCount).fill(rest),
    ];
    if (isCountIn) return fillBeat(beatIndex === 0 ? "downbeat" : "beat", null);
    if (accent === "mute") return fillBeat(null, null);
    if (accent === "normal") return fillBeat("beat", "subdivision");
    return fillBeat(beatIndex === 0 ? "downbeat" : "accent", "subdivision");
  });
}

/** Returns the first bar from `barIndex` onwards whose state in the muted bar cycle is `isMuted`. */
function findBarIndex(segment: Segment, barIndex: number, isMuted: boolean): number {
  let index = barIndex;
  while (isMutedBar(segment, index) !== isMuted) index += 1;
  return index;
}

function findSpanInSegment(segment: Segment, segmentEndAt: number, timeMs: number): Span | null {
  const { settings } = segment;
  const intervalMs = getClickIntervalMs(settings);
  const clicksPerBeat = CLICKS_PER_BEAT[settings.subdivision];
  const clicksPerBar = settings.beatsPerBar * clicksPerBeat;
  const skippedClickCount = Math.max(0, Math.ceil((timeMs - segment.startAt - TIME_TOLERANCE_MS) / intervalMs));
  const clickIndex = segment.beatIndex * clicksPerBeat + skippedClickCount;

  const nextBarIndex = segment.barIndex + Math.floor(clickIndex / clicksPerBar);
  const barIndex = findBarIndex(segment, nextBarIndex, false);
  const barStartAt = splitSegmentAtBar(segment, barIndex).startAt;
  const firstClickIndex = barIndex === nextBarIndex ? clickIndex % clicksPerBar : 0;
  const startAt = barStartAt + firstClickIndex * intervalMs;
  if (startAt >= segmentEndAt - TIME_TOLERANCE_MS) return null;

  const mutedBarAt = settings.practice.mutedBarCycle
    ? splitSegmentAtBar(segment, findBarIndex(segment, barIndex, true)).startAt
    : Infinity;
  return { segment, barStartAt, firstClickIndex, startAt, endAt: Math.min(segmentEndAt, mutedBarAt) };
}

/** Returns the span that begins on the first grid position at or after `timeMs`, outside muted bars. */
export function findNextSpan(timeline: Timeline, timeMs: number): Span | null {
  for (const [index, segment] of timeline.entries()) {
    const endAt = timeline[index + 1]?.startAt ?? Infinity;
    const span = segment.running && endAt > timeMs && findSpanInSegment(segment, endAt, timeMs);
    if (span) return span;
  }
  return null;
}

/** Returns the audible clicks in [`startTimeMs`, `endTimeMs`). */
export function listClicks(timeline: Timeline, startTimeMs: number, endTimeMs: number): Click[] {
  const clicks: Click[] = [];
  let span = findNextSpan(timeline, startTimeMs);
  while (span !== null && span.startAt < endTimeMs) {
    const pattern = getBarPattern(span.segment);
    const intervalMs = getClickIntervalMs(span.segment.settings);
    const endAt = Math.min(span.endAt, endTimeMs) - TIME_TOLERANCE_MS;
    for (let index = span.firstClickIndex; span.barStartAt + index * intervalMs < endAt; index += 1) {
      const level = pattern[index % pattern.length];
      if (level) clicks.push({ timeMs: span.barStartAt + index * intervalMs, level });
    }
    span = span.endAt < endTimeMs ? findNextSpan(timeline, span.endAt) : null;
  }
  return clicks;
}
