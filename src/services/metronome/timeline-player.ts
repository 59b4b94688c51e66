import type { BeatAnchor } from "@/core/metronome/beat-position";
import { type Click, listClicks } from "@/core/metronome/click-grid";
import { pruneTimeline, shiftTimeline, type Timeline } from "@/core/metronome/timeline";
import { createEmitter, type Unsubscribe } from "@/core/shared/emitter";

import { TICK_INTERVAL_MS } from "../audio/audio-device";
import type { AudioSession } from "../audio/audio-session";
import type { Services } from "../services";
import type { ClickEngine } from "./click-engine";
import type { CancelTimer } from "../system/clock";

/** Hardware buffers last up to about 20 ms, and 90 ms on a locked iPhone. */
const FOREGROUND_MARGIN_MS = 60;
const BACKGROUND_MARGIN_MS = 150;
/** Above the noise of the two clock estimates that a shared clock depends on. */
const SHARED_CLOCK_TOLERANCE_MS = 0.3;
/** The tuner asks for clicks this far back. */
const HISTORY_MS = 2000;
/** The wall clock has whole milliseconds, and no eye sees an orb this far off. */
const ANCHOR_TOLERANCE_MS = 3;
/** Bounds what is copied to the UI thread; a ramp can have hundreds of segments. */
const MAX_ANCHOR_SEGMENTS = 64;
const SILENCE: Timeline = [];

/** Holds the timeline, on the audio clock or on a shared clock, and maps it to the audio and the other clocks. */
export interface TimelinePlayer {
  attachEngine(engine: ClickEngine): void;
  getTimeline(): Timeline;
  setTimeline(timeline: Timeline): void;
  /** Moves the timeline, in phase, to the clock `getOffsetMs()` ahead of the local one, or to the audio clock. */
  setSharedClock(getOffsetMs: (() => number) | null): void;
  setMuted(isMuted: boolean): void;
  /** The time on the timeline that is heard now. */
  getHeardTimeMs(): number;
  /** The time on the timeline that is rendered now. */
  getRenderTimeMs(): number;
  /** The first time on the timeline at which a new source can start on time. */
  getEarliestChangeAt(): number;
  /** Returns the same object until the timeline or its mapping to the wall clock changes. */
  getBeatAnchor(): BeatAnchor;
  /** All times are on the local monotonic clock. Muting this device does not affect the result. */
  listLocalClicks(startTimeMs: number, endTimeMs: number): Click[];
  /** Calls `listener` after each change and audio clock tick, and when a segment begins. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createTimelinePlayer(
  { clock, appLifecycle }: Pick<Services, "clock" | "appLifecycle">,
  audioSession: AudioSession,
): TimelinePlayer {
  const updates = createEmitter();
  let engine: ClickEngine | null = null;
  let timeline = SILENCE;
  let getSharedOffsetMs: (() => number) | null = null;
  let isMuted = false;
  let anchor = { segments: SILENCE, wallOffsetMs: 0, beatAnchor: SILENCE };
  let cancelSegmentTimer: CancelTimer | undefined;

  /** The timeline's clock minus the local clock. */
  const getLocalOffsetMs = (): number => getSharedOffsetMs?.() ?? -audioSession.getPlaybackOffsetMs();
  /** The timeline's clock minus the audio clock. Exactly 0 in solo mode, so no estimate moves a solo click. */
  const getAudioOffsetMs = (): number => getLocalOffsetMs() + audioSession.getPlaybackOffsetMs();
  const getHeardTimeMs = (): number => clock.getMonotonicTimeMs() + getLocalOffsetMs();
  const getRenderTimeMs = (): number => audioSession.getOutput().getTimeMs() + getAudioOffsetMs();
  const getMarginMs = (): number => (appLifecycle.isInForeground() ? FOREGROUND_MARGIN_MS : BACKGROUND_MARGIN_MS);

  function startSegmentTimer(): void {
    cancelSegmentTimer?.();
    const heardTimeMs = getHeardTimeMs();
    const delayMs = (timeline.find(({ startAt }) => startAt > heardTimeMs)?.startAt ?? Infinity) - heardTimeMs;
    if (delayMs < TICK_INTERVAL_MS) cancelSegmentTimer = clock.startTimeout(() => updates.emit(), Math.ceil(delayMs));
  }

  function updatePlayback(): void {
    engine?.updateSchedule({
      timeline: isMuted || !audioSession.isClockRunning() ? SILENCE : timeline,
      offsetMs: getAudioOffsetMs(),
      toleranceMs: getSharedOffsetMs ? SHARED_CLOCK_TOLERANCE_MS : 0,
      marginMs: getMarginMs(),
    });
    startSegmentTimer();
    updates.emit();
  }

  audioSession.subscribeToTick(updatePlayback);

  return {
    attachEngine(attachedEngine) {
      engine = attachedEngine;
      updatePlayback();
    },
    getTimeline: () => timeline,
    setTimeline(changedTimeline) {
      timeline = pruneTimeline(changedTimeline, getHeardTimeMs() - HISTORY_MS);
      updatePlayback();
    },
    setSharedClock(getOffsetMs) {
      const previousOffsetMs = getLocalOffsetMs();
      getSharedOffsetMs = getOffsetMs;
      timeline = shiftTimeline(timeline, getLocalOffsetMs() - previousOffsetMs);
      updatePlayback();
    },
    setMuted(value) {
      isMuted = value;
      updatePlayback();
    },
    getHeardTimeMs,
    getRenderTimeMs,
    getEarliestChangeAt: () => getRenderTimeMs() + getMarginMs(),
    getBeatAnchor() {
      const heardTimeMs = getHeardTimeMs();
      const wallOffsetMs = clock.getWallTimeMs() - heardTimeMs;
      const segments = pruneTimeline(timeline, heardTimeMs).slice(0, MAX_ANCHOR_SEGMENTS);
      const hasSameSegments = segments[0] === anchor.segments[0] && segments.at(-1) === anchor.segments.at(-1);
      if (!hasSameSegments || Math.abs(wallOffsetMs - anchor.wallOffsetMs) > ANCHOR_TOLERANCE_MS) {
        anchor = { segments, wallOffsetMs, beatAnchor: shiftTimeline(segments, wallOffsetMs) };
      }
      return anchor.beatAnchor;
    },
    listLocalClicks(startTimeMs, endTimeMs) {
      const offsetMs = getLocalOffsetMs();
      const clicks = listClicks(timeline, startTimeMs + offsetMs, endTimeMs + offsetMs);
      return clicks.map(({ timeMs, level }) => ({ timeMs: timeMs - offsetMs, level }));
    },
    subscribe: updates.subscribe,
  };
}
