import fc from "fast-check";

import { getDialLayout } from "./dial-layout";

const areaArbitrary = fc.record({
  width: fc.integer({ min: 240, max: 1400 }),
  height: fc.integer({ min: 128, max: 900 }),
});

test.each([
  ["a 320 pt phone", { width: 288, height: 220 }],
  ["a phone in landscape", { width: 351, height: 225 }],
])("the tempo is 88 pt on %s", (_, area) => {
  expect(getDialLayout(area).numberSize).toBe(88);
});

test("the dial and its buttons fit the area", () => {
  fc.assert(
    fc.property(areaArbitrary, (area) => {
      const { dialSize, buttonSize, buttonGap } = getDialLayout(area);
      expect(dialSize + 2 * (buttonGap + buttonSize)).toBeLessThanOrEqual(area.width);
      expect(dialSize).toBeLessThanOrEqual(area.height);
    }),
  );
});

test("a button in a bottom corner stays clear of the dial's circle", () => {
  fc.assert(
    fc.property(areaArbitrary, (area) => {
      const { dialSize, buttonSize, buttonGap } = getDialLayout(area);
      const radiusSum = (dialSize + buttonSize) / 2;
      expect(Math.hypot(radiusSum + buttonGap, (dialSize - buttonSize) / 2)).toBeGreaterThan(radiusSum);
    }),
  );
});
