import {
  type AudioBufferSourceNode,
  AudioContext,
  AudioManager,
  type AudioNode,
  type IOSOption,
  type PlaybackControlName,
  PlaybackNotificationManager,
} from "react-native-audio-api";

import type { OutputRoute } from "@/core/settings/settings";
import { createEmitter } from "@/core/shared/emitter";
import {
  type AudioCategory,
  type AudioDevice,
  type AudioDeviceEvent,
  TICK_INTERVAL_MS,
} from "@/services/audio/audio-device";

import { SAMPLE_ASSETS } from "./audio-samples";

/** Pause also stops the click: headset buttons and Android's media controls offer no Stop. */
const NOTIFICATION_CONTROLS: [PlaybackControlName, boolean][] = [
  ["stop", true],
  ["pause", true],
  ["play", false],
  ["nextTrack", false],
  ["previousTrack", false],
  ["skipForward", false],
  ["skipBackward", false],
  ["seekTo", false],
];

const STOP_EVENTS = ["playbackNotificationStop", "playbackNotificationPause", "playbackNotificationDismissed"] as const;
const FOCUS_TYPES = { none: false, shared: "gainTransientMayDuck", exclusive: "gain" } as const;

// iOS port types, then Android's names. The library has only numbers for LE Audio (26, 27) and USB (11, 22).
// Android's "Bluetooth SCO", such as a watch, carries only calls.
const BLUETOOTH_OUTPUT_PATTERN = /^Bluetooth(?! SCO)|^AirPlay$|^Other \((26|27)\)$/;
const WIRED_OUTPUT_PATTERN = /^(Headphones|LineOut|USBAudio)$|^Wired |^Other \((11|22)\)$/;

async function detectOutputRoute(): Promise<OutputRoute> {
  const { currentOutputs, availableOutputs } = await AudioManager.getDevicesInfo();
  // Android does not name the output in use, and prefers a connected one to its speaker.
  const categories = (currentOutputs.length > 0 ? currentOutputs : availableOutputs).map(({ category }) => category);
  if (categories.some((category) => BLUETOOTH_OUTPUT_PATTERN.test(category))) return "bluetooth";
  return categories.some((category) => WIRED_OUTPUT_PATTERN.test(category)) ? "wired" : "speaker";
}

async function activateSession({ isRecording, mixWithOtherApps }: AudioCategory): Promise<void> {
  const recordingOptions: IOSOption[] = isRecording ? ["defaultToSpeaker", "allowBluetoothA2DP"] : [];
  // iOS treats an omitted field as nil, so all are passed.
  AudioManager.setAudioSessionOptions({
    iosCategory: isRecording ? "playAndRecord" : "playback",
    iosMode: "default",
    iosOptions: mixWithOtherApps ? [...recordingOptions, "mixWithOthers"] : recordingOptions,
    iosAllowHaptics: true,
    iosNotifyOthersOnDeactivation: true,
  });
  await AudioManager.setAudioSessionActivity(true);
}

async function setNotification(title: string | null): Promise<void> {
  if (title === null) return PlaybackNotificationManager.hide();
  await PlaybackNotificationManager.show({ title, artist: "Attacca", state: "playing", speed: 1 });
  // Android starts without controls, and iOS with those of a music player.
  await Promise.all(NOTIFICATION_CONTROLS.map((control) => PlaybackNotificationManager.enableControl(...control)));
}

export function createNativeAudioDevice(): AudioDevice {
  const events = createEmitter<AudioDeviceEvent>();
  let context: AudioContext | null = null;
  /** The library drops a node's callbacks when the node is garbage collected. */
  let tickSource: AudioBufferSourceNode | null = null;

  const getContext = (): AudioContext => (context ??= new AudioContext());

  AudioManager.addSystemEventListener("interruption", ({ type }) => events.emit(`interruption-${type}`));
  AudioManager.addSystemEventListener("routeChange", ({ reason }) =>
    events.emit(reason === "OldDeviceUnavailable" ? "output-disconnected" : "route-changed"),
  );
  for (const name of STOP_EVENTS) {
    PlaybackNotificationManager.addEventListener(name, () => events.emit("stop-requested"));
  }

  return {
    getGraph: getContext,
    async loadSample(sampleId) {
      const buffer = await getContext().decodeAudioData(SAMPLE_ASSETS[sampleId]);
      // The channel data is a view of the buffer's native memory.
      return buffer.getChannelData(0).slice();
    },
    startTick(destination: AudioNode, listener) {
      const { sampleRate } = getContext();
      tickSource = getContext().createBufferSource();
      tickSource.buffer = getContext().createBuffer(1, sampleRate, sampleRate);
      tickSource.loop = true;
      tickSource.onPositionChangedInterval = TICK_INTERVAL_MS;
      tickSource.onPositionChanged = listener;
      tickSource.connect(destination);
      tickSource.start();
    },
    activateSession,
    deactivateSession: () => AudioManager.setAudioSessionActivity(false),
    setFocus: (focus) => AudioManager.observeAudioInterruptions(FOCUS_TYPES[focus]),
    setNotification,
    detectOutputRoute,
    subscribe: events.subscribe,
  };
}
