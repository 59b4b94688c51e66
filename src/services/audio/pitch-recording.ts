import { createCaptureTiming } from "@/core/tuner/capture-timing";
import {
  createPitchSource,
  type PitchFrame,
  type PitchSource,
  type PitchSourceInputs,
} from "@/core/tuner/pitch-source";

import type { MicrophoneListener } from "./microphone";
import type { Clock } from "../system/clock";

/** Blocks queue up during a JavaScript stall. Analysing them would prolong it, to show a note that is over. */
const MAX_BLOCK_AGE_MS = 300;
const WATCHDOG_INTERVAL_MS = 1000;
/** The first check after a stall can run before the queued blocks, so it takes more than one. */
const MAX_MISSED_CHECK_COUNT = 2;

export interface PitchRecordingOptions {
  clock: Clock;
  inputs: PitchSourceInputs;
  onFrame(frame: PitchFrame): void;
  /** The recorder reported an error, stopped delivering, or delivers at the wrong rate. Called at most once. */
  onFailure(): void;
}

export interface PitchRecording extends MicrophoneListener {
  /** No callback follows. */
  close(): void;
}

/** Analyses and supervises one run of the microphone. */
export function createPitchRecording({ clock, inputs, onFrame, onFailure }: PitchRecordingOptions): PitchRecording {
  const timeBlock = createCaptureTiming();
  let analysis: { source: PitchSource; sampleRateHz: number } | null = null;
  let missedCheckCount = 0;
  let isOpen = true;

  const cancelWatchdog = clock.startInterval(() => {
    missedCheckCount += 1;
    if (missedCheckCount > MAX_MISSED_CHECK_COUNT) reportFailure();
  }, WATCHDOG_INTERVAL_MS);

  function close(): void {
    isOpen = false;
    cancelWatchdog();
  }

  function reportFailure(): void {
    if (!isOpen) return;
    close();
    onFailure();
  }

  return {
    close,
    onError: reportFailure,
    onBlock(samples, sampleRateHz) {
      if (!isOpen) return;
      missedCheckCount = 0;
      const arrivalTimeMs = clock.getMonotonicTimeMs();
      const { endTimeMs, hasWrongSampleRate } = timeBlock((1000 * samples.length) / sampleRateHz, arrivalTimeMs);
      if (hasWrongSampleRate) return reportFailure();
      if (arrivalTimeMs - endTimeMs > MAX_BLOCK_AGE_MS) {
        analysis = null;
        return;
      }
      if (analysis?.sampleRateHz !== sampleRateHz) {
        analysis = { source: createPitchSource(sampleRateHz, inputs), sampleRateHz };
      }
      for (const frame of analysis.source.processBlock(samples, endTimeMs)) onFrame(frame);
    },
  };
}
