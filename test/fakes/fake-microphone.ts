import type { Microphone } from "@/services/audio/microphone";
import type { Clock } from "@/services/system/clock";

export type FakeMicrophone = Microphone;

export function createFakeMicrophone(referenceClock: Clock): FakeMicrophone {
  return {};
}
