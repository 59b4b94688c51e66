import { getClickFrame, getFrameCount, renderBars, SPLICE_GAP_MS } from "@/core/metronome/bar-renderer";
import { getBarPattern, getClickIntervalMs, type Span } from "@/core/metronome/click-grid";

import type { ClickBank } from "./click-bank";
import type { AudioOutput } from "../audio/audio-output";

/** A loop is a whole number of frames. The longer it is, the slower it drifts from the grid. */
const MIN_LOOP_DURATION_MS = 2000;

/** A looping source that plays one span. All times are on the audio clock. */
export interface BarLoop {
  readonly startTimeMs: number;
  getEndTimeMs(): number;
  /** How much later than its grid the loop plays at `timeMs`, from rounding to frames. */
  getDriftMs(timeMs: number): number;
  /** Stops in the silence before the grid position at `timeMs`. */
  stopBefore(timeMs: number): void;
}

/** `offsetMs` is the timeline's clock minus the audio clock. */
export function startBarLoop(output: AudioOutput, clickBank: ClickBank, span: Span, offsetMs: number): BarLoop {
  const { settings, barIndex } = span.segment;
  const pattern = getBarPattern(span.segment);
  const clickIntervalMs = getClickIntervalMs(settings);
  const barDurationMs = pattern.length * clickIntervalMs;
  const barCount = Math.ceil(Math.min(MIN_LOOP_DURATION_MS, span.endAt - span.barStartAt) / barDurationMs);
  const clickSet = clickBank[barIndex < 0 ? "count-in" : settings.soundId];
  const rendering = { pattern, barCount, clickIntervalMs, clickSet, sampleRate: output.sampleRate };
  const buffer = output.createBuffer(getFrameCount(rendering));
  renderBars(buffer.getChannelData(0), rendering);

  const framesPerMs = output.sampleRate / 1000;
  const originMs = span.barStartAt - offsetMs;
  const originFrame = Math.round(originMs * framesPerMs);
  const offsetFrameCount = getClickFrame(rendering, span.firstClickIndex);
  const source = output.startLoop({ buffer, startFrame: originFrame + offsetFrameCount, offsetFrameCount });
  let endTimeMs = Infinity;

  function stopBefore(timeMs: number): void {
    endTimeMs = Math.min(endTimeMs, timeMs);
    source.stopAtFrame(Math.round((timeMs - SPLICE_GAP_MS) * framesPerMs));
  }

  stopBefore(span.endAt - offsetMs);
  return {
    startTimeMs: span.startAt - offsetMs,
    getEndTimeMs: () => endTimeMs,
    getDriftMs(timeMs) {
      const loopDurationMs = barCount * barDurationMs;
      const repeatCount = Math.max(0, Math.floor((timeMs - originMs) / loopDurationMs));
      return (originFrame + repeatCount * buffer.length) / framesPerMs - (originMs + repeatCount * loopDurationMs);
    },
    stopBefore,
  };
}
