import { shallow } from "zustand/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";

import { findInstrument } from "@/core/tuner/instrument-presets";
import { measureReading } from "@/core/tuner/measurement";
import type { PitchFrame } from "@/core/tuner/pitch-source";
import { EMPTY_STRING_PROGRESS, type StringProgress, updateStringProgress } from "@/core/tuner/string-progress";
import { createDisplayUpdater, IDLE_DISPLAY, type TunerDisplay } from "@/core/tuner/tuner-display";
import { DEFAULT_TUNER_PREFERENCES, type TunerPreferences } from "@/core/tuner/tuner-preferences";
import { getStringMidis, getTargetFrequencyHz, type TunerSetup } from "@/core/tuner/tuner-setup";
import type { AudioSession } from "@/services/audio/audio-session";
import { type CaptureStatus, createPitchCapture } from "@/services/audio/pitch-capture";
import { createReferenceTonePlayer } from "@/services/audio/reference-tone-player";
import type { Services } from "@/services/services";
import { TUNER_PREFERENCES_COLLECTION } from "@/services/storage/tuner-preferences-collection";

import type { MetronomeStore } from "./metronome-store";
import type { NoticeStore } from "./notice-store";
import type { SettingsStore } from "./settings-store";
import { createStoredValue } from "./stored-value";
import type { TuningStore } from "./tuning-store";

export interface TunerState {
  isLoaded: boolean;
  preferences: TunerPreferences;
  /** Derived from `preferences`, the custom tunings and the settings. */
  setup: TunerSetup;
  status: CaptureStatus;
  display: TunerDisplay;
  lockedStringIndex: number | null;
  stringProgress: StringProgress;
  isReferenceToneOn: boolean;
  loadTuner(): Promise<void>;
  updatePreferences(changes: Partial<TunerPreferences>): void;
  /** Listens, while the app is in front, until the returned function is called. Each visible tuner calls it. */
  openTuner(): () => void;
  retryMicrophone(): void;
  /** A drone that is on moves to that string. */
  toggleStringLock(stringIndex: number): void;
  setReferenceToneOn(isOn: boolean): void;
}

export type TunerStore = StoreApi<TunerState>;

interface TunerStoreDependencies {
  services: Pick<Services, "keyValueStore" | "clock" | "microphone" | "appLifecycle" | "keepAwake">;
  notices: NoticeStore;
  settings: SettingsStore;
  audioSession: AudioSession;
  metronome: MetronomeStore;
  tunings: TuningStore;
}

const RESET_STRINGS = { lockedStringIndex: null, stringProgress: EMPTY_STRING_PROGRESS };

function getReferenceToneHz({ isReferenceToneOn, preferences, setup }: TunerState): number | null {
  return isReferenceToneOn ? getTargetFrequencyHz(preferences.referenceToneMidi, setup) : null;
}

