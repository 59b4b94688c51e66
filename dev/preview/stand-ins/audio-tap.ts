import { TICK_INTERVAL_MS } from "@/services/audio/audio-device";

export interface PreviewClickOnset {
  /** On the audio clock, exact to a frame. */
  audioTimeMs: number;
  /** When the browser says that the click reaches the output, in milliseconds since the Unix epoch. */
  wallTimeMs: number;
  /** The peak, after the volume. */
  level: number;
}

declare global {
  interface Window {
    clickOnsets?: PreviewClickOnset[];
  }
}

/** Posts `null` for each tick, and the first frame and peak of each sound. Silence of 0.5 ms ends a sound. */
const PROCESSOR_SOURCE = `
registerProcessor("audio-tap", class extends AudioWorkletProcessor {
  sound = null;
  nextTickTime = 0;

  process([[samples = new Float32Array(128)]]) {
    samples.forEach((sample, index) => {
      const frame = currentFrame + index;
      if (sample !== 0) {
        this.sound ??= { startFrame: frame, level: 0 };
        this.sound.lastFrame = frame;
        this.sound.level = Math.max(this.sound.level, Math.abs(sample));
      } else if (this.sound && frame - this.sound.lastFrame > sampleRate / 2000) {
        this.port.postMessage(this.sound);
        this.sound = null;
      }
    });
    if (currentTime >= this.nextTickTime) {
      this.nextTickTime = currentTime + ${TICK_INTERVAL_MS / 1000};
      this.port.postMessage(null);
    }
    return true;
  }
});`;

/** Listens to `source` on the audio thread: calls `onTick`, also in a hidden tab, and records the clicks. */
export async function startAudioTap(context: AudioContext, source: AudioNode, onTick: () => void): Promise<void> {
  const clickOnsets: PreviewClickOnset[] = (window.clickOnsets = []);
  await context.audioWorklet.addModule(URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: "text/javascript" })));
  const tap = new AudioWorkletNode(context, "audio-tap");
  tap.port.onmessage = ({ data }: MessageEvent<{ startFrame: number; level: number } | null>) => {
    if (data === null) return onTick();
    const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
    const audioTimeMs = (data.startFrame * 1000) / context.sampleRate;
    const wallTimeMs = performance.timeOrigin + performanceTime + audioTimeMs - contextTime * 1000;
    clickOnsets.push({ audioTimeMs, wallTimeMs, level: data.level });
  };
  source.connect(tap).connect(context.destination);
}
