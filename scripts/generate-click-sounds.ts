// Synthesises the bundled click sounds. The output is the same on every run.
import { writeFileSync } from "node:fs";
import path from "node:path";

import { SAMPLE_IDS, type SampleId } from "@/core/metronome/click-sounds";

import { getSpeakerLoudnessDb } from "./speaker-loudness";
import { encodeWav } from "./wav-file";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/sounds");
const SAMPLE_RATE = 48_000;
/** Below full scale, since resampling to the device's rate can overshoot. */
const MAX_PEAK = 0.9;
const FADE_OUT_MS = 4;

/** An exponentially decaying sinusoid. It starts at its peak, so the onset is the first frame. */
type Mode = [frequencyHz: number, amplitude: number, decayMs: number];

interface Recipe {
  durationMs: number;
  modes: Mode[];
  /** Saturation. It raises the loudness of a short sound without raising its peak. */
  drive: number;
}

/** Many modes with no common period and alternating signs, which sound as a burst of noise between the two bounds. */
function createNoiseModes(lowHz: number, highHz: number, amplitude: number, decayMs: number): Mode[] {
  const modeCount = 24;
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  return Array.from({ length: modeCount }, (_, index) => [
    lowHz * (highHz / lowHz) ** ((index * goldenRatio) % 1),
    index % 3 === 1 ? -amplitude : amplitude,
    decayMs,
  ]);
}

// Phone speakers give little below 500 Hz, and a subdivision plays a minor third lower than its recipe.
const RECIPES: Record<SampleId, Recipe> = {
  click: { durationMs: 18, drive: 5, modes: createNoiseModes(1200, 6500, 1, 3.5) },
  wood: {
    durationMs: 40,
    drive: 4,
    modes: [
      [1050, 1, 7],
      [1660, 0.5, 4],
      [2760, 0.4, 2.5],
      [4420, 0.25, 1.2],
    ],
  },
  clave: {
    durationMs: 48,
    drive: 0.5,
    modes: [
      [2350, 1, 10],
      [6100, 0.2, 2],
    ],
  },
  rim: { durationMs: 32, drive: 5, modes: [[930, 0.7, 5], [1870, 1, 5], ...createNoiseModes(2500, 8000, 0.15, 3)] },
  cowbell: {
    durationMs: 49,
    drive: 2,
    modes: [
      [880, 0.7, 16],
      [1267, 1, 18],
      [2640, 0.3, 12],
      [3801, 0.3, 10],
    ],
  },
  beep: { durationMs: 30, drive: 0.3, modes: [[1000, 1, 60]] },
  "count-in": {
    durationMs: 45,
    drive: 1.5,
    modes: [
      [1568, 1, 25],
      [1976, 0.8, 25],
    ],
  },
};

function getPeak(samples: Float32Array): number {
  return Math.max(...samples.map(Math.abs));
}

function synthesiseSound({ durationMs, modes, drive }: Recipe): Float32Array {
  const getTimeMs = (frame: number): number => (frame * 1000) / SAMPLE_RATE;
  const mix = new Float32Array((durationMs * SAMPLE_RATE) / 1000).map((_, frame) =>
    modes.reduce((sum, [frequencyHz, amplitude, decayMs]) => {
      const envelope = amplitude * Math.exp(-getTimeMs(frame) / decayMs);
      return sum + envelope * Math.cos((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE);
    }, 0),
  );
  const peak = getPeak(mix);
  const shaped = mix.map(
    (sample, frame) => Math.tanh((drive * sample) / peak) * Math.min(1, (durationMs - getTimeMs(frame)) / FADE_OUT_MS),
  );
  const gain = 10 ** (-getSpeakerLoudnessDb(shaped) / 20);
  return shaped.map((sample) => sample * gain);
}

const sounds = SAMPLE_IDS.map((sampleId) => ({ sampleId, samples: synthesiseSound(RECIPES[sampleId]) }));
const commonGain = MAX_PEAK / Math.max(...sounds.map(({ samples }) => getPeak(samples)));
for (const { sampleId, samples } of sounds) {
  const scaled = samples.map((sample) => sample * commonGain);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${sampleId}.wav`), encodeWav(scaled, SAMPLE_RATE));
  console.log(`${sampleId}.wav: peak ${getPeak(scaled).toFixed(2)}`);
}
