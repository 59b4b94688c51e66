import type { OutputRoute } from "@/core/settings/settings";
import type { Unsubscribe } from "@/core/shared/emitter";

import type { Services } from "../services";
import type { Clock } from "../system/clock";

export type AudioUse = "click" | "preview" | "drone" | "tuner" | "sync";

export interface AudioLease {
  /** Resolves to true once the category is set and the audio clock runs, or to false if that failed. */
  ready: Promise<boolean>;
  release(): void;
}

export type AudioSessionEvent =
  /** A call or another app took the audio. */
  | "interruption-began"
  | "interruption-ended"
  /** Stop in the notification or on the lock screen. */
  | "stop-requested"
  /** Headphones were unplugged. */
  | "output-disconnected"
  | "route-changed"
  /** The audio clock runs, for the first time or again after a pause. */
  | "clock-started"
  /** The audio clock did not start, or stalled and could not be recovered. */
  | "clock-failed";

export interface AudioSession {
  /** The device's clock, with timers that also fire from the audio clock tick while Android suspends its own. */
  readonly backgroundClock: Clock;
  /** Keeps the audio clock running until the lease is released. A `tuner` lease selects the recording category. */
  acquireLease(use: AudioUse): AudioLease;
  subscribe(listener: (event: AudioSessionEvent) => void): Unsubscribe;
  /** Calls `listener` about every 100 ms while a lease is held, also in the background. */
  subscribeToTick(listener: () => void): Unsubscribe;
  /** Discards the audio clock mapping. Call it after the recorder starts or stops, which pauses the clock on iOS. */
  resetClockMapping(): void;
  getSampleRate(): number;
  /** Loops `samples` with a fade at each end, until the returned function is called. Needs a ready lease. */
  playLoop(samples: Float32Array): () => void;
  getOutputRoute(): OutputRoute;
  getOutputLatencyMs(): number;
}

export function createAudioSession(services: Services): AudioSession {
  return {} as AudioSession;
}
