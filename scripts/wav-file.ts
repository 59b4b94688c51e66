import { WaveFile } from "wavefile";

const FULL_SCALE = 32_767;

/** Returns a mono 16-bit PCM file. `samples` must be within [-1, 1]. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array {
  const file = new WaveFile();
  file.fromScratch(
    1,
    sampleRate,
    "16",
    Int16Array.from(samples, (sample) => Math.round(sample * FULL_SCALE)),
  );
  return file.toBuffer();
}

/** Reads a mono 16-bit PCM file. */
export function decodeWav(bytes: Uint8Array): { samples: Float32Array; sampleRate: number } {
  const file = new WaveFile(bytes);
  const { sampleRate, numChannels } = file.fmt as { sampleRate: number; numChannels: number };
  if (numChannels !== 1 || file.bitDepth !== "16") {
    throw new Error(`Expected mono 16-bit PCM, got numChannels=${numChannels} and bitDepth=${file.bitDepth}`);
  }
  return { samples: Float32Array.from(file.getSamples(), (sample) => sample / FULL_SCALE), sampleRate };
}
