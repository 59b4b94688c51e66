import { AudioManager, AudioRecorder } from "react-native-audio-api";

import type { Microphone } from "@/services/audio/microphone";

/** One hop of the detector at 48 kHz. */
const BLOCK_LENGTH = 1024;
const PERMISSION_RESULTS = { Granted: "granted", Denied: "denied", Undetermined: "dismissed" } as const;

/** The recorder reports a failure as a result, and does not throw. */
function assertSuccess(operation: string, result: { status: "success" } | { status: "error"; message: string }): void {
  if (result.status === "error") throw new Error(`AudioRecorder.${operation} failed: ${result.message}`);
}

export function createNativeMicrophone(): Microphone {
  // Created on first use, and then kept: collecting a recorder stops it.
  let recorder: AudioRecorder | undefined;

  return {
    // On Android, a check cannot tell a permanent denial from a first launch. Only a request can.
    hasPermission: async () => (await AudioManager.checkRecordingPermissions()) === "Granted",
    requestPermission: async () => PERMISSION_RESULTS[await AudioManager.requestRecordingPermissions()],
    async start(listener) {
      recorder ??= new AudioRecorder();
      const sampleRate = AudioManager.getDevicePreferredSampleRate();
      // `stop` unregisters both callbacks, so each start registers them again.
      const registration = recorder.onAudioReady(
        { sampleRate, bufferLength: BLOCK_LENGTH, channelCount: 1 },
        ({ buffer, numFrames }) => listener.onBlock(buffer.getChannelData(0).subarray(0, numFrames), sampleRate),
      );
      assertSuccess("onAudioReady", registration);
      recorder.onError(() => listener.onError());
      assertSuccess("start", await recorder.start());
    },
    async stop() {
      // The only failure is that the recorder had already stopped.
      await recorder?.stop();
    },
  };
}
