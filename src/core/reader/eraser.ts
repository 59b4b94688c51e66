import { clamp } from "@/core/shared/clamp";

import { type AnnotationStroke, STROKE_WIDTHS, type StrokePoint } from "./annotations";
import type { Point, Size } from "./geometry";

/** In screen points, so that zooming in makes the eraser finer. */
const ERASER_RADIUS = 10;

type Segment = readonly [start: Point, end: Point];

function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = clamp(projection, 0, 1);
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

/** Samples `eraserPath` at intervals of its radius, so that a fast movement skips no stroke. */
function samplePath([start, end]: Segment): Point[] {
  const intervalCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / ERASER_RADIUS) || 1;
  return Array.from({ length: intervalCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / intervalCount,
    y: start.y + ((end.y - start.y) * index) / intervalCount,
  }));
}

/** Returns the strokes that the eraser does not touch on its way from `start` to `end`. `pageSize` is as on screen. */
export function eraseStrokes(
  strokes: readonly AnnotationStroke[],
  start: StrokePoint,
  end: StrokePoint,
  pageSize: Size,
): AnnotationStroke[] {
  const scalePoint = (point: StrokePoint): Point => ({ x: point[0] * pageSize.width, y: point[1] * pageSize.height });
  const eraserPoints = samplePath([scalePoint(start), scalePoint(end)]);

  function isTouched({ tool, points }: AnnotationStroke): boolean {
    const radius = ERASER_RADIUS + (STROKE_WIDTHS[tool] * pageSize.width) / 2;
    const top = Math.min(start[1], end[1]) - radius / pageSize.height;
    const bottom = Math.max(start[1], end[1]) + radius / pageSize.height;
    return points.some((point, index) => {
      const nextPoint = points[index + 1] ?? point;
      // Most segments are on other staves, and this test costs far less than a distance.
      if ((point[1] < top && nextPoint[1] < top) || (point[1] > bottom && nextPoint[1] > bottom)) return false;
      const segment = [scalePoint(point), scalePoint(nextPoint)] as const;
      return eraserPoints.some((eraserPoint) => getDistanceToSegment(eraserPoint, segment) <= radius);
    });
  }

  return strokes.filter((stroke) => !isTouched(stroke));
}
