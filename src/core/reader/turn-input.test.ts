import { getKeyDirection, getSwipeDirection, getTapDirection } from "./turn-input";
import { DEFAULT_ZOOM } from "./zoom";

const BOUNDS = { viewport: { width: 390, height: 844 }, contentSize: { width: 390, height: 552 } };

test.each([
  [["ArrowRight", "ArrowDown", "PageDown", "Space", "Enter"], 1],
  [["ArrowLeft", "ArrowUp", "PageUp"], -1],
  [["KeyA", "Escape"], null],
])("the keys %j have direction %s", (keys, expectedDirection) => {
  expect(keys.map(getKeyDirection)).toEqual(keys.map(() => expectedDirection));
});

test("the edges turn and the middle does not", () => {
  expect([20, 195, 370].map((x) => getTapDirection(x, 390))).toEqual([-1, null, 1]);
});

test.each([
  ["a swipe to the left", 1, { x: -60, y: 10 }, 1],
  ["a swipe to the right", 1, { x: 60, y: 10 }, -1],
  ["a short slip", 1, { x: -20, y: 0 }, null],
  ["a mostly vertical drag", 1, { x: -60, y: 200 }, null],
  ["a swipe on trimmed margins", 1.15, { x: -90, y: 0 }, 1],
  ["a pan on a zoomed page that overshoots its edge", 2, { x: -260, y: 0 }, null],
])("%s at scale %d has the expected direction", (_description, scale, translation, expectedDirection) => {
  expect(getSwipeDirection({ ...DEFAULT_ZOOM, scale }, translation, BOUNDS)).toBe(expectedDirection);
});
