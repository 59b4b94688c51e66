import { DEFAULT_SETTINGS, type OutputRoute, type Settings } from "@/core/settings/settings";
import { createEmitter, type Unsubscribe } from "@/core/shared/emitter";

import type { Services } from "../services";
import { createAudioClock } from "./audio-clock";
import type { AudioDeviceEvent } from "./audio-device";
import type { AudioOutput } from "./audio-output";
import { createBackgroundClock } from "./background-clock";
import { type AudioUse, createDeviceController } from "./device-controller";
import { createRouteMonitor } from "./route-monitor";
import type { CancelTimer, Clock } from "../system/clock";

/** The context stays on between takes: each start of the engine costs time and risks a failure. */
const IDLE_TIMEOUT_MS = 5000;
const MAX_RESTART_COUNT = 2;

export interface AudioLease {
  /** Resolves to true once the category is set and the audio clock runs, or to false if that failed. */
  ready: Promise<boolean>;
  release(): void;
}

export type AudioSessionEvent =
  | AudioDeviceEvent
  /** The audio clock runs, for the first time or again after a stall. */
  | "clock-started"
  /** The audio clock did not start, or stalled and could not be recovered. */
  | "clock-failed";

export interface AudioSession {
  /** The device's clock, with timers that also fire from the audio clock tick while Android suspends its own. */
  readonly backgroundClock: Clock;
  /** Keeps the audio clock running until the lease is released. A `tuner` lease selects the recording category. */
  acquireLease(use: AudioUse): AudioLease;
  /** Takes the audio back if it was interrupted or has failed. */
  recoverAudio(): void;
  applySettings(settings: Settings): void;
  subscribe(listener: (event: AudioSessionEvent) => void): Unsubscribe;
  /** Calls `listener` at least every 100 ms while a lease is held, also in the background. */
  subscribeToTick(listener: () => void): Unsubscribe;
  /** Start sources on it only while the clock runs. */
  getOutput(): AudioOutput;
  isClockRunning(): boolean;
  /** The local monotonic time at which a sample is heard, minus its time on the audio clock. */
  getPlaybackOffsetMs(): number;
  /** Discards the audio clock mapping. Call it after the recorder starts or stops, which pauses the clock on iOS. */
  resetClockMapping(): void;
  getSampleRate(): number;
  /** Loops `samples` with a fade at each end, until the returned function is called. Needs a ready lease. */
  playLoop(samples: Float32Array): () => void;
  getDetectedRoute(): OutputRoute;
  /** The override in the settings, or else the detected route. */
  getOutputRoute(): OutputRoute;
}

type AudioSessionServices = Pick<Services, "audioDevice" | "clock" | "appLifecycle">;

export function createAudioSession({ audioDevice, clock, appLifecycle }: AudioSessionServices): AudioSession {
  const events = createEmitter<AudioSessionEvent>();
  const audioClock = createAudioClock(audioDevice, clock);
  const controller = createDeviceController(audioDevice, audioClock);
  const subscribeToTick = (listener: () => void): Unsubscribe =>
    audioClock.subscribe((event) => event === "tick" && listener());
  const backgroundClock = createBackgroundClock(clock, subscribeToTick);
  const routeMonitor = createRouteMonitor(audioDevice, clock, handleRouteChange);
  const leases = new Set<{ use: AudioUse }>();
  let settings = DEFAULT_SETTINGS;
  let isInterrupted = false;
  let hasFailed = false;
  let restartCount = 0;
  let cancelIdleTimeout: CancelTimer | undefined;

  const getOutputRoute = (): OutputRoute => settings.outputRouteOverride ?? routeMonitor.getRoute();

  function handleRouteChange(): void {
    audioClock.resetMapping();
    events.emit("route-changed");
  }

  function reportFailure(): void {
    hasFailed = true;
    events.emit("clock-failed");
  }

  async function applyLeases(): Promise<boolean> {
    try {
      await controller.activateDevice(
        Array.from(leases, ({ use }) => use),
        settings.mixWithOtherApps,
      );
      return true;
    } catch {
      if (leases.size > 0) reportFailure();
      return false;
    }
  }

  function recoverAudio(): void {
    if (!isInterrupted && !hasFailed) return;
    isInterrupted = false;
    hasFailed = false;
    restartCount = 0;
    controller.invalidateActivation();
    void applyLeases();
  }

  function waitForClock(): Promise<boolean> {
    if (audioClock.isRunning()) return Promise.resolve(true);
    return new Promise((resolve) => {
      const unsubscribe = events.subscribe((event) => {
        if (event !== "clock-started" && event !== "clock-failed") return;
        unsubscribe();
        resolve(event === "clock-started");
      });
    });
  }

  function startIdleTimeout(): void {
    // Nothing plays, so a refusal to deactivate costs only battery, and the next lease activates again.
    cancelIdleTimeout = backgroundClock.startTimeout(
      () => void controller.deactivateDevice().catch(() => {}),
      IDLE_TIMEOUT_MS,
    );
  }

  function acquireLease(use: AudioUse): AudioLease {
    const lease = { use };
    leases.add(lease);
    cancelIdleTimeout?.();
    recoverAudio();
    return {
      ready: applyLeases().then((isActive) => isActive && waitForClock()),
      release() {
        if (!leases.delete(lease)) return;
        void applyLeases();
        if (leases.size === 0) startIdleTimeout();
      },
    };
  }

  function handleStall(): void {
    controller.invalidateActivation();
    if (isInterrupted || hasFailed || leases.size === 0) return;
    restartCount += 1;
    if (restartCount <= MAX_RESTART_COUNT) void applyLeases();
    else reportFailure();
  }

  audioClock.subscribe((event) => {
    if (event === "stalled") handleStall();
    if (event === "tick") routeMonitor.pollRoute();
    if (event === "started") {
      hasFailed = false;
      restartCount = 0;
      audioClock.getOutput().setVolume(settings.volume);
      events.emit("clock-started");
    }
  });

  audioDevice.subscribe((event) => {
    if (event === "interruption-began") isInterrupted = true;
    if (event === "interruption-ended") recoverAudio();
    if (event === "route-changed" || event === "output-disconnected") routeMonitor.refreshRoute();
    events.emit(event);
  });

  appLifecycle.subscribe((isInForeground) => {
    if (!isInForeground) return;
    routeMonitor.refreshRoute();
    // iOS does not always report the end of an interruption.
    recoverAudio();
  });

  return {
    backgroundClock,
    acquireLease,
    recoverAudio,
    applySettings(changedSettings) {
      settings = changedSettings;
      if (audioClock.isRunning()) audioClock.getOutput().setVolume(settings.volume);
      if (leases.size > 0 && !isInterrupted && !hasFailed) void applyLeases();
    },
    subscribe: events.subscribe,
    subscribeToTick,
    getOutput: audioClock.getOutput,
    isClockRunning: audioClock.isRunning,
    getPlaybackOffsetMs: () => audioClock.getOffsetMs() + settings.outputLatencyMs[getOutputRoute()],
    resetClockMapping: audioClock.resetMapping,
    getSampleRate: () => audioClock.getOutput().sampleRate,
    playLoop: (samples) => audioClock.getOutput().playFadedLoop(samples),
    getDetectedRoute: routeMonitor.getRoute,
    getOutputRoute,
  };
}
