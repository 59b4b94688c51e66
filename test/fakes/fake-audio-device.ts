import { readFileSync } from "node:fs";
import path from "node:path";

import { resampleClick } from "@/core/metronome/click-set";
import type { OutputRoute } from "@/core/settings/settings";
import { createEmitter } from "@/core/shared/emitter";
import {
  type AudioCategory,
  type AudioDevice,
  type AudioDeviceEvent,
  type AudioFocus,
  TICK_INTERVAL_MS,
} from "@/services/audio/audio-device";
import type { Clock } from "@/services/system/clock";

import { listPlayedRuns, renderSources } from "./audio-rendering";
import { createFakeAudioClock, type FakeAudioClockOptions } from "./fake-audio-clock";
import { createFakeAudioGraph, type PlayedSource } from "./fake-audio-graph";
import { findSoundRuns, getPeak, type SoundRun } from "./sound-runs";
import { decodeWav } from "../../scripts/wav-file";

const SOUND_DIRECTORY = path.join(__dirname, "../../assets/sounds");

export interface FakeAudioDeviceOptions extends Partial<FakeAudioClockOptions> {
  /** The true time from rendering a sample to hearing it. */
  outputLatencyMs?: number;
}

export interface ClickOnset {
  /** When the click is heard, in reference time. */
  timeMs: number;
  /** The peak, after the volume. */
  level: number;
  durationMs: number;
}

export interface FakeAudioDevice extends AudioDevice {
  category: AudioCategory | null;
  focus: AudioFocus;
  notificationTitle: string | null;
  /** While true, the platform refuses to activate the session, as iOS does during a call. */
  isActivationRefused: boolean;
  /** While true, the JavaScript thread receives no audio clock tick. */
  isTickBlocked: boolean;
  readonly playedSources: readonly PlayedSource[];
  /** Returns the output between two frames of the audio clock; by default, all so far. */
  renderOutput(startFrame?: number, endFrame?: number): Float32Array;
  /** Returns the clicks found in the rendered output. */
  getClickOnsets(): ClickOnset[];
  /** Returns the same clicks source by source, without mixing, which suits a run of an hour. */
  getScheduledOnsets(): ClickOnset[];
  emitEvent(event: AudioDeviceEvent): void;
  /** Changes the route without an event, as on Android. */
  setOutputRoute(route: OutputRoute): void;
  /** Holds the audio clock until `resumeClock`, whatever the app does. */
  pauseClock(): void;
  resumeClock(): void;
  /** Stops the audio clock until the app restarts the context. */
  stallClock(): void;
}

export function createFakeAudioDevice(referenceClock: Clock, options: FakeAudioDeviceOptions = {}): FakeAudioDevice {
  const { sampleRate = 48_000, bufferFrameCount = 256, driftPpm = 0, outputLatencyMs = 0 } = options;
  const audioClock = createFakeAudioClock(referenceClock, { sampleRate, bufferFrameCount, driftPpm });
  const events = createEmitter<AudioDeviceEvent>();
  const playedSources: PlayedSource[] = [];
  const driver = { isResumed: false, isPaused: false, isStalled: false };
  let route: OutputRoute = "speaker";

  function updateDriver(changes: Partial<typeof driver>): void {
    Object.assign(driver, changes);
    audioClock.setRunning(driver.isResumed && !driver.isPaused && !driver.isStalled);
  }

  const graph = createFakeAudioGraph({
    sampleRate,
    getFrame: audioClock.getFrame,
    setRunning: (isResumed) => updateDriver({ isResumed, isStalled: driver.isStalled && isResumed }),
    onSourceStart: (source) => playedSources.push(source),
  });

  function createOnset({ startFrame, samples }: SoundRun, gain: number): ClickOnset {
    return {
      timeMs: audioClock.getReferenceTimeMs(startFrame) + outputLatencyMs,
      level: getPeak(samples) * gain,
      durationMs: (samples.length * 1000) / sampleRate,
    };
  }

  function listSourceOnsets(source: PlayedSource): ClickOnset[] {
    const runs = listPlayedRuns(source, 0, audioClock.getFrame());
    return runs.map((run) => createOnset(run, source.getGain(run.startFrame)));
  }

  const device: FakeAudioDevice = {
    category: null,
    focus: "none",
    notificationTitle: null,
    isActivationRefused: false,
    isTickBlocked: false,
    playedSources,
    getGraph: () => graph,
    async loadSample(sampleId) {
      const sound = decodeWav(readFileSync(path.join(SOUND_DIRECTORY, `${sampleId}.wav`)));
      return resampleClick(sound.samples, sound.sampleRate / sampleRate);
    },
    startTick: (_destination, listener) =>
      audioClock.startTick(() => device.isTickBlocked || listener(), TICK_INTERVAL_MS),
    async activateSession(category) {
      if (device.isActivationRefused) throw new Error("The audio session could not be activated");
      device.category = category;
    },
    deactivateSession: async () => void (device.category = null),
    setFocus: (focus) => void (device.focus = focus),
    setNotification: async (title) => void (device.notificationTitle = title),
    detectOutputRoute: async () => route,
    subscribe: events.subscribe,
    renderOutput: (startFrame = 0, endFrame = audioClock.getFrame()) =>
      renderSources(playedSources, startFrame, endFrame),
    getClickOnsets: () => findSoundRuns(device.renderOutput(), sampleRate).map((run) => createOnset(run, 1)),
    getScheduledOnsets: () =>
      playedSources.flatMap(listSourceOnsets).sort((first, second) => first.timeMs - second.timeMs),
    emitEvent: events.emit,
    setOutputRoute: (value) => void (route = value),
    pauseClock: () => updateDriver({ isPaused: true }),
    resumeClock: () => updateDriver({ isPaused: false }),
    stallClock: () => updateDriver({ isStalled: true }),
  };
  return device;
}
