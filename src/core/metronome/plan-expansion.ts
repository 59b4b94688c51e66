import { clamp } from "@/core/shared/clamp";

import { type Segment, splitSegmentAtBar, splitSegmentAtTime, TIME_TOLERANCE_MS, type Timeline } from "./timeline";

/** Returns the first bar that the stop condition does not play, if the tempo stays that of `segment`. */
function getStopBarIndex(segment: Segment): number {
  const { stopCondition } = segment.settings.practice;
  if (stopCondition === null) return Infinity;
  if (stopCondition.unit === "bars") return segment.planOrigin.barIndex + stopCondition.count;

  const remainingMs = segment.planOrigin.elapsedMs + stopCondition.count * 60_000 - segment.elapsedMs;
  return splitSegmentAtTime(segment, segment.startAt + remainingMs, "bar").barIndex;
}

function getNextRampStep(segment: Segment): Segment | null {
  const { settings, planOrigin } = segment;
  const { tempoRamp } = settings.practice;
  if (tempoRamp === null || tempoRamp.endBpm === settings.bpm) return null;

  const { endBpm, stepBpm, intervalBars } = tempoRamp;
  const stepCount = Math.floor(Math.max(0, segment.barIndex - planOrigin.barIndex) / intervalBars) + 1;
  return {
    ...splitSegmentAtBar(segment, planOrigin.barIndex + stepCount * intervalBars),
    settings: { ...settings, bpm: clamp(endBpm, settings.bpm - stepBpm, settings.bpm + stepBpm) },
  };
}

/** Returns the segment with which the practice plan continues: the first counted bar, a ramp step or the stop. */
function getNextSegment(segment: Segment): Segment | null {
  if (!segment.running) return null;
  if (segment.barIndex < 0) return splitSegmentAtBar(segment, 0);

  const rampStep = getNextRampStep(segment);
  const stopBarIndex = getStopBarIndex(segment);
  if (stopBarIndex === Infinity || (rampStep !== null && rampStep.barIndex < stopBarIndex)) return rampStep;
  return { ...splitSegmentAtBar(segment, stopBarIndex), running: false };
}

/** Replaces everything from `segment.startAt` onwards with `segment` and the rest of its practice plan. */
export function insertSegment(timeline: Timeline, segment: Segment): Timeline {
  const segments = timeline.filter(({ startAt }) => startAt < segment.startAt - TIME_TOLERANCE_MS);
  for (let next: Segment | null = segment; next !== null; next = getNextSegment(next)) segments.push(next);
  return segments;
}
