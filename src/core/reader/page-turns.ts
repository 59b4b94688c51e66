import { clamp } from "@/core/shared/clamp";

import { getPageStart, getSpreadStartPage, type Layout, type Position } from "./layout";
import type { Scene } from "./scene";
import { getOverflow } from "./zoom";

/** 1 is forward. */
export type Direction = 1 | -1;

/** The rest of the viewport is overlap, so a system that one step cuts off is whole in the next. */
const MAX_STEP_VIEWPORT_FRACTION = 0.7;
/** Less than this, in points, is not worth a step of its own. */
const MIN_STEP_HEIGHT = 8;

/** In the fit-width layout, a backward turn lands at the bottom of `page`. */
export function getEntryPosition(page: number, direction: Direction, layout: Layout): Position {
  return { ...getPageStart(page), scrollFraction: layout === "fit-width" && direction === -1 ? 1 : 0 };
}

/** Divides what remains of the page into equal steps. */
function stepWithinPage(scene: Scene, position: Position, direction: Direction): Position | null {
  const remainingFraction = direction === 1 ? 1 - position.scrollFraction : position.scrollFraction;
  const remainingHeight = remainingFraction * getOverflow(scene.zoom.scale, scene).height;
  if (remainingHeight < MIN_STEP_HEIGHT) return null;
  const stepCount = Math.ceil(remainingHeight / (scene.viewport.height * MAX_STEP_VIEWPORT_FRACTION));
  const scrollFraction = clamp(position.scrollFraction + (direction * remainingFraction) / stepCount, 0, 1);
  return { ...position, scrollFraction };
}

function turnHalfPage({ page, isHalfTurned }: Position, direction: Direction, pageCount: number): Position | null {
  if (isHalfTurned) return getPageStart(direction === 1 ? page + 1 : page);
  const bottomPage = direction === 1 ? page : page - 1;
  return bottomPage >= 1 && bottomPage < pageCount ? { ...getPageStart(bottomPage), isHalfTurned: true } : null;
}

/** Returns `null` at either end of the score. */
export function turnPosition(
  scene: Scene,
  position: Position,
  direction: Direction,
  pageCount: number,
): Position | null {
  const enterPage = (page: number): Position | null =>
    page >= 1 && page <= pageCount ? getEntryPosition(page, direction, scene.layout) : null;

  switch (scene.layout) {
    case "whole-page":
      return enterPage(position.page + direction);
    case "fit-width":
      return stepWithinPage(scene, position, direction) ?? enterPage(position.page + direction);
    case "two-pages":
      return enterPage(getSpreadStartPage(position.page) + 2 * direction);
    case "half-page":
      return turnHalfPage(position, direction, pageCount);
  }
}
