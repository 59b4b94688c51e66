import type { Point } from "./geometry";
import type { Direction } from "./page-turns";
import { getContentOrigin, panZoom, type Zoom, type ZoomBounds } from "./zoom";

const MIN_SWIPE_DISTANCE = 32;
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

/**
 * A one-finger drag pans a zoomed page. It is a swipe if most of it went past the page's edge, so that a page whose
 * margins are trimmed turns as usual and a pan that just reaches the edge does not.
 */
export function getSwipeDirection(startZoom: Zoom, translation: Point, bounds: ZoomBounds): Direction | null {
  "worklet";
  const endZoom = panZoom(startZoom, translation, bounds);
  const panDistance = Math.abs(getContentOrigin(endZoom, bounds).x - getContentOrigin(startZoom, bounds).x);
  const excessDistance = Math.abs(translation.x) - panDistance;
  if (excessDistance < Math.max(MIN_SWIPE_DISTANCE, panDistance, Math.abs(translation.y))) return null;
  return translation.x < 0 ? 1 : -1;
}
