import { addState, getCurrentStates } from "./state-history";

const STATES = [{ startAt: 1000 }, { startAt: 2000 }, { startAt: 3000 }];

test("the current states are the one in effect and the pending ones", () => {
  expect(getCurrentStates(STATES, 2000)).toEqual([{ startAt: 2000 }, { startAt: 3000 }]);
});

test("before the first state, all states are current", () => {
  expect(getCurrentStates(STATES, 0)).toEqual(STATES);
});

test("a new state replaces those that start at or after it", () => {
  const state = { startAt: 2000, bpm: 140 };

  expect(addState(STATES, state, 1500)).toEqual([{ startAt: 1000 }, state]);
});
