import { findNextSpan, getClickIntervalMs } from "@/core/metronome/click-grid";
import type { Timeline } from "@/core/metronome/timeline";

import { type BarLoop, startBarLoop } from "./bar-loop";
import type { ClickBank } from "./click-bank";
import type { AudioOutput } from "../audio/audio-output";

/** The JavaScript stall that a practice plan survives. Without a plan, the last loop repeats for ever. */
const LOOKAHEAD_MS = 10_000;
/** A cancelled source loads the audio thread until its start time, so a dial drag must not cancel many. */
const MAX_NEW_LOOPS_PER_UPDATE = 4;
/** The distance that a splice keeps from a click. A smaller correction never doubles or drops one. */
const MAX_SPLICE_CLEARANCE_MS = 50;
/** Just under half of the shortest click interval. */
const MIN_SPLICE_CLEARANCE_MS = 9;
/** Rounding to frames alone moves a new loop by up to half a frame, and each repeat by as much again. */
const MIN_TOLERANCE_FRAMES = 1.5;

export interface ClickSchedule {
  timeline: Timeline;
  /** The timeline's clock minus the audio clock. */
  offsetMs: number;
  /** The error from which the playing loop is replaced. It must exceed the noise of `offsetMs`. */
  toleranceMs: number;
  /** How far ahead of the audio clock a source must be started to be on time. */
  marginMs: number;
}

export interface ClickEngine {
  /** Makes the audio follow `schedule`. Call it on each change and each audio clock tick. */
  updateSchedule(schedule: ClickSchedule): void;
}

/** Returns the audio clock time of the first grid position at or after audio clock time `timeMs`. */
function getNextClickTimeMs({ timeline, offsetMs }: ClickSchedule, timeMs: number): number {
  return (findNextSpan(timeline, timeMs + offsetMs)?.startAt ?? Infinity) - offsetMs;
}

/** Returns `timeMs`, or a slightly later time if that is too close to a click of `schedule`. */
function findClearTimeMs(schedule: ClickSchedule, timeMs: number): number {
  const span = findNextSpan(schedule.timeline, timeMs + schedule.offsetMs);
  if (span === null) return timeMs;
  const clearanceMs = Math.min(MAX_SPLICE_CLEARANCE_MS, getClickIntervalMs(span.segment.settings) / 2);
  const clickTimeMs = getNextClickTimeMs(schedule, timeMs - clearanceMs);
  return clickTimeMs < timeMs + clearanceMs ? clickTimeMs + clearanceMs : timeMs;
}

/** Returns the audio clock time before which `previous` plays, and from which `next` does. */
function getSpliceTimeMs(previous: ClickSchedule, next: ClickSchedule, nowMs: number): number {
  if (next.timeline.length === 0) return nowMs;

  const clearTimeMs = findClearTimeMs(previous, nowMs + next.marginMs);
  const firstChange = next.timeline.find((segment) => !previous.timeline.includes(segment));
  const changeTimeMs = (firstChange?.startAt ?? Infinity) - next.offsetMs;
  if (changeTimeMs < nowMs) return clearTimeMs;
  // A change that is due sooner, such as a stop, is still applied on time.
  return Math.max(nowMs, Math.min(clearTimeMs, changeTimeMs - MIN_SPLICE_CLEARANCE_MS));
}

/** Plays a timeline as looping bar buffers, which the audio thread repeats with no help from JavaScript. */
export function createClickEngine(output: AudioOutput, clickBank: ClickBank): ClickEngine {
  const minToleranceMs = (MIN_TOLERANCE_FRAMES * 1000) / output.sampleRate;
  let applied: ClickSchedule = { timeline: [], offsetMs: 0, toleranceMs: 0, marginMs: 0 };
  let loops: BarLoop[] = [];
  /** Loops of earlier schedules that play until a splice. */
  let replacedLoops: BarLoop[] = [];
  /** The audio clock time up to which `applied` has loops. */
  let scheduledUntilMs = 0;
  let hasLateLoop = false;

  function needsReplacement(schedule: ClickSchedule, nowMs: number): boolean {
    const errorMs = (loops[0]?.getDriftMs(nowMs) ?? 0) + schedule.offsetMs - applied.offsetMs;
    const isOffGrid = Math.abs(errorMs) > Math.max(schedule.toleranceMs, minToleranceMs);
    return schedule.timeline !== applied.timeline || isOffGrid || hasLateLoop;
  }

  function replaceSchedule(schedule: ClickSchedule, nowMs: number): void {
    const spliceMs = getSpliceTimeMs(applied, schedule, nowMs);
    const stopMs = Math.min(getNextClickTimeMs(applied, spliceMs), getNextClickTimeMs(schedule, spliceMs));
    replacedLoops = [...replacedLoops, ...loops];
    for (const loop of replacedLoops) loop.stopBefore(stopMs);
    loops = [];
    applied = schedule;
    scheduledUntilMs = spliceMs;
    hasLateLoop = false;
  }

  function startLoops(nowMs: number): void {
    const { timeline, offsetMs } = applied;
    for (let count = 0; count < MAX_NEW_LOOPS_PER_UPDATE && scheduledUntilMs < Infinity; count += 1) {
      const span = findNextSpan(timeline, scheduledUntilMs + offsetMs);
      if (span === null || span.startAt - offsetMs > nowMs + LOOKAHEAD_MS) return;
      const loop = startBarLoop(output, clickBank, span, offsetMs);
      loops.push(loop);
      scheduledUntilMs = loop.getEndTimeMs();
      // A source whose time has passed starts at once, and stays late for as long as it loops.
      hasLateLoop ||= output.getTimeMs() > loop.startTimeMs;
    }
  }

  return {
    updateSchedule(schedule) {
      const nowMs = output.getTimeMs();
      const isUnfinished = (loop: BarLoop): boolean => loop.getEndTimeMs() > nowMs;
      loops = loops.filter(isUnfinished);
      replacedLoops = replacedLoops.filter(isUnfinished);

      // After a stall longer than the lookahead, the clicks that were missed are skipped.
      scheduledUntilMs = Math.max(scheduledUntilMs, nowMs + schedule.marginMs);
      if (needsReplacement(schedule, nowMs)) replaceSchedule(schedule, nowMs);
      startLoops(nowMs);
    },
  };
}
