import { createStreamClockMapping } from "./stream-clock-mapping";

/** Each pair is a stream time and the offset that is read at it. */
function createMapping(readings) {
  const mapping = createStreamClockMapping();
  for (const [streamTimeMs, offsetMs] of readings) mapping.addReading(streamTimeMs, streamTimeMs + offsetMs);
  return mapping;
}

test("takes the lowest reading, since a step only raises one", () => {
  expect(
    createMapping([
      [0, 1015],
      [100, 1001],
      [200, 1020],
    ]).getOffsetMs(),
  ).toBe(1001);
});

test("follows drift once a reading has left the window", () => {
  expect(
    createMapping([
      [0, 1000],
      [4100, 1001],
    ]).getOffsetMs(),
  ).toBe(1001);
});

test("follows a pause of the stream at once", () => {
  expect(
    createMapping([
      [0, 1000],
      [100, 1300],
    ]).getOffsetMs(),
  ).toBe(1300);
});

test("follows a short pause at once after the readings are cleared", () => {
  const mapping = createMapping([[0, 1000]]);
  mapping.clearReadings();
  mapping.addReading(100, 1130);
  expect(mapping.getOffsetMs()).toBe(1030);
});
