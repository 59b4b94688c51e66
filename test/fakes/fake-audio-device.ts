import type { AudioDevice } from "@/services/audio/audio-device";
import type { Clock } from "@/services/system/clock";

export type FakeAudioDeviceOptions = object;
export type FakeAudioDevice = AudioDevice;

export function createFakeAudioDevice(referenceClock: Clock, options?: FakeAudioDeviceOptions): FakeAudioDevice {
  return {};
}
