import type { SampleId } from "@/core/metronome/click-sounds";
import type { OutputRoute } from "@/core/settings/settings";
import type { Unsubscribe } from "@/core/shared/emitter";

import type { AudioGraph, GraphNode } from "./audio-graph";

export const TICK_INTERVAL_MS = 100;

export type AudioDeviceEvent =
  /** A call or another app took the audio. */
  | "interruption-began"
  | "interruption-ended"
  /** Stop in the notification or on the lock screen. */
  | "stop-requested"
  /** Headphones were unplugged. */
  | "output-disconnected"
  | "route-changed";

export interface AudioCategory {
  isRecording: boolean;
  mixWithOtherApps: boolean;
}

export type AudioFocus = "none" | "shared" | "exclusive";

export interface AudioDevice {
  /** Returns the app's only context, which the first call creates, suspended. */
  getGraph(): AudioGraph;
  /** Decodes a bundled file to mono at the context's sample rate. */
  loadSample(sampleId: SampleId): Promise<Float32Array>;
  /** Calls `listener` from the audio thread every `TICK_INTERVAL_MS`, through a silent source on `destination`. */
  startTick(destination: GraphNode, listener: () => void): void;
  activateSession(category: AudioCategory): Promise<void>;
  deactivateSession(): Promise<void>;
  /** Interruptions are reported only while focus is held. */
  setFocus(focus: AudioFocus): void;
  /** Shows the notification that keeps the app running in the background, or hides it for `null`. */
  setNotification(title: string | null): Promise<void>;
  detectOutputRoute(): Promise<OutputRoute>;
  subscribe(listener: (event: AudioDeviceEvent) => void): Unsubscribe;
}
