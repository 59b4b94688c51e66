import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_METRONOME_SETTINGS, mergeSettings, type MetronomeSettings } from "@/core/metronome/metronome-settings";
import { isDeepEqual } from "@/core/shared/is-deep-equal";
import type { AudioSession } from "@/services/audio/audio-session";
import { createPlayback } from "@/services/metronome/playback";
import { createTimelinePlayer } from "@/services/metronome/timeline-player";
import type { Services } from "@/services/services";
import { METRONOME_COLLECTION } from "@/services/storage/metronome-collection";

import { connectMetronomeEffects } from "./metronome-effects";
import type { MetronomeState, MetronomeValues } from "./metronome-state";
import { createSyncActions } from "./metronome-sync-actions";
import type { NoticeStore } from "./notice-store";
import type { SettingsStore } from "./settings-store";
import { createStoredValue } from "./stored-value";

const INITIAL_VALUES: MetronomeValues = {
  settings: DEFAULT_METRONOME_SETTINGS,
  activeSettings: DEFAULT_METRONOME_SETTINGS,
  displayedBpm: DEFAULT_METRONOME_SETTINGS.bpm,
  presetId: null,
  running: false,
  pendingChange: null,
  mode: "solo",
  isLocked: false,
  isMuted: false,
  hasAudioError: false,
  beatAnchor: [],
  detectedOutputRoute: "speaker",
  outputRoute: "speaker",
};

export type MetronomeStore = StoreApi<MetronomeState>;

interface MetronomeStoreDependencies {
  services: Pick<Services, "audioDevice" | "clock" | "appLifecycle" | "haptics" | "keepAwake" | "keyValueStore">;
  notices: NoticeStore;
  settings: SettingsStore;
  audioSession: AudioSession;
}

export function createMetronomeStore(dependencies: MetronomeStoreDependencies): MetronomeStore {
  const { services, notices, settings: appSettings, audioSession } = dependencies;
  const displayName = "metronome settings";
  const storedValue = createStoredValue({ services, notices, collection: METRONOME_COLLECTION, displayName });
  const player = createTimelinePlayer(services, audioSession);
  const playback = createPlayback({
    services,
    audioSession,
    player,
    getSettings: () => store.getState().settings,
    onOutputResult: (isOpen) => publishValues({ hasAudioError: !isOpen }),
  });
  let isLoaded = false;

  /** Sets `changes` and the values that follow from the playback. Notifies nobody if all are unchanged. */
  function publishValues(changes: Partial<MetronomeValues> = {}): void {
    const state = store.getState();
    const { settings = state.settings, displayedBpm = state.displayedBpm } = changes;
    const { activeSettings, targetBpm, ...status } = playback.getStatus();
    const followsRamp = status.running && settings.practice.tempoRamp !== null;
    const values = {
      ...changes,
      ...status,
      activeSettings: activeSettings ?? settings,
      displayedBpm: followsRamp ? (targetBpm ?? displayedBpm) : settings.bpm,
      detectedOutputRoute: audioSession.getDetectedRoute(),
      outputRoute: audioSession.getOutputRoute(),
    };
    // Runs on every audio clock tick, for which zustand's `shallow` is too slow.
    const keys = Object.keys(values) as (keyof MetronomeValues)[];
    if (keys.some((key) => values[key] !== state[key])) store.setState(values);
  }

  function saveSettings(): void {
    const { settings, presetId } = store.getState();
    // Loading the app's settings applies the default sound, and that must not overwrite what is still to be loaded.
    if (isLoaded) storedValue.saveValue({ settings, presetId });
  }

  function updateSettings(changes: Partial<MetronomeSettings>): void {
    const { settings: previous, displayedBpm, isLocked } = store.getState();
    if (isLocked) return;
    const settings = mergeSettings(previous, changes);
    const { tempoRamp } = settings.practice;
    const keepsTempo =
      tempoRamp !== null && changes.bpm === undefined && isDeepEqual(tempoRamp, previous.practice.tempoRamp);
    if (isDeepEqual(settings, previous) && (keepsTempo || settings.bpm === displayedBpm)) return;

    playback.changeSettings({ settings, keepsTempo });
    publishValues({ settings, displayedBpm: keepsTempo ? displayedBpm : settings.bpm });
    saveSettings();
  }

  function setPresetId(presetId: string | null): void {
    publishValues({ presetId });
    saveSettings();
  }

  function startPlayback(): void {
    if (store.getState().isLocked) return;
    playback.startPlayback();
    publishValues(store.getState().mode === "solo" ? { hasAudioError: false } : {});
  }

  function stopPlayback(): void {
    if (!store.getState().isLocked) playback.stopPlayback();
  }

  const store: MetronomeStore = createStore<MetronomeState>((_, get) => ({
    ...INITIAL_VALUES,
    ...createSyncActions({ audioSession, player, playback, getValues: get, publishValues, saveSettings }),
    updateSettings,
    setPresetId,
    startPlayback,
    stopPlayback,
    setDragging: playback.setDragging,
    async loadMetronome() {
      const { settings, presetId } = (await storedValue.loadValue()) ?? INITIAL_VALUES;
      const soundId = presetId === null ? appSettings.getState().settings.defaultSoundId : settings.soundId;
      publishValues({ settings: { ...settings, soundId }, presetId });
      isLoaded = true;
    },
    adjustBpm: (deltaBpm) => updateSettings({ bpm: get().displayedBpm + deltaBpm }),
    loadPreset(preset) {
      if (get().isLocked) return;
      updateSettings(preset);
      setPresetId(preset.id);
    },
    togglePlayback: () => (get().running ? stopPlayback() : startPlayback()),
    retryAudio: () => (get().mode === "solo" ? startPlayback() : playback.reopenOutput()),
    previewSound(soundId) {
      if (!get().running || get().isMuted) playback.previewSound(soundId);
    },
    getClickTimesMs: (startTimeMs, endTimeMs) =>
      get().isMuted ? [] : player.listLocalClicks(startTimeMs, endTimeMs).map(({ timeMs }) => timeMs),
  }));

  player.subscribe(publishValues);
  connectMetronomeEffects({ ...dependencies, store, player, publishValues });
  return store;
}
