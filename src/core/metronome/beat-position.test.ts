import { buildTimeline } from "@test/support/timeline-builder";

import { getBeatPosition } from "./beat-position";

test("gives the bar, the beat and the phase", () => {
  const expected = { barIndex: 2, beatIndex: 1, phase: 0.25, accent: "normal", elapsedMs: 4625 };
  expect(getBeatPosition(buildTimeline(), 4625)).toMatchObject(expected);
});

test("is on a beat at its exact time, despite rounding", () => {
  const timeline = buildTimeline({ bpm: 97, beatsPerBar: 16 });
  const beatIndexes = Array.from({ length: 16 }, (_, index) => index);
  expect(beatIndexes.map((index) => getBeatPosition(timeline, index * (60_000 / 97)).beatIndex)).toEqual(beatIndexes);
});

test("has no position before the start or after the stop", () => {
  const timeline = buildTimeline({ stopCondition: { unit: "bars", count: 1 } });
  expect([getBeatPosition(timeline, -1), getBeatPosition(timeline, 2000)]).toEqual([null, null]);
});

test("starts the bar count and the elapsed time after the count-in", () => {
  const timeline = buildTimeline({ countInBars: 1 });
  expect(getBeatPosition(timeline, 1900)).toMatchObject({ isCountIn: true, barIndex: -1, elapsedMs: 0 });
  expect(getBeatPosition(timeline, 2100)).toMatchObject({ isCountIn: false, barIndex: 0, elapsedMs: 100 });
});

test("marks the muted bars of a cycle", () => {
  const timeline = buildTimeline({ mutedBarCycle: { audibleBars: 1, mutedBars: 2 } });
  const mutedStates = [0, 2000, 4000, 6000].map((timeMs) => getBeatPosition(timeline, timeMs).isMutedBar);
  expect(mutedStates).toEqual([false, true, true, false]);
});
