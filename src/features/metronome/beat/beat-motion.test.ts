import { ORB_STYLES } from "@/core/settings/settings";

import { BALL_DIAMETER_RATIO, BALL_OVERSHOOT_RATIO, getBeatBrightness, getCueFrame } from "./beat-motion";
import { getOrbLayout } from "./orb-layout";

const LAYOUT = getOrbLayout(["accent", "normal", "normal", "normal"], { width: 358, height: 130 });

function createPosition(beatIndex, phase) {
  return { beatIndex, phase, beatsPerBar: 4, isMutedBar: false };
}

function getFrame(style, beatIndex, phase) {
  return getCueFrame(style, LAYOUT, createPosition(beatIndex, phase));
}

describe.each([0, 1, 2, 3])("at the end of beat index %d", (beatIndex) => {
  const nextOrb = LAYOUT.orbs[(beatIndex + 1) % 4];

  test("the ring has closed on the next orb", () => {
    const scale = nextOrb.diameter / LAYOUT.maxDiameter;
    expect(getFrame("ring", beatIndex, 1)).toEqual({ x: nextOrb.x, y: nextOrb.y, scale, opacity: 1 });
  });

  test("the ball touches the top of the next orb", () => {
    const { x, y } = getFrame("bounce", beatIndex, 1);
    expect(x).toBeCloseTo(nextOrb.x);
    expect(y + (LAYOUT.maxDiameter * BALL_DIAMETER_RATIO) / 2).toBeCloseTo(nextOrb.y - nextOrb.diameter / 2);
  });

  test("the line crosses the centre of the next orb", () => {
    expect(getFrame("sweep", beatIndex, 1)).toMatchObject({ x: nextOrb.x, y: nextOrb.y, opacity: 1 });
  });
});

test.each(ORB_STYLES)("the %s cue moves in small steps throughout a beat", (style) => {
  for (let step = 0; step < 100; step++) {
    const [from, to] = [getFrame(style, 1, step / 100), getFrame(style, 1, (step + 1) / 100)];
    const distance = Math.hypot(to.x - from.x, to.y - from.y, (to.scale - from.scale) * LAYOUT.maxDiameter);
    expect(distance).toBeGreaterThan(0);
    expect(distance).toBeLessThan(3);
  }
});

test("the ball rises highest before the downbeat", () => {
  expect(getFrame("bounce", 3, 0.5).y).toBeLessThan(getFrame("bounce", 0, 0.5).y);
});

test("the ball stays within the room that is reserved above the orbs", () => {
  const highestY = Math.min(...Array.from({ length: 100 }, (_, step) => getFrame("bounce", 3, step / 100).y));
  expect(highestY / LAYOUT.maxDiameter - BALL_DIAMETER_RATIO / 2).toBeGreaterThan(-BALL_OVERSHOOT_RATIO);
});

test.each([0, 1, 2, 3])("the ring that starts at beat index %d stays within the layout", (beatIndex) => {
  const { x, scale } = getFrame("ring", beatIndex, 0);
  expect(Math.min(x, 358 - x)).toBeGreaterThan((scale * LAYOUT.maxDiameter) / 2);
});

test("under reduced motion only the opacity changes", () => {
  expect(getFrame("fade", 0, 0.9)).toEqual({ ...getFrame("fade", 0, 0.1), opacity: 0.9 });
});

test("a beat that the layout lacks has no cue", () => {
  expect(getFrame("ring", 5, 0.5)).toBeNull();
});

test("no orb lights in a muted bar", () => {
  expect(getBeatBrightness({ ...createPosition(0, 0), isMutedBar: true }, 0)).toBe(0);
});
