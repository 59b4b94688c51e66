import type { Point, Rect, Size } from "./geometry";
import {
  type Arrangement,
  arrangePages,
  type Layout,
  type LayoutPreference,
  type PageFrame,
  type Position,
  resolveLayout,
  type ScorePages,
} from "./layout";
import { getContentOrigin, type Zoom } from "./zoom";

/** Everything that decides where the pages are on the screen. */
export interface Scene extends Arrangement {
  layout: Layout;
  viewport: Size;
  zoom: Zoom;
}

interface SceneOptions {
  score: ScorePages;
  position: Position;
  layoutPreference: LayoutPreference;
  viewport: Size;
  scoreZoom: Zoom;
}

export function createScene({ score, position, layoutPreference, viewport, scoreZoom }: SceneOptions): Scene {
  const layout = resolveLayout(layoutPreference, viewport, score);
  const zoom = layout === "fit-width" ? { ...scoreZoom, y: position.scrollFraction } : scoreZoom;
  return { layout, viewport, zoom, ...arrangePages(layout, viewport, score, position) };
}

/** The zoomed page box, relative to the viewport. */
export function getViewportRect(scene: Scene, { rect }: PageFrame): Rect {
  const origin = getContentOrigin(scene.zoom, scene);
  const { scale } = scene.zoom;
  return {
    x: origin.x + rect.x * scale,
    y: origin.y + rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

/** Converts to the 0-1 coordinates of `rect`. The result is out of range for a point outside it. */
export function normalizePoint(point: Point, rect: Rect): Point {
  return { x: (point.x - rect.x) / rect.width, y: (point.y - rect.y) / rect.height };
}

const VISIBLE_RANGES = { whole: [0, 1], top: [0, 0.5], bottom: [0.5, 1] } as const;

export function findFrameAt(scene: Scene, viewportPoint: Point): PageFrame | undefined {
  return scene.frames.find((frame) => {
    const { x, y } = normalizePoint(viewportPoint, getViewportRect(scene, frame));
    const [top, bottom] = VISIBLE_RANGES[frame.visiblePart];
    return x >= 0 && x <= 1 && y >= top && y <= bottom;
  });
}
