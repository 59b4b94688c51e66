import type { AudioDevice } from "@/services/audio/audio-device";

export function createNativeAudioDevice(): AudioDevice {
  return {};
}
