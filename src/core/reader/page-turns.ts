import { clamp } from "@/core/shared/clamp";

import { getPageStart, getSpreadStartPage, type Position } from "./layout";
import type { Scene } from "./scene";
import { getOverflow } from "./zoom";

/** 1 is forward. */
export type Direction = 1 | -1;

/** The rest of the viewport is overlap, so a system that one step cuts off is whole in the next. */
const MAX_STEP_VIEWPORT_FRACTION = 0.7;
/** Less than this, in points, is not worth a step of its own. */
const MIN_STEP_HEIGHT = 8;
const EDGE_WIDTH_FRACTION = 0.3;

const KEY_DIRECTIONS = new Map<string, Direction>([
  ["ArrowRight", 1],
  ["ArrowDown", 1],
  ["PageDown", 1],
  ["Space", 1],
  ["Enter", 1],
  ["NumpadEnter", 1],
  ["ArrowLeft", -1],
  ["ArrowUp", -1],
  ["PageUp", -1],
]);

export function getKeyDirection(key: string): Direction | null {
  return KEY_DIRECTIONS.get(key) ?? null;
}

/** `null` for a tap in the middle. */
export function getTapDirection(x: number, viewportWidth: number): Direction | null {
  if (x < viewportWidth * EDGE_WIDTH_FRACTION) return -1;
  return x > viewportWidth * (1 - EDGE_WIDTH_FRACTION) ? 1 : null;
}

/** Where a backward turn lands on `page`. */
export function getPageEnd(page: number): Position {
  return { ...getPageStart(page), scrollFraction: 1 };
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

function enterPage(page: number, direction: Direction, pageCount: number): Position | null {
  if (page < 1 || page > pageCount) return null;
  return direction === 1 ? getPageStart(page) : getPageEnd(page);
}

/** Returns `null` at either end of the score. */
export function turnPosition(
  scene: Scene,
  position: Position,
  direction: Direction,
  pageCount: number,
): Position | null {
  const adjacentPosition = enterPage(position.page + direction, direction, pageCount);
  switch (scene.layout) {
    case "whole-page":
      return adjacentPosition;
    case "fit-width":
      return stepWithinPage(scene, position, direction) ?? adjacentPosition;
    case "two-pages":
      return enterPage(getSpreadStartPage(position.page) + 2 * direction, direction, pageCount);
    case "half-page":
      return turnHalfPage(position, direction, pageCount);
  }
}
