/** The amplitude at `timeS` seconds. */
export type Signal = (timeS: number) => number;

export interface ToneOptions {
  amplitude?: number;
  /** The relative amplitude of each harmonic, from the fundamental up. */
  harmonics?: readonly number[];
  /** The depth of a 6 Hz vibrato. */
  vibratoCents?: number;
}

const VIBRATO_RATE_HZ = 6;

/** A synthetic instrument, for tests and the preview. */
export function createTone(frequencyHz: number, options: ToneOptions = {}): Signal {
  const { amplitude = 0.1, harmonics = [1], vibratoCents = 0 } = options;
  const modulationIndex = (frequencyHz * (2 ** (vibratoCents / 1200) - 1)) / VIBRATO_RATE_HZ;
  return (timeS) => {
    const phase = 2 * Math.PI * frequencyHz * timeS + modulationIndex * Math.sin(2 * Math.PI * VIBRATO_RATE_HZ * timeS);
    return amplitude * harmonics.reduce((sum, level, index) => sum + level * Math.sin((index + 1) * phase), 0);
  };
}

export function renderSignal(signal: Signal, sampleRateHz: number, sampleCount: number, startTimeS = 0): Float32Array {
  return new Float32Array(sampleCount).map((_, index) => signal(startTimeS + index / sampleRateHz));
}
