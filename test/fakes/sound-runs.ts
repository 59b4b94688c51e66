/** Half of the silence that the engine leaves before each click. */
const MIN_SILENCE_MS = 0.5;

/** Samples that are not separated by silence: one click, or a whole drone. */
export interface SoundRun {
  startFrame: number;
  samples: Float32Array;
}

export function findSoundRuns(samples: Float32Array, sampleRate: number): SoundRun[] {
  const minSilenceFrames = (MIN_SILENCE_MS * sampleRate) / 1000;
  const runs: SoundRun[] = [];
  for (let frame = 0; frame < samples.length; frame += 1) {
    if (samples[frame] === 0) continue;
    const startFrame = frame;
    let lastFrame = frame;
    for (; frame < samples.length && frame - lastFrame < minSilenceFrames; frame += 1) {
      if (samples[frame] !== 0) lastFrame = frame;
    }
    runs.push({ startFrame, samples: samples.slice(startFrame, lastFrame + 1) });
    frame = lastFrame;
  }
  return runs;
}

export function getPeak(samples: Float32Array): number {
  let peak = 0;
  for (const sample of samples) peak = Math.max(peak, Math.abs(sample));
  return peak;
}
