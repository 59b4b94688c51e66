/** A phone's speaker cannot play a low fundamental, so the harmonics carry the pitch. */
const MAX_HARMONIC_COUNT = 8;
/** Higher harmonics sound harsh. */
const MAX_HARMONIC_HZ = 5000;
/** Rounding a loop this long to whole frames detunes it by less than 0.1 cents. */
const LOOP_DURATION_S = 0.25;
/** Leaves headroom for the click. */
const PEAK_AMPLITUDE = 0.25;

export function getHarmonicFrequenciesHz(frequencyHz: number): number[] {
  const harmonicCount = Math.min(MAX_HARMONIC_COUNT, Math.floor(MAX_HARMONIC_HZ / frequencyHz));
  return Array.from({ length: Math.max(1, harmonicCount) }, (_, index) => (index + 1) * frequencyHz);
}

/** Returns a whole number of cycles, which loop without a discontinuity. */
export function renderReferenceTone(frequencyHz: number, sampleRateHz: number): Float32Array {
  const cycleCount = Math.ceil(frequencyHz * LOOP_DURATION_S);
  const samples = new Float32Array(Math.round((cycleCount * sampleRateHz) / frequencyHz));
  const radiansPerSample = (2 * Math.PI * cycleCount) / samples.length;
  const harmonicCount = getHarmonicFrequenciesHz(frequencyHz).length;
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    let sample = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      sample += Math.sin(harmonic * radiansPerSample * index) / harmonic;
    }
    samples[index] = sample;
    peak = Math.max(peak, Math.abs(sample));
  }
  return samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}
