import { Asset } from "expo-asset";

import { OUTPUT_ROUTES } from "@/core/settings/settings";
import { SAMPLE_ASSETS } from "@/native/audio-samples";
import type { AudioDevice } from "@/services/audio/audio-device";

import { startAudioTap } from "./audio-tap";

/**
 * Browser Web Audio. `?audio=failed` refuses the session, and `?outputRoute=bluetooth` names the route.
 * The clicks that it renders are listed in `window.clickOnsets`.
 */
export function createPreviewAudioDevice(parameters: URLSearchParams): AudioDevice {
  const route = OUTPUT_ROUTES.find((candidate) => candidate === parameters.get("outputRoute")) ?? "speaker";
  let context: AudioContext | null = null;
  const getContext = (): AudioContext => (context ??= new AudioContext());

  // A browser holds back a context that is resumed before the first gesture, as after a reload of the tuner.
  window.addEventListener("pointerup", () => void context?.resume(), { once: true });

  return {
    getGraph: getContext,
    async loadSample(sampleId) {
      const response = await fetch(Asset.fromModule(SAMPLE_ASSETS[sampleId]).uri);
      return (await getContext().decodeAudioData(await response.arrayBuffer())).getChannelData(0);
    },
    startTick: (destination: AudioNode, listener) => void startAudioTap(getContext(), destination, listener),
    async activateSession() {
      if (parameters.get("audio") === "failed") throw new Error("The audio session is refused by ?audio=failed");
    },
    async deactivateSession() {},
    setFocus() {},
    async setNotification() {},
    detectOutputRoute: async () => route,
    subscribe: () => () => {},
  };
}
