import { buildSettings, buildTimeline } from "@test/support/timeline-builder";

import { getBeatPosition } from "./beat-position";
import { createChangeState, createStartState, createStopState, getPendingChange } from "./leader-states";
import { applyScheduledState } from "./scheduled-state";

const settings = buildSettings();
const createChange = (overrides) => ({ settings: buildSettings(overrides), keepsTempo: false });

test("starts 600 ms ahead", () => {
  expect(createStartState(settings, 1000).startAt).toBe(1600);
});

test.each([
  [100, 2000],
  [1400, 2000],
  [1950, 4000],
])("schedules a change at %i ms for the bar line at %i ms", (nowMs, expectedStartAt) => {
  expect(createChangeState(buildTimeline(), createChange({ bpm: 140 }), nowMs).startAt).toBe(expectedStartAt);
});

test("replaces a pending change on the same bar line", () => {
  const pending = applyScheduledState(
    buildTimeline(),
    createChangeState(buildTimeline(), createChange({ bpm: 140 }), 100),
  );
  const timeline = applyScheduledState(pending, createChangeState(pending, createChange({ bpm: 90 }), 200));
  expect(timeline.map((segment) => segment.settings.bpm)).toEqual([120, 90]);
});

test("lets a pending change that is too close stand, and follows it by one of its bars", () => {
  const pending = applyScheduledState(
    buildTimeline(),
    createChangeState(buildTimeline(), createChange({ bpm: 60 }), 100),
  );
  expect(createChangeState(pending, createChange({ bpm: 90 }), 1900).startAt).toBe(6000);
});

test("gives a late joiner the leader's bar from the latest state alone, with no count-in", () => {
  const started = buildTimeline({ countInBars: 1 });
  const state = createChangeState(started, createChange({ countInBars: 1, bpm: 140 }), 20_000);
  const joinerPosition = getBeatPosition(applyScheduledState([], state), 22_100);
  expect(joinerPosition).toMatchObject({ barIndex: 10, beatIndex: 0, isCountIn: false, elapsedMs: 20_100 });
});

test("starts the practice plan of a new state from its own bar line", () => {
  const state = createChangeState(buildTimeline(), createChange({ stopCondition: { unit: "bars", count: 2 } }), 5000);
  expect(applyScheduledState([], state).at(-1)).toMatchObject({ running: false, startAt: 10_000 });
});

test.each([
  [true, 2000],
  [false, 700],
])("with waitsForBarLine %s stops at %i ms", (waitsForBarLine, expectedStartAt) => {
  expect(createStopState(buildTimeline(), { settings, waitsForBarLine }, 100).startAt).toBe(expectedStartAt);
});

describe("with a stop pending at 2000 ms", () => {
  const stopState = createStopState(buildTimeline(), { settings, waitsForBarLine: true }, 100);
  const timeline = applyScheduledState(buildTimeline(), stopState);

  test("a second stop never delays it", () => {
    expect(createStopState(timeline, { settings, waitsForBarLine: false }, 1800).startAt).toBe(2000);
  });

  test("a change leaves it in place", () => {
    const expected = { running: false, startAt: 2000, bpm: 90 };
    expect(createChangeState(timeline, createChange({ bpm: 90 }), 500)).toMatchObject(expected);
  });

  test("it is pending until its time", () => {
    expect([1999, 2000].map((nowMs) => getPendingChange(timeline, stopState, nowMs))).toEqual(["stop", null]);
  });
});
