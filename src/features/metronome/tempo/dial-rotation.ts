export const DETENTS_PER_TURN = 60;
export const DEGREES_PER_DETENT = 360 / DETENTS_PER_TURN;

/** A position relative to the centre of the dial, with y pointing down. */
export interface DialPoint {
  x: number;
  y: number;
}

export interface DialDrag {
  point: DialPoint;
  /** Rotation since the last detent. */
  remainderDegrees: number;
}

/** Near the centre, a small movement is a large angle. */
const DEAD_ZONE_RADIUS = 24;

function getClockwiseDegrees(from: DialPoint, to: DialPoint): number {
  if (Math.min(Math.hypot(from.x, from.y), Math.hypot(to.x, to.y)) < DEAD_ZONE_RADIUS) return 0;
  const crossProduct = from.x * to.y - from.y * to.x;
  const dotProduct = from.x * to.x + from.y * to.y;
  return (Math.atan2(crossProduct, dotProduct) * 180) / Math.PI;
}

/** Moves `drag` to `point`. `detentCount` is positive for clockwise rotation. */
export function advanceDialDrag(drag: DialDrag, point: DialPoint): { drag: DialDrag; detentCount: number } {
  const degrees = drag.remainderDegrees + getClockwiseDegrees(drag.point, point);
  const remainderDegrees = degrees % DEGREES_PER_DETENT;
  const detentCount = Math.round((degrees - remainderDegrees) / DEGREES_PER_DETENT);
  return { drag: { point, remainderDegrees }, detentCount };
}
