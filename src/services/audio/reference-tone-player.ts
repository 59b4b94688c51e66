import { renderReferenceTone } from "@/core/tuner/reference-tone";

import type { AudioLease, AudioSession, AudioSessionEvent } from "./audio-session";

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

export function createReferenceTonePlayer({
  audioSession,
  onStopNeeded,
}: ReferenceTonePlayerOptions): ReferenceTonePlayer {
  let tone: { frequencyHz: number; lease: AudioLease; stopLoop?: () => void } | null = null;

  async function startTone(frequencyHz: number): Promise<void> {
    const lease = audioSession.acquireLease("drone");
    tone = { frequencyHz, lease };
    const isReady = await lease.ready;
    if (tone?.lease !== lease) return;
    if (isReady) tone.stopLoop = audioSession.playLoop(renderReferenceTone(frequencyHz, audioSession.getSampleRate()));
    else onStopNeeded("failed");
  }

  audioSession.subscribe((event) => {
    if (tone !== null && STOPPING_EVENTS.includes(event)) onStopNeeded("interrupted");
  });

  return {
    setFrequency(frequencyHz) {
      if (frequencyHz === (tone?.frequencyHz ?? null)) return;
      const previousTone = tone;
      tone = null;
      // The new lease comes first, so that the audio clock keeps running through a change of note.
      if (frequencyHz !== null) void startTone(frequencyHz);
      previousTone?.stopLoop?.();
      previousTone?.lease.release();
    },
  };
}
