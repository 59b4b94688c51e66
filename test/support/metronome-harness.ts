import type { MetronomeSettings } from "@/core/metronome/metronome-settings";
import type { Settings } from "@/core/settings/settings";
import { type AudioSession, createAudioSession } from "@/services/audio/audio-session";
import type { MetronomeState } from "@/stores/metronome-state";
import { createMetronomeStore, type MetronomeStore } from "@/stores/metronome-store";
import { createNoticeStore, type NoticeStore } from "@/stores/notice-store";
import { createSettingsStore } from "@/stores/settings-store";
import type { ClickOnset, FakeAudioDevice } from "@test/fakes/fake-audio-device";
import { createFakeServices, type FakeServices, type FakeServicesOptions } from "@test/fakes/fake-services";
import { createVirtualClock, type VirtualClock } from "@test/fakes/virtual-clock";

export interface MetronomeHarness {
  referenceClock: VirtualClock;
  services: FakeServices;
  audioDevice: FakeAudioDevice;
  audioSession: AudioSession;
  notices: NoticeStore;
  store: MetronomeStore;
  getState(): MetronomeState;
  updateAppSettings(changes: Partial<Settings>): void;
  advanceTime(durationMs: number): Promise<void>;
  /** Starts solo play with `settings` and returns the reference time of the first click, which is then just heard. */
  startClick(settings?: Partial<MetronomeSettings>): Promise<number>;
  /** Returns the rendered clicks' times after the first, in whole milliseconds. */
  getClickOffsetsMs(): number[];
}

type HarnessOptions = Omit<FakeServicesOptions, "referenceClock"> & { referenceClock?: VirtualClock };

/** One device's metronome store on the real engine, in simulated time and without screens. */
export async function createMetronomeHarness(options: HarnessOptions = {}): Promise<MetronomeHarness> {
  const { referenceClock = createVirtualClock() } = options;
  const services = createFakeServices({ ...options, referenceClock });
  const { audioDevice } = services;
  const audioSession = createAudioSession(services);
  const notices = createNoticeStore();
  const settings = createSettingsStore({ services, notices });
  const store = createMetronomeStore({ services, notices, settings, audioSession });
  await settings.getState().loadSettings();
  await store.getState().loadMetronome();

  return {
    referenceClock,
    services,
    audioDevice,
    audioSession,
    notices,
    store,
    getState: store.getState,
    updateAppSettings: settings.getState().updateSettings,
    advanceTime: referenceClock.advanceTime,
    async startClick(changes = {}) {
      const earlierCount = audioDevice.getScheduledOnsets().length;
      store.getState().updateSettings(changes);
      store.getState().startPlayback();
      while (store.getState().running) {
        await referenceClock.advanceTime(5);
        const onset = audioDevice.getScheduledOnsets()[earlierCount];
        if (onset) return onset.timeMs;
      }
      throw new Error("Playback stopped before its first click");
    },
    getClickOffsetsMs() {
      const onsets = audioDevice.getClickOnsets();
      return onsets.map(({ timeMs }) => Math.round(timeMs - onsets[0]!.timeMs));
    },
  };
}

export function getIntervalsMs(onsets: readonly ClickOnset[]): number[] {
  return onsets.slice(1).map(({ timeMs }, index) => timeMs - onsets[index]!.timeMs);
}
