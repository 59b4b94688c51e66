import { buildTimeline } from "@test/support/timeline-builder";

const listSteps = (timeline) => timeline.map(({ barIndex, settings }) => [barIndex, settings.bpm]);

test("steps from 80 to 120 by 4 every 4 bars, then holds", () => {
  const timeline = buildTimeline({ bpm: 80, tempoRamp: { endBpm: 120, stepBpm: 4, intervalBars: 4 } });
  expect(listSteps(timeline)).toEqual(Array.from({ length: 11 }, (_, step) => [4 * step, 80 + 4 * step]));
});

test("puts each step on a bar line of the tempo before it", () => {
  const timeline = buildTimeline({ bpm: 80, tempoRamp: { endBpm: 120, stepBpm: 20, intervalBars: 2 } });
  expect(timeline.map(({ startAt }) => startAt)).toEqual([0, 6000, 10_800]);
});

test("shortens the last step so that it ends on endBpm", () => {
  const timeline = buildTimeline({ bpm: 100, tempoRamp: { endBpm: 110, stepBpm: 6, intervalBars: 1 } });
  expect(timeline.map(({ settings }) => settings.bpm)).toEqual([100, 106, 110]);
});

test("slows down towards a lower endBpm", () => {
  const timeline = buildTimeline({ bpm: 100, tempoRamp: { endBpm: 90, stepBpm: 5, intervalBars: 1 } });
  expect(timeline.map(({ settings }) => settings.bpm)).toEqual([100, 95, 90]);
});

test("does not count the count-in towards the stop", () => {
  const timeline = buildTimeline({ countInBars: 2, stopCondition: { unit: "bars", count: 3 } });
  expect(timeline.at(-1)).toMatchObject({ running: false, startAt: 10_000 });
});

test("stops on the first bar line at or after a limit in minutes", () => {
  const timeline = buildTimeline({ beatsPerBar: 7, stopCondition: { unit: "minutes", count: 1 } });
  expect(timeline.at(-1)).toMatchObject({ running: false, startAt: 63_000 });
});

test("counts minutes across the steps of a ramp", () => {
  const tempoRamp = { endBpm: 120, stepBpm: 40, intervalBars: 10 };
  const timeline = buildTimeline({ bpm: 80, tempoRamp, stopCondition: { unit: "minutes", count: 1 } });
  expect(timeline.at(-1)).toMatchObject({ running: false, startAt: 60_000, barIndex: 25 });
});

test("stops in place of a step on the same bar line", () => {
  const tempoRamp = { endBpm: 200, stepBpm: 10, intervalBars: 2 };
  const timeline = buildTimeline({ tempoRamp, stopCondition: { unit: "bars", count: 2 } });
  expect(timeline.map(({ running }) => running)).toEqual([true, false]);
});
