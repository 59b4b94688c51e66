/** The gauge is drawn in this box, and scaled to the space that it gets. */
export const GAUGE_WIDTH = 358;
export const GAUGE_HEIGHT = 246;

/** The needle's pivot is hidden behind the note. */
export const PIVOT = { x: GAUGE_WIDTH / 2, y: 228 };
export const ARC_RADIUS = 202;
/** From the vertical to 50 cents. */
export const MAX_ANGLE_DEGREES = 58;