export function createTunerStore(dependencies: TunerStoreDependencies): TunerStore {
  const { services, notices, settings, audioSession, metronome, tunings } = dependencies;
  const storedPreferences = createStoredValue({
    services,
    notices,
    collection: TUNER_PREFERENCES_COLLECTION,
    displayName: "tuner settings",
  });
  let updateDisplay = createDisplayUpdater();
  let visibleTunerCount = 0;
  let releaseKeepAwake: (() => void) | null = null;

  const store = createStore<TunerState>((set, get) => ({
    isLoaded: false,
    preferences: DEFAULT_TUNER_PREFERENCES,
    setup: getSetup(DEFAULT_TUNER_PREFERENCES),
    status: "off",
    display: IDLE_DISPLAY,
    ...RESET_STRINGS,
    isReferenceToneOn: false,
    async loadTuner() {
      applyPreferences((await storedPreferences.loadValue()) ?? DEFAULT_TUNER_PREFERENCES);
      set({ isLoaded: true });
    },
    updatePreferences(changes) {
      applyPreferences({ ...get().preferences, ...changes });
      storedPreferences.saveValue(get().preferences);
    },
    openTuner() {
      if (!get().isLoaded) void tunings.getState().loadTunings().then(get().loadTuner);
      visibleTunerCount += 1;
      updateActivity();
      return () => {
        visibleTunerCount -= 1;
        updateActivity();
      };
    },
    retryMicrophone: () => capture.retry(),
    toggleStringLock(stringIndex) {
      const { lockedStringIndex, isReferenceToneOn, setup, updatePreferences } = get();
      set({ lockedStringIndex: stringIndex === lockedStringIndex ? null : stringIndex });
      const referenceToneMidi = getStringMidis(setup.instrument)[stringIndex];
      if (isReferenceToneOn && referenceToneMidi !== undefined) updatePreferences({ referenceToneMidi });
    },
    setReferenceToneOn: (isReferenceToneOn) => set({ isReferenceToneOn }),
  }));

  const capture = createPitchCapture({
    services,
    audioSession,
    inputs: {
      getReferenceA4: () => store.getState().setup.referenceA4,
      getReferenceToneHz: () => getReferenceToneHz(store.getState()),
      // A wired output does not reach the microphone. A Bluetooth one may be a speaker.
      getClickTimesMs: (startTimeMs, endTimeMs) =>
        audioSession.getOutputRoute() === "wired" ? [] : metronome.getState().getClickTimesMs(startTimeMs, endTimeMs),
    },
    onFrame: handleFrame,
    onStatusChange(status) {
      updateDisplay = createDisplayUpdater();
      store.setState({ status, display: IDLE_DISPLAY });
      releaseKeepAwake?.();
      const shouldKeepAwake = status === "listening" && settings.getState().settings.keepAwake;
      releaseKeepAwake = shouldKeepAwake ? services.keepAwake.acquireLock("tuner") : null;
    },
  });

  const referenceTonePlayer = createReferenceTonePlayer({
    audioSession,
    onStopNeeded(reason) {
      store.setState({ isReferenceToneOn: false });
      if (reason === "failed") notices.getState().showError("The drone couldn't start. Try again.");
    },
  });

  function getSetup({ instrumentId, noteNaming, pureFifths }: TunerPreferences): TunerSetup {
    const instrument = findInstrument(instrumentId, tunings.getState().tunings);
    return { instrument, noteNaming, pureFifths, referenceA4: settings.getState().settings.referenceA4 };
  }

  function applyPreferences(preferences = store.getState().preferences): void {
    const previousSetup = store.getState().setup;
    const setup = getSetup(preferences);
    const hasSameTargets = shallow({ ...previousSetup, noteNaming: setup.noteNaming }, setup);
    store.setState({ preferences, setup, ...(!hasSameTargets && RESET_STRINGS) });
  }

  function handleFrame(frame: PitchFrame): void {
    const { setup, lockedStringIndex, stringProgress, isReferenceToneOn } = store.getState();
    const measurement = frame.reading && measureReading(frame.reading, setup, lockedStringIndex);
    const display = updateDisplay(frame, measurement);
    if (display === null) return;
    // The drone is filtered out, but what a distorting speaker adds to it would be exactly in tune.
    const heardMeasurement = display.isLive && !isReferenceToneOn ? display.measurement : null;
    store.setState({ display, stringProgress: updateStringProgress(stringProgress, heardMeasurement, frame.timeMs) });
  }

  function updateActivity(): void {
    const isActive = visibleTunerCount > 0 && services.appLifecycle.isInForeground();
    capture.setActive(isActive);
    if (!isActive) store.setState({ ...RESET_STRINGS, isReferenceToneOn: false });
  }

  store.subscribe((state) => referenceTonePlayer.setFrequency(getReferenceToneHz(state)));
  settings.subscribe(() => applyPreferences());
  tunings.subscribe(() => applyPreferences());
  services.appLifecycle.subscribe(updateActivity);
  return store;
}
