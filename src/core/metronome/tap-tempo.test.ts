import { appendTap, getTapsPerMinute } from "./tap-tempo";

function measureTaps(tapTimesMs) {
  return getTapsPerMinute(tapTimesMs.reduce(appendTap, []));
}

function createTaps(startTimeMs, bpm) {
  return [0, 1, 2, 3].map((index) => startTimeMs + (index * 60_000) / bpm);
}

test("a single tap has no tempo", () => {
  expect(measureTaps([1000])).toBeNull();
});

test("uneven intervals are averaged", () => {
  expect(measureTaps([0, 480, 1030, 1500])).toBe(120);
});

test("only the last four taps count", () => {
  expect(measureTaps([0, 1000, 1500, 2000, 2500])).toBe(120);
});

test("tapping at 90, waiting 3 s and tapping at 122 gives 122", () => {
  expect(measureTaps([...createTaps(0, 90), ...createTaps(5000, 122).slice(0, 2)])).toBeCloseTo(122);
});

test("the first tap after 2 s has no tempo", () => {
  expect(measureTaps([0, 500, 2500])).toBeNull();
});
