import type { MetronomeSettings } from "./metronome-settings";
import type { ScheduledState } from "./scheduled-state";
import { resolveSettings, type SettingsChange } from "./solo-change";
import { findNextBoundary, findSegment, isRunning, type Timeline } from "./timeline";

/** Covers the message, the members' scheduling margin and a Bluetooth output latency. */
const SCHEDULING_DELAY_MS = 600;

export type PendingChange = "start" | "settings" | "stop";

/** Returns when a timeline that ends with a stop falls silent, or `nowMs` if it already has. */
function getStopAt(timeline: Timeline, nowMs: number): number {
  return Math.max(nowMs, timeline.at(-1)?.startAt ?? nowMs);
}

export function createStartState(settings: MetronomeSettings, nowMs: number): ScheduledState {
  return { ...settings, running: true, startAt: nowMs + SCHEDULING_DELAY_MS };
}

/** Takes effect on the first bar line after the scheduling delay. A stop that comes before it stays in place. */
export function createChangeState(timeline: Timeline, change: SettingsChange, nowMs: number): ScheduledState {
  const bar = findNextBoundary(timeline, nowMs + SCHEDULING_DELAY_MS, "bar");
  if (bar === null) return { ...change.settings, running: false, startAt: getStopAt(timeline, nowMs) };

  const progress = { barIndex: bar.barIndex, elapsedMs: Math.round(bar.elapsedMs) };
  return { ...resolveSettings(bar, change), running: true, startAt: bar.startAt, progress };
}

/** Stops on the first bar line after the scheduling delay or, without `waitsForBarLine`, right after the delay. */
export function createStopState(
  timeline: Timeline,
  { settings, waitsForBarLine }: { settings: MetronomeSettings; waitsForBarLine: boolean },
  nowMs: number,
): ScheduledState {
  const earliestAt = nowMs + SCHEDULING_DELAY_MS;
  const barLineAt = findNextBoundary(timeline, earliestAt, "bar")?.startAt ?? getStopAt(timeline, nowMs);
  return { ...settings, running: false, startAt: waitsForBarLine ? barLineAt : Math.min(barLineAt, earliestAt) };
}

/** Returns what `state`, the latest on `timeline`, is still to change at `nowMs`. */
export function getPendingChange(timeline: Timeline, state: ScheduledState, nowMs: number): PendingChange | null {
  if (state.startAt <= nowMs) return null;
  if (state.running) return findSegment(timeline, nowMs)?.running ? "settings" : "start";
  return isRunning(timeline, nowMs) ? "stop" : null;
}
