import { DEFAULT_SOUND_ID, SOUND_IDS } from "@/core/metronome/click-sounds";
import { EMPTY_PRACTICE_PLAN } from "@/core/metronome/practice-plan";
import type { ScheduledState } from "@/core/metronome/scheduled-state";

import type { StateMessage } from "./protocol";

export function toStateMessage({ beatsPerBar, beatUnit, ...sharedFields }: ScheduledState): StateMessage {
  return { type: "state", beats: beatsPerBar, unit: beatUnit, ...sharedFields };
}

export function toScheduledState(message: StateMessage): ScheduledState {
  const { bpm, subdivision, accents, running, startAt, progress } = message;
  return {
    bpm,
    beatsPerBar: message.beats,
    beatUnit: message.unit,
    subdivision,
    accents,
    // A newer leader may choose a sound that this version lacks.
    soundId: SOUND_IDS.find((soundId) => soundId === message.soundId) ?? DEFAULT_SOUND_ID,
    practice: message.practice ?? EMPTY_PRACTICE_PLAN,
    running,
    startAt,
    progress,
  };
}
