import type { Services } from "../services";

export type AudioSession = object;

export function createAudioSession(services: Services): AudioSession {
  return {};
}
