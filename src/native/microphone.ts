import type { Microphone } from "@/services/audio/microphone";

export function createNativeMicrophone(): Microphone {
  return {};
}
