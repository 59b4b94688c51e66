import type { Microphone } from "@/services/audio/microphone";

export function createPreviewMicrophone(parameters: URLSearchParams): Microphone {
  return {};
}
