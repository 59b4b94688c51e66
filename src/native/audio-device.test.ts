import { AudioContext, AudioManager, PlaybackNotificationManager } from "react-native-audio-api";

import { createNativeAudioDevice } from "./audio-device";

const mockListeners = new Map();
const mockNotification = { title: null, controls: new Set() };

jest.mock("react-native-audio-api", () => ({
  AudioContext: jest.fn(() => ({
    sampleRate: 48_000,
    createBuffer: (_channelCount, length) => ({ length }),
    createBufferSource: jest.fn(() => ({ connect: jest.fn(), start: jest.fn() })),
    decodeAudioData: jest.fn(),
  })),
  AudioManager: {
    addSystemEventListener: (name, listener) => mockListeners.set(name, listener),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    getDevicesInfo: jest.fn(),
  },
  PlaybackNotificationManager: {
    addEventListener: (name, listener) => mockListeners.set(name, listener),
    // Like iOS, a new notification has the controls of a music player.
    async show({ title }) {
      const controls = new Set([
        "play",
        "pause",
        "nextTrack",
        "previousTrack",
        "skipForward",
        "skipBackward",
        "seekTo",
      ]);
      Object.assign(mockNotification, { title, controls });
    },
    enableControl: async (name, isEnabled) => mockNotification.controls[isEnabled ? "add" : "delete"](name),
    hide: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

test("creates one context, and only on first use", () => {
  const device = createNativeAudioDevice();
  expect(AudioContext).not.toHaveBeenCalled();
  expect(device.getGraph()).toBe(device.getGraph());
});

test.each([
  [{ isRecording: false, mixWithOtherApps: true }, "playback", ["mixWithOthers"]],
  [{ isRecording: false, mixWithOtherApps: false }, "playback", []],
  [{ isRecording: true, mixWithOtherApps: false }, "playAndRecord", ["defaultToSpeaker", "allowBluetoothA2DP"]],
])("passes every session option for %o", async (category, iosCategory, iosOptions) => {
  await createNativeAudioDevice().activateSession(category);
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosCategory, iosOptions, iosMode: "default", iosAllowHaptics: true }),
  );
});

test("rejects when the platform refuses the session", async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error("Insufficient priority"));
  const activation = createNativeAudioDevice().activateSession({ isRecording: false, mixWithOtherApps: true });
  await expect(activation).rejects.toThrow("Insufficient priority");
});

test.each([
  ["shared", "gainTransientMayDuck"],
  ["exclusive", "gain"],
  ["none", false],
])("requests %s focus as %s", (focus, expectedParameter) => {
  createNativeAudioDevice().setFocus(focus);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(expectedParameter);
});

test("shows a notification with only the controls that stop the click", async () => {
  await createNativeAudioDevice().setNotification("Metronome");
  expect(mockNotification).toEqual({ title: "Metronome", controls: new Set(["stop", "pause"]) });
});

test("hides the notification", async () => {
  await createNativeAudioDevice().setNotification(null);
  expect(PlaybackNotificationManager.hide).toHaveBeenCalled();
});

test.each([
  ["interruption", { type: "began" }, "interruption-began"],
  ["interruption", { type: "ended" }, "interruption-ended"],
  ["routeChange", { reason: "OldDeviceUnavailable" }, "output-disconnected"],
  ["routeChange", { reason: "CategoryChange" }, "route-changed"],
  ["playbackNotificationStop", {}, "stop-requested"],
  ["playbackNotificationPause", {}, "stop-requested"],
])("reports %s %o as %s", (name, payload, expectedEvent) => {
  const listener = jest.fn();
  createNativeAudioDevice().subscribe(listener);
  mockListeners.get(name)(payload);
  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test.each([
  [["Speaker"], ["BluetoothA2DPOutput"], "speaker"],
  [["Headphones"], [], "wired"],
  [["BluetoothA2DPOutput"], [], "bluetooth"],
  [[], ["Built-in Earpiece", "Built-in Speaker", "Other (18)"], "speaker"],
  [[], ["Built-in Speaker", "Other (22)"], "wired"],
  [[], ["Built-in Speaker", "Bluetooth A2DP"], "bluetooth"],
  [[], ["Built-in Speaker", "Bluetooth SCO"], "speaker"],
])("names current outputs %j with available outputs %j as %s", async (current, available, expectedRoute) => {
  const listDevices = (categories) => categories.map((category) => ({ category }));
  AudioManager.getDevicesInfo.mockResolvedValue({
    currentOutputs: listDevices(current),
    availableOutputs: listDevices(available),
  });
  expect(await createNativeAudioDevice().detectOutputRoute()).toBe(expectedRoute);
});

test("copies a decoded sound out of native memory", async () => {
  const device = createNativeAudioDevice();
  const nativeMemory = Float32Array.of(0.5, -0.5);
  device.getGraph().decodeAudioData.mockResolvedValue({ getChannelData: () => nativeMemory });
  const samples = await device.loadSample("click");
  nativeMemory.fill(0);
  expect([...samples]).toEqual([0.5, -0.5]);
});

test("ticks from the position events of a looping source", () => {
  const device = createNativeAudioDevice();
  const listener = jest.fn();
  device.startTick({}, listener);
  const source = device.getGraph().createBufferSource.mock.results[0].value;
  expect(source).toMatchObject({ loop: true, onPositionChangedInterval: 100, onPositionChanged: listener });
  expect(source.start).toHaveBeenCalled();
});
