import { renderReferenceTone } from "@/core/tuner/reference-tone";

import type { AudioSession, AudioSessionEvent } from "./audio-session";

const STOPPING_EVENTS: readonly AudioSessionEvent[] = ["interruption-began", "stop-requested", "output-disconnected"];

export interface ReferenceTonePlayer {
  /** Plays `frequencyHz` until it changes. `null` stops the tone. */
  setFrequency(frequencyHz: number | null): void;
}

interface ReferenceTonePlayerOptions {
  audioSession: AudioSession;
  /** The system needs the tone to stop, or it could not start. The caller sets the frequency to `null`. */
  onStopNeeded(reason: "interrupted" | "failed"): void;
}

/** Returns the function that stops the tone, whether or not it has begun to sound. */
function startTone(frequencyHz: number, { audioSession, onStopNeeded }: ReferenceTonePlayerOptions): () => void {
  const lease = audioSession.acquireLease("drone");
  const unsubscribe = audioSession.subscribe((event) => {
    if (STOPPING_EVENTS.includes(event)) onStopNeeded("interrupted");
  });
  let stopLoop: (() => void) | undefined;
  let isStopped = false;

  void lease.ready.then((isReady) => {
    if (isStopped) return;
    if (isReady) stopLoop = audioSession.playLoop(renderReferenceTone(frequencyHz, audioSession.getSampleRate()));
    else onStopNeeded("failed");
  });

  return () => {
    isStopped = true;
    unsubscribe();
    stopLoop?.();
    lease.release();
  };
}

export function createReferenceTonePlayer(options: ReferenceTonePlayerOptions): ReferenceTonePlayer {
  let tone: { frequencyHz: number; stop(): void } | null = null;

  return {
    setFrequency(frequencyHz) {
      if (frequencyHz === (tone?.frequencyHz ?? null)) return;
      const previousTone = tone;
      // The new tone takes its lease first, so that the audio clock keeps running through a change of note.
      tone = frequencyHz === null ? null : { frequencyHz, stop: startTone(frequencyHz, options) };
      previousTone?.stop();
    },
  };
}
