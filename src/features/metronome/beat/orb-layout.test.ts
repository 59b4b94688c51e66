import fc from "fast-check";

import { getOrbLayout } from "./orb-layout";

const layoutArguments = [
  fc.array(fc.constantFrom("accent", "normal", "mute"), { minLength: 1, maxLength: 16 }),
  fc.record({ width: fc.integer({ min: 240, max: 1400 }), height: fc.integer({ min: 60, max: 300 }) }),
];

test("every orb has a touch target of at least 44 pt", () => {
  fc.assert(
    fc.property(...layoutArguments, (accents, size) => {
      const { cell } = getOrbLayout(accents, size);
      expect(Math.min(cell.width, cell.height)).toBeGreaterThanOrEqual(44);
    }),
  );
});

test("every orb lies within the layout", () => {
  fc.assert(
    fc.property(...layoutArguments, (accents, size) => {
      const { orbs, height } = getOrbLayout(accents, size);
      for (const { x, y, diameter } of orbs) {
        expect(Math.min(x, size.width - x, y, height - y)).toBeGreaterThanOrEqual(diameter / 2);
      }
    }),
  );
});

test("the downbeat orb is larger than any other accented orb", () => {
  const [downbeatOrb, otherOrb] = getOrbLayout(["accent", "accent"], { width: 358, height: 130 }).orbs;
  expect(downbeatOrb.diameter).toBeGreaterThan(otherOrb.diameter);
});

test("sixteen beats wrap into two rows of eight on a 390 pt phone", () => {
  const { orbs } = getOrbLayout(Array(16).fill("normal"), { width: 358, height: 130 });
  expect(orbs.map(({ y }) => y)).toEqual([...Array(8).fill(32.5), ...Array(8).fill(97.5)]);
});
