import { formatNoteName, getNoteName } from "@/core/tuner/note-names";
import { convertPitchToMidi } from "@/core/tuner/pitch";
import { createPitchSource, type PitchFrame, type PitchSourceInputs } from "@/core/tuner/pitch-source";
import { createTone, renderSignal, type Signal } from "@dev/tone-signal";
import { createFakeRandomSource } from "@test/fakes/fake-system-services";

interface AnalysisOptions extends Partial<PitchSourceInputs> {
  durationS?: number;
  sampleRateHz?: number;
  blockLength?: number;
  /** Changes the rendered samples in place. */
  alterSamples?(samples: Float32Array): void;
}

export function createSawtooth(frequencyHz: number, harmonicCount = 8): Signal {
  return createTone(frequencyHz, { harmonics: Array.from({ length: harmonicCount }, (_, index) => 1 / (index + 1)) });
}

export function createNoise(amplitude: number): Signal {
  const random = createFakeRandomSource();
  return () => amplitude * (2 * random.getFraction() - 1);
}

export function mixSignals(...signals: Signal[]): Signal {
  return (timeS) => signals.reduce((sum, signal) => sum + signal(timeS), 0);
}

export function switchSignal(first: Signal, switchTimeS: number, second: Signal): Signal {
  return (timeS) => (timeS < switchTimeS ? first(timeS) : second(timeS));
}

/** Runs a new `PitchSource` over `signal`, for one second unless told otherwise. */
export function analyzeSignal(signal: Signal, options: AnalysisOptions = {}): PitchFrame[] {
  const { durationS = 1, sampleRateHz = 48_000, blockLength = 1024, alterSamples, ...inputs } = options;
  const samples = renderSignal(signal, sampleRateHz, Math.round(durationS * sampleRateHz));
  alterSamples?.(samples);
  const source = createPitchSource(sampleRateHz, {
    getReferenceA4: () => 440,
    getReferenceToneHz: () => null,
    getClickTimesMs: () => [],
    ...inputs,
  });
  const frames: PitchFrame[] = [];
  for (let startIndex = 0; startIndex < samples.length; startIndex += blockLength) {
    const block = samples.subarray(startIndex, startIndex + blockLength);
    frames.push(...source.processBlock(block, (1000 * (startIndex + block.length)) / sampleRateHz));
  }
  return frames;
}

/** Returns the notes from `startTimeMs` on, without consecutive repeats. A gap is `null`. */
export function listNotes(frames: readonly PitchFrame[], startTimeMs = 0): (string | null)[] {
  return frames
    .filter(({ timeMs }) => timeMs >= startTimeMs)
    .map(({ reading }) => reading && formatNoteName(getNoteName(convertPitchToMidi(reading), "sharps")))
    .filter((note, index, notes) => index === 0 || note !== notes[index - 1]);
}

/** Returns the largest distance of the needle from `expectedCents`, or `Infinity` if a reading is missing. */
export function getMaxCentsError(frames: readonly PitchFrame[], startTimeMs: number, expectedCents = 0): number {
  const readings = frames.filter(({ timeMs }) => timeMs >= startTimeMs).map(({ reading }) => reading);
  return Math.max(...readings.map((reading) => Math.abs((reading?.cents ?? Infinity) - expectedCents)));
}
