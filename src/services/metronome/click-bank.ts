import { type ClickSet, createClickSet } from "@/core/metronome/click-set";
import { SAMPLE_IDS, type SampleId } from "@/core/metronome/click-sounds";

import type { AudioDevice } from "../audio/audio-device";

export type ClickBank = Record<SampleId, ClickSet>;

/** Loads every sound, so that a change of sound never waits for a file. */
export async function loadClickBank(audioDevice: AudioDevice): Promise<ClickBank> {
  const entries = await Promise.all(
    SAMPLE_IDS.map(async (sampleId) => [sampleId, createClickSet(await audioDevice.loadSample(sampleId))]),
  );
  return Object.fromEntries(entries);
}
