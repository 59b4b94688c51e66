import { DEFAULT_SOUND_ID } from "@/core/metronome/click-sounds";
import { DEFAULT_METRONOME_SETTINGS } from "@/core/metronome/metronome-settings";
import { EMPTY_PRACTICE_PLAN } from "@/core/metronome/practice-plan";

import { parseServerMessage } from "./protocol";
import { toScheduledState, toStateMessage } from "./state-message";

const STATE = {
  ...DEFAULT_METRONOME_SETTINGS,
  beatUnit: 8,
  practice: { ...EMPTY_PRACTICE_PLAN, countInBars: 2 },
  running: true,
  startAt: 1234.5,
  progress: { barIndex: 36, elapsedMs: 72_000 },
};

test("a scheduled state survives the protocol unchanged", () => {
  const message = parseServerMessage(JSON.stringify(toStateMessage(STATE)));

  expect(toScheduledState(message)).toEqual(STATE);
});

test("an unknown sound becomes the default sound", () => {
  expect(toScheduledState({ ...toStateMessage(STATE), soundId: "gong" }).soundId).toBe(DEFAULT_SOUND_ID);
});

test("a message without a practice plan has the empty plan", () => {
  expect(toScheduledState({ ...toStateMessage(STATE), practice: undefined }).practice).toEqual(EMPTY_PRACTICE_PLAN);
});
