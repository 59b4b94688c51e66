import { z } from "zod";

import { clamp } from "@/core/shared/clamp";

import type { Point, Size } from "./geometry";

export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

const fractionSchema = z.number().min(0).max(1);

/**
 * `x` and `y` are the fractions of the overflow that lie beyond the viewport's left and top edges.
 * Unlike an offset in points, they are valid in every viewport and layout.
 */
export const zoomSchema = z.object({
  scale: z.number().min(MIN_SCALE).max(MAX_SCALE),
  x: fractionSchema,
  y: fractionSchema,
});

export type Zoom = z.infer<typeof zoomSchema>;

export const DEFAULT_ZOOM: Zoom = { scale: MIN_SCALE, x: 0.5, y: 0.5 };

export interface ZoomBounds {
  viewport: Size;
  /** Before zoom. */
  contentSize: Size;
}

/** Negative along an axis on which the content is smaller than the viewport. */
export function getOverflow(scale: number, { viewport, contentSize }: ZoomBounds): Size {
  "worklet";
  return { width: contentSize.width * scale - viewport.width, height: contentSize.height * scale - viewport.height };
}

/** The viewport position of the content's top-left corner. Content that fits is centred. */
export function getContentOrigin(zoom: Zoom, bounds: ZoomBounds): Point {
  "worklet";
  const { width, height } = getOverflow(zoom.scale, bounds);
  return { x: -width * (width > 0 ? zoom.x : 0.5), y: -height * (height > 0 ? zoom.y : 0.5) };
}

function getZoomAtOrigin(scale: number, origin: Point, bounds: ZoomBounds): Zoom {
  "worklet";
  const { width, height } = getOverflow(scale, bounds);
  return {
    scale,
    x: width > 0 ? clamp(-origin.x / width, 0, 1) : 0.5,
    y: height > 0 ? clamp(-origin.y / height, 0, 1) : 0.5,
  };
}

export function panZoom(zoom: Zoom, translation: Point, bounds: ZoomBounds): Zoom {
  "worklet";
  const origin = getContentOrigin(zoom, bounds);
  return getZoomAtOrigin(zoom.scale, { x: origin.x + translation.x, y: origin.y + translation.y }, bounds);
}

/** Keeps the content under `focus`, a viewport point, where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, bounds: ZoomBounds): Zoom {
  "worklet";
  const scale = clamp(zoom.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const { x, y } = getContentOrigin(zoom, bounds);
  return getZoomAtOrigin(scale, { x: focus.x + (x - focus.x) * ratio, y: focus.y + (y - focus.y) * ratio }, bounds);
}
