import type { Clock } from "@/services/system/clock";

export interface FakeAudioClockOptions {
  sampleRate: number;
  /** The clock advances by this many frames at a time. */
  bufferFrameCount: number;
  driftPpm: number;
}

export interface FakeAudioClock {
  /** The frames rendered so far, in whole buffers. */
  getFrame(): number;
  /** The reference time at which `frame` left the audio thread, or will if the clock keeps running. */
  getReferenceTimeMs(frame: number): number;
  setRunning(isRunning: boolean): void;
  /** Calls `listener` just after a buffer, about every `intervalMs`, while the clock runs. */
  startTick(listener: () => void, intervalMs: number): void;
}

export function createFakeAudioClock(referenceClock: Clock, options: FakeAudioClockOptions): FakeAudioClock {
  const { sampleRate, bufferFrameCount, driftPpm } = options;
  const framesPerMs = (sampleRate / 1000) * (1 + driftPpm / 1e6);
  const resumptions = [{ frame: 0, referenceTimeMs: 0 }];
  let pausedFrame: number | null = 0;
  let tick: { listener: () => void; intervalMs: number } | null = null;
  let cancelTick: (() => void) | undefined;

  function getFrame(): number {
    const { frame, referenceTimeMs } = resumptions.at(-1)!;
    const elapsedFrames = (referenceClock.getMonotonicTimeMs() - referenceTimeMs) * framesPerMs;
    return pausedFrame ?? frame + Math.floor(elapsedFrames / bufferFrameCount) * bufferFrameCount;
  }

  function getReferenceTimeMs(frame: number): number {
    const resumption = resumptions.findLast((candidate) => candidate.frame <= frame)!;
    return resumption.referenceTimeMs + (frame - resumption.frame) / framesPerMs;
  }

  function scheduleTick(): void {
    cancelTick?.();
    if (tick === null || pausedFrame !== null) return;
    const { listener, intervalMs } = tick;
    const dueFrame = getFrame() + Math.ceil((intervalMs * framesPerMs) / bufferFrameCount) * bufferFrameCount;
    // Rounding up stands for the delivery of the event to the JavaScript thread.
    const delayMs = Math.floor(getReferenceTimeMs(dueFrame) - referenceClock.getMonotonicTimeMs()) + 1;
    cancelTick = referenceClock.startTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  return {
    getFrame,
    getReferenceTimeMs,
    setRunning(isRunning) {
      if (isRunning === (pausedFrame === null)) return;
      if (isRunning) resumptions.push({ frame: getFrame(), referenceTimeMs: referenceClock.getMonotonicTimeMs() });
      pausedFrame = isRunning ? null : getFrame();
      scheduleTick();
    },
    startTick(listener, intervalMs) {
      tick = { listener, intervalMs };
      scheduleTick();
    },
  };
}
