import type { AudioDevice } from "@/services/audio/audio-device";

export function createPreviewAudioDevice(parameters: URLSearchParams): AudioDevice {
  return {};
}
