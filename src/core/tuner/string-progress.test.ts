import { EMPTY_STRING_PROGRESS, updateStringProgress } from "./string-progress";

const IN_TUNE = { midi: 40, string: { index: 0, midi: 40 }, guidance: "in-tune" };
const FLAT = { ...IN_TUNE, guidance: "tune-up" };
const OTHER_NOTE = { ...FLAT, midi: 39 };

/** Each step is a measurement and how long it lasts. */
function getTunedIndexes(...steps) {
  const measurements = steps.flatMap(([measurement, durationMs]) => new Array(durationMs / 100).fill(measurement));
  return measurements.reduce(
    (progress, measurement, index) => updateStringProgress(progress, measurement, index * 100),
    EMPTY_STRING_PROGRESS,
  ).tunedIndexes;
}

test("a string that holds in tune is tuned", () => {
  expect(getTunedIndexes([IN_TUNE, 1000])).toEqual([0]);
});

test.each([FLAT, null])("passing through the band twice is not enough", (interruption) => {
  expect(getTunedIndexes([IN_TUNE, 500], [interruption, 100], [IN_TUNE, 500])).toEqual([]);
});

test("a tuned string survives the attack of another pluck", () => {
  expect(getTunedIndexes([IN_TUNE, 1000], [FLAT, 1000])).toEqual([0]);
});

test("a string that has drifted is no longer tuned", () => {
  expect(getTunedIndexes([IN_TUNE, 1000], [FLAT, 2000])).toEqual([]);
});

test("a slack neighbour leaves a tuned string tuned", () => {
  expect(getTunedIndexes([IN_TUNE, 1000], [OTHER_NOTE, 2000])).toEqual([0]);
});
