import type { SoundId } from "@/core/metronome/click-sounds";

import { type ClickBank, loadClickBank } from "./click-bank";
import { createClickEngine } from "./click-engine";
import type { TimelinePlayer } from "./timeline-player";
import type { AudioDevice } from "../audio/audio-device";
import type { AudioLease, AudioSession } from "../audio/audio-session";

/** Opens the audio for the click: the lease, the sounds and the engine. */
export interface ClickOutput {
  /** Holds the audio session until `closeOutput`. Resolves to whether clicks can be played. */
  openOutput(): Promise<boolean>;
  closeOutput(): void;
  /** Resolves to whether the sound was played. */
  previewSound(soundId: SoundId): Promise<boolean>;
}

export function createClickOutput(
  audioDevice: AudioDevice,
  audioSession: AudioSession,
  player: TimelinePlayer,
): ClickOutput {
  let lease: AudioLease | null = null;
  let clickBankPromise: Promise<ClickBank | null> | null = null;

  /** Resolves to `null` if loading fails, and tries again on the next call. */
  function getClickBank(): Promise<ClickBank | null> {
    clickBankPromise ??= loadClickBank(audioDevice).then(
      (clickBank) => {
        player.attachEngine(createClickEngine(audioSession.getOutput(), clickBank));
        return clickBank;
      },
      () => (clickBankPromise = null),
    );
    return clickBankPromise;
  }

  return {
    async openOutput() {
      const previousLease = lease;
      lease = audioSession.acquireLease("click");
      previousLease?.release();
      const [isReady, clickBank] = await Promise.all([lease.ready, getClickBank()]);
      return isReady && clickBank !== null;
    },
    closeOutput() {
      lease?.release();
      lease = null;
    },
    async previewSound(soundId) {
      const previewLease = audioSession.acquireLease("preview");
      const [isReady, clickBank] = await Promise.all([previewLease.ready, getClickBank()]);
      if (isReady && clickBank !== null) audioSession.getOutput().playOnce(clickBank[soundId].beat);
      // The session's idle timeout outlasts the sound.
      previewLease.release();
      return isReady && clickBank !== null;
    },
  };
}
