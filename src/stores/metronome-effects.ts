import type { StoreApi } from "zustand/vanilla";

import type { AudioSession } from "@/services/audio/audio-session";
import { startBeatHaptics } from "@/services/metronome/beat-haptics";
import type { TimelinePlayer } from "@/services/metronome/timeline-player";
import type { Services } from "@/services/services";

import type { MetronomeState, MetronomeValues } from "./metronome-state";
import type { NoticeStore } from "./notice-store";
import type { SettingsStore } from "./settings-store";

interface MetronomeEffectDependencies {
  services: Pick<Services, "clock" | "appLifecycle" | "haptics" | "keepAwake">;
  notices: NoticeStore;
  settings: SettingsStore;
  audioSession: AudioSession;
  player: TimelinePlayer;
  store: StoreApi<MetronomeState>;
  publishValues(changes?: Partial<MetronomeValues>): void;
}

function followAppSettings({ settings, audioSession, store, publishValues }: MetronomeEffectDependencies): void {
  audioSession.applySettings(settings.getState().settings);
  settings.subscribe(({ settings: current }, { settings: previous }) => {
    audioSession.applySettings(current);
    publishValues();
    const { presetId, updateSettings } = store.getState();
    if (current.defaultSoundId !== previous.defaultSoundId && presetId === null) {
      updateSettings({ soundId: current.defaultSoundId });
    }
  });
}

/** A call, unplugged headphones or a lock-screen Stop ends solo play. In a sync session it mutes this device. */
function followAudioSession({ audioSession, store, publishValues }: MetronomeEffectDependencies): void {
  let isMutedByInterruption = false;

  audioSession.subscribe((event) => {
    const { mode, running, isMuted, hasAudioError, stopPlayback, setMuted, retryAudio } = store.getState();
    switch (event) {
      case "interruption-began":
      case "output-disconnected":
      case "stop-requested":
        isMutedByInterruption =
          mode !== "solo" && event === "interruption-began" && (isMutedByInterruption || !isMuted);
        if (mode === "solo") stopPlayback();
        else setMuted(true);
        break;
      case "interruption-ended":
        if (isMutedByInterruption) setMuted(false);
        break;
      case "clock-failed":
        if (running || mode !== "solo") publishValues({ hasAudioError: true });
        break;
      case "clock-started":
        if (hasAudioError && mode !== "solo") retryAudio();
        break;
      case "route-changed":
        publishValues();
    }
  });
  store.subscribe(({ isMuted }) => {
    if (!isMuted) isMutedByInterruption = false;
  });
}

function reportAudioErrors({ notices, store }: MetronomeEffectDependencies): void {
  store.subscribe(({ hasAudioError, mode, stopPlayback }, previous) => {
    if (!hasAudioError || previous.hasAudioError) return;
    if (mode === "solo") stopPlayback();
    notices.getState().showError("The sound isn't playing. Another app or a call may be using the audio.");
  });
}

function keepAwakeWhileRunning({ services, settings, store }: MetronomeEffectDependencies): void {
  let releaseLock: (() => void) | null = null;

  function updateLock(): void {
    if (store.getState().running && settings.getState().settings.keepAwake) {
      releaseLock ??= services.keepAwake.acquireLock("metronome");
    } else {
      releaseLock?.();
      releaseLock = null;
    }
  }
  store.subscribe(updateLock);
  settings.subscribe(updateLock);
}

/** Connects the metronome store to the app's settings and to the device. */
export function connectMetronomeEffects(dependencies: MetronomeEffectDependencies): void {
  const { services, player, store, settings } = dependencies;
  followAppSettings(dependencies);
  followAudioSession(dependencies);
  reportAudioErrors(dependencies);
  keepAwakeWhileRunning(dependencies);
  startBeatHaptics(services, player, () => store.getState().running && settings.getState().settings.haptics);
}
