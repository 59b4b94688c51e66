import { createTestScore, PHONE_LANDSCAPE, PHONE_PORTRAIT, TABLET_LANDSCAPE } from "@test/support/reader-library";

import { getPageStart } from "./layout";
import { getEntryPosition, turnPosition } from "./page-turns";
import { createScene, getViewportRect } from "./scene";
import { DEFAULT_ZOOM } from "./zoom";

/** The scene at `position` and after each turn, up to the end of the score. */
function collectScenes({
  pageCount,
  viewport,
  layoutPreference = "automatic",
  position = getPageStart(1),
  direction = 1,
}) {
  const score = createTestScore("etude", pageCount);
  const scenes = [];
  while (position !== null) {
    scenes.push(createScene({ score, position, layoutPreference, viewport, scoreZoom: DEFAULT_ZOOM }));
    position = turnPosition(scenes.at(-1), position, direction, pageCount);
  }
  return scenes;
}

function describeFrames({ frames }) {
  return frames.map(({ page, visiblePart }) => (visiblePart === "whole" ? page : `${page} ${visiblePart}`)).join(", ");
}

test("a phone in portrait turns whole pages", () => {
  expect(collectScenes({ pageCount: 3, viewport: PHONE_PORTRAIT }).map(describeFrames)).toEqual(["1", "2", "3"]);
});

test("a tablet in landscape turns spreads, and shows an odd last page alone", () => {
  expect(collectScenes({ pageCount: 5, viewport: TABLET_LANDSCAPE }).map(describeFrames)).toEqual([
    "1, 2",
    "3, 4",
    "5",
  ]);
});

test("a spread entered on its right page turns back by a whole spread", () => {
  const scenes = collectScenes({ pageCount: 5, viewport: TABLET_LANDSCAPE, position: getPageStart(4), direction: -1 });
  expect(scenes.map(describeFrames)).toEqual(["3, 4", "1, 2"]);
});

describe("half-page turns", () => {
  const options = { pageCount: 3, viewport: PHONE_PORTRAIT, layoutPreference: "half-page" };
  const expectedFrames = ["1", "1 bottom, 2 top", "2", "2 bottom, 3 top", "3"];

  test("show the next page's top half above this page's bottom half", () => {
    expect(collectScenes(options).map(describeFrames)).toEqual(expectedFrames);
  });

  test("retrace the same steps backwards", () => {
    const scenes = collectScenes({ ...options, position: getPageStart(3), direction: -1 });
    expect(scenes.map(describeFrames).reverse()).toEqual(expectedFrames);
  });
});

describe("a phone in landscape", () => {
  const getScrollOffset = (scene) => Math.round(Math.abs(getViewportRect(scene, scene.frames[0]).y));
  // The page is 1194 pt high, so 804 pt overflow, and each step of 268 pt overlaps the last by 122 pt.
  const expectedOffsets = [0, 268, 536, 804, 0, 268, 536, 804];

  test("steps down each page with overlap before it turns", () => {
    expect(collectScenes({ pageCount: 2, viewport: PHONE_LANDSCAPE }).map(getScrollOffset)).toEqual(expectedOffsets);
  });

  test("enters the previous page at its bottom", () => {
    const position = getEntryPosition(2, -1, "fit-width");
    const scenes = collectScenes({ pageCount: 2, viewport: PHONE_LANDSCAPE, position, direction: -1 });
    expect(scenes.map(getScrollOffset).reverse()).toEqual(expectedOffsets);
  });
});
