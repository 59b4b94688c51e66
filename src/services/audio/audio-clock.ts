import { createEmitter, type Unsubscribe } from "@/core/shared/emitter";
import { createStreamClockMapping } from "@/core/shared/stream-clock-mapping";

import { type AudioDevice, TICK_INTERVAL_MS } from "./audio-device";
import { type AudioOutput, createAudioOutput } from "./audio-output";
import type { CancelTimer, Clock } from "../system/clock";

/** Longer than a Bluetooth output takes to start. */
const STALL_TIMEOUT_MS = 1000;

/** `stalled` repeats every `STALL_TIMEOUT_MS` until the clock advances. */
export type AudioClockEvent = "started" | "stalled" | "tick";

/** Runs the audio context and watches its clock, since the library reports neither a start nor a stall. */
export interface AudioClock {
  getOutput(): AudioOutput;
  /** True from the first observed advance until a stall or `stopClock`. */
  isRunning(): boolean;
  /** Local monotonic time minus audio clock time. */
  getOffsetMs(): number;
  resetMapping(): void;
  /** Starts the ticks, which then continue if the context fails. A `started` or a `stalled` event follows. */
  startMonitoring(): void;
  /** Resumes the context. */
  startClock(): Promise<void>;
  /** Suspends the context and ends the monitoring. */
  stopClock(): Promise<void>;
  subscribe(listener: (event: AudioClockEvent) => void): Unsubscribe;
}

export function createAudioClock(audioDevice: AudioDevice, clock: Clock): AudioClock {
  const events = createEmitter<AudioClockEvent>();
  const mapping = createStreamClockMapping();
  let output: AudioOutput | null = null;
  let cancelInterval: CancelTimer | null = null;
  let hasTickSource = false;
  let isRunning = false;
  let lastAudioTimeMs = 0;
  let stallDeadlineMs = 0;

  function getOutput(): AudioOutput {
    output ??= createAudioOutput(audioDevice.getGraph());
    return output;
  }

  function handleTick(): void {
    if (cancelInterval === null) return;
    const audioTimeMs = getOutput().getTimeMs();
    const localTimeMs = clock.getMonotonicTimeMs();

    if (audioTimeMs > lastAudioTimeMs) {
      const wasRunning = isRunning;
      isRunning = true;
      lastAudioTimeMs = audioTimeMs;
      stallDeadlineMs = localTimeMs + STALL_TIMEOUT_MS;
      if (!wasRunning) mapping.clearReadings();
      mapping.addReading(audioTimeMs, localTimeMs);
      getOutput().releaseFinishedSources();
      if (!wasRunning) events.emit("started");
    } else if (localTimeMs >= stallDeadlineMs) {
      isRunning = false;
      stallDeadlineMs = localTimeMs + STALL_TIMEOUT_MS;
      events.emit("stalled");
    }
    events.emit("tick");
  }

  return {
    getOutput,
    isRunning: () => isRunning,
    getOffsetMs: mapping.getOffsetMs,
    resetMapping: mapping.clearReadings,
    startMonitoring() {
      stallDeadlineMs = clock.getMonotonicTimeMs() + STALL_TIMEOUT_MS;
      // The device's tick stops with the audio clock, and this interval stops in the background on Android.
      cancelInterval ??= clock.startInterval(handleTick, TICK_INTERVAL_MS);
    },
    async startClock() {
      await audioDevice.getGraph().resume();
      if (!hasTickSource) audioDevice.startTick(getOutput().volumeNode, handleTick);
      hasTickSource = true;
    },
    async stopClock() {
      cancelInterval?.();
      cancelInterval = null;
      isRunning = false;
      await audioDevice.getGraph().suspend();
      // What was rendered since the last tick must not count as the next start.
      lastAudioTimeMs = getOutput().getTimeMs();
    },
    subscribe: events.subscribe,
  };
}
