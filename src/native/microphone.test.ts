import { AudioManager, AudioRecorder } from "react-native-audio-api";

import { createNativeMicrophone } from "./microphone";

/** As in the library, failures resolve to a result, and `stop` unregisters both callbacks. */
jest.mock("react-native-audio-api", () => ({
  AudioManager: {
    getDevicePreferredSampleRate: jest.fn(() => 48_000),
    checkRecordingPermissions: jest.fn(),
    requestRecordingPermissions: jest.fn(),
  },
  AudioRecorder: jest.fn(() => ({
    isRunning: false,
    onAudioReady(options, callback) {
      Object.assign(this, { options, audioCallback: callback });
      return { status: "success" };
    },
    onError(callback) {
      this.errorCallback = callback;
    },
    async start() {
      if (this.isRunning) return { status: "error", message: "Already recording" };
      this.isRunning = true;
      return { status: "success" };
    },
    async stop() {
      if (!this.isRunning) return { status: "error", message: "Not recording" };
      Object.assign(this, { isRunning: false, audioCallback: null, errorCallback: null });
      return { status: "success" };
    },
  })),
}));

const listener = { onBlock: jest.fn(), onError: jest.fn() };
const getRecorder = () => AudioRecorder.mock.results[0].value;
let microphone;

function deliverBlock(samples, numFrames = samples.length) {
  getRecorder().audioCallback?.({ buffer: { getChannelData: () => Float32Array.from(samples) }, numFrames, when: 0 });
}

beforeEach(() => {
  jest.clearAllMocks();
  microphone = createNativeMicrophone();
});

test("no recorder exists before the first start", async () => {
  await microphone.stop();
  expect(AudioRecorder).not.toHaveBeenCalled();
});

test("each start requests one channel at the device's present rate", async () => {
  await microphone.start(listener);
  await microphone.stop();
  AudioManager.getDevicePreferredSampleRate.mockReturnValueOnce(44_100);
  await microphone.start(listener);
  expect(getRecorder().options).toMatchObject({ sampleRate: 44_100, channelCount: 1 });
});

test("blocks and errors still arrive after a restart", async () => {
  await microphone.start(listener);
  await microphone.stop();
  await microphone.start(listener);
  deliverBlock([1, 2]);
  getRecorder().errorCallback({ message: "Disconnected" });
  expect(listener.onBlock).toHaveBeenCalledWith(Float32Array.of(1, 2), 48_000);
  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test("a short block is cut to its frame count", async () => {
  await microphone.start(listener);
  deliverBlock([1, 2, 0, 0], 2);
  expect(listener.onBlock.mock.calls[0][0]).toHaveLength(2);
});

test("an error result rejects the start", async () => {
  await microphone.start(listener);
  await expect(microphone.start(listener)).rejects.toThrow("Already recording");
});

test.each([
  ["Granted", true, "granted"],
  ["Denied", false, "denied"],
  ["Undetermined", false, "dismissed"],
])("the library's %s means permitted: %s, and as an answer: %s", async (status, isPermitted, result) => {
  AudioManager.checkRecordingPermissions.mockResolvedValue(status);
  AudioManager.requestRecordingPermissions.mockResolvedValue(status);
  expect([await microphone.hasPermission(), await microphone.requestPermission()]).toEqual([isPermitted, result]);
});
