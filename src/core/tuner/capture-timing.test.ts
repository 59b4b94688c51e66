import { createCaptureTiming } from "./capture-timing";

/** Times five seconds of 20 ms blocks. `getArrivalTimeMs` receives the recorded time at each block's end. */
function timeBlocks(getArrivalTimeMs) {
  const timeBlock = createCaptureTiming();
  return Array.from({ length: 250 }, (_, index) => timeBlock(20, getArrivalTimeMs(20 * (index + 1))));
}

const hasWrongSampleRate = (timings) => timings.some((timing) => timing.hasWrongSampleRate);
const arriveAfterStall = (timeMs) => (timeMs > 1000 && timeMs < 3500 ? 3500 : timeMs);

test("blocks that arrive in bursts are timed from the earliest delivery", () => {
  const timings = timeBlocks((timeMs) => 7000 + 80 * Math.ceil(timeMs / 80));
  expect(timings.slice(100, 103).map(({ endTimeMs }) => endTimeMs)).toEqual([9020, 9040, 9060]);
});

test("a block that waited through a stall keeps its capture time", () => {
  expect(timeBlocks(arriveAfterStall)[99].endTimeMs).toBe(2000);
});

test.each([48 / 44.1, 44.1 / 48])(
  "delivery that takes %d times the stated duration is a wrong sample rate",
  (ratio) => {
    expect(hasWrongSampleRate(timeBlocks((timeMs) => timeMs * ratio))).toBe(true);
  },
);

test.each([
  ["a stall", arriveAfterStall],
  ["dropped input", (timeMs) => (timeMs > 2500 ? timeMs + 200 : timeMs)],
  ["clock drift", (timeMs) => timeMs * 1.001],
])("%s is not a wrong sample rate", (_description, getArrivalTimeMs) => {
  expect(hasWrongSampleRate(timeBlocks(getArrivalTimeMs))).toBe(false);
});
