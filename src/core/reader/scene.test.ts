import fc from "fast-check";

import { createTestScore, PHONE_PORTRAIT, TABLET_LANDSCAPE } from "@test/support/reader-library";

import { getPageStart, LAYOUT_PREFERENCES } from "./layout";
import { createScene, findFrameAt, getViewportRect, normalizePoint } from "./scene";
import { DEFAULT_ZOOM, scaleZoom } from "./zoom";

const DEFAULT_OPTIONS = {
  score: createTestScore("etude", 4),
  position: getPageStart(1),
  layoutPreference: "automatic",
  viewport: PHONE_PORTRAIT,
  scoreZoom: DEFAULT_ZOOM,
};

test("every layout keeps the page box's aspect ratio and fits the viewport's width", () => {
  const side = fc.integer({ min: 300, max: 1400 });
  const aspectRatio = fc.double({ min: 0.4, max: 2.5, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...LAYOUT_PREFERENCES),
      side,
      side,
      aspectRatio,
      (layoutPreference, width, height, pageAspectRatio) => {
        const score = { pageCount: 4, pageAspectRatio };
        const scene = createScene({ ...DEFAULT_OPTIONS, score, layoutPreference, viewport: { width, height } });
        for (const frame of scene.frames) {
          const rect = getViewportRect(scene, frame);
          expect(rect.width / rect.height).toBeCloseTo(pageAspectRatio);
          expect(rect.x).toBeGreaterThan(-0.001);
          expect(rect.x + rect.width).toBeLessThan(width + 0.001);
        }
      },
    ),
  );
});

test("a landscape page stays single on a tablet", () => {
  const score = { pageCount: 4, pageAspectRatio: 1.41 };
  expect(createScene({ ...DEFAULT_OPTIONS, score, viewport: TABLET_LANDSCAPE }).layout).toBe("whole-page");
});

test("a pinch keeps the note under the fingers in place", () => {
  const focus = { x: 120, y: 380 };
  const getPagePoint = (scene) => normalizePoint(focus, getViewportRect(scene, scene.frames[0]));
  const scene = createScene(DEFAULT_OPTIONS);
  const zoomedScene = createScene({ ...DEFAULT_OPTIONS, scoreZoom: scaleZoom(scene.zoom, 3, focus, scene) });
  expect(getPagePoint(zoomedScene).x).toBeCloseTo(getPagePoint(scene).x);
  expect(getPagePoint(zoomedScene).y).toBeCloseTo(getPagePoint(scene).y);
});

test.each([
  ["the next page above the divider", 300, 2],
  ["this page below the divider", 500, 1],
  ["no page beyond the paper", 50, undefined],
])("during a half-page turn, a touch finds %s", (_description, y, expectedPage) => {
  const position = { ...getPageStart(1), isHalfTurned: true };
  const scene = createScene({ ...DEFAULT_OPTIONS, layoutPreference: "half-page", position });
  expect(findFrameAt(scene, { x: 200, y })?.page).toBe(expectedPage);
});
