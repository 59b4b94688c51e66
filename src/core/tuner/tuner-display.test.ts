import { convertMsToHopCount, HOP_DURATION_MS } from "./detection/analysis-format";
import { createDisplayUpdater, TRACE_POINT_COUNT } from "./tuner-display";

const NOTE = { midi: 69, cents: 2 };

/** Each step is a measurement or a kind of input, and how long it lasts. */
function getLastDisplay(...steps) {
  const updateDisplay = createDisplayUpdater();
  return steps
    .flatMap(([value, durationMs]) => new Array(convertMsToHopCount(durationMs)).fill(value))
    .map((value, index) => {
      const timeMs = index * HOP_DURATION_MS;
      return value === NOTE
        ? updateDisplay({ timeMs, input: "sound" }, NOTE)
        : updateDisplay({ timeMs, input: value }, null);
    })
    .findLast((display) => display !== null);
}

test("a note that has just died is retained, but not live", () => {
  expect(getLastDisplay([NOTE, 500], ["quiet", 500])).toMatchObject({ measurement: NOTE, isLive: false });
});

test("a dead note is cleared after 1.5 s", () => {
  expect(getLastDisplay([NOTE, 500], ["quiet", 1700])).toMatchObject({ measurement: null, idleReason: "listening" });
});

test.each([
  ["quiet", "too-quiet"],
  ["sound", "no-clear-note"],
  ["click", "click"],
])("lasting %s input is explained as %s", (input, idleReason) => {
  expect(getLastDisplay([input, 3100]).idleReason).toBe(idleReason);
});

test("clicks with a gap between them are no reason to pause", () => {
  expect(
    getLastDisplay(["click", 350], ["quiet", 150], ["click", 350], ["quiet", 150], ["click", 350]).idleReason,
  ).toBe("listening");
});

test("the trace keeps six seconds", () => {
  expect(getLastDisplay([NOTE, 8000]).trace).toHaveLength(TRACE_POINT_COUNT);
});

test("the trace empties when its last point has scrolled out", () => {
  expect(getLastDisplay([NOTE, 500], ["quiet", 6200]).trace).toEqual([]);
});
