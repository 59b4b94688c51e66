import type { PlayedSource } from "./fake-audio-graph";
import type { SoundRun } from "./sound-runs";

/** Returns what `source` plays in [`startFrame`, `endFrame`) of the audio clock, before gain. */
export function listPlayedRuns(source: PlayedSource, startFrame: number, endFrame: number): SoundRun[] {
  const firstFrame = Math.max(startFrame, source.startFrame);
  const lastFrame = Math.min(endFrame, source.stopFrame);
  const periodFrames = source.loopFrameCount ?? source.frameCount;
  const bufferOrigin = source.startFrame - source.offsetFrame;
  const playedRuns: SoundRun[] = [];

  const firstOrigin = firstFrame - ((firstFrame - bufferOrigin) % periodFrames);
  for (let origin = firstOrigin; firstFrame < lastFrame && origin < lastFrame; origin += periodFrames) {
    for (const run of source.runs) {
      const runFrame = origin + run.startFrame;
      const skippedCount = Math.max(0, firstFrame - runFrame);
      const samples = run.samples.subarray(skippedCount, Math.max(0, lastFrame - runFrame));
      if (samples.length > 0) playedRuns.push({ startFrame: runFrame + skippedCount, samples });
    }
  }
  return playedRuns;
}

/** Mixes what `sources` play in [`startFrame`, `endFrame`). */
export function renderSources(sources: PlayedSource[], startFrame: number, endFrame: number): Float32Array {
  const output = new Float32Array(endFrame - startFrame);
  for (const source of sources) {
    for (const run of listPlayedRuns(source, startFrame, endFrame)) {
      run.samples.forEach((sample, index) => {
        output[run.startFrame - startFrame + index]! += sample * source.getGain(run.startFrame + index);
      });
    }
  }
  return output;
}
