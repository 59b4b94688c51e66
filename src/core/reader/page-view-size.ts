import { fitSize, type Size } from "./geometry";

const MIN_TABLET_SIDE = 600;
/** In pixels. Android caches 120 tiles of 256 pixels for a view, and a tablet's limit takes 70 of them. */
const PIXEL_LIMITS = { phone: { short: 1536, long: 2048 }, tablet: { short: 1792, long: 2560 } };

/** Scaling a page down by more than this drops staff lines. */
const MAX_DOWNSCALE = 2;

export function isTabletScreen(screen: Size): boolean {
  return Math.min(screen.width, screen.height) >= MIN_TABLET_SIDE;
}

/** The size in points at which a page is rendered. It does not depend on orientation, layout or zoom. */
export function getPageViewSize(aspectRatio: number, screen: Size, pixelRatio: number): Size {
  const { short, long } = PIXEL_LIMITS[isTabletScreen(screen) ? "tablet" : "phone"];
  const pixelBounds = aspectRatio < 1 ? { width: short, height: long } : { width: long, height: short };
  const { width, height } = fitSize(aspectRatio, {
    width: Math.min(pixelBounds.width / pixelRatio, MAX_DOWNSCALE * Math.min(screen.width, screen.height)),
    height: pixelBounds.height / pixelRatio,
  });
  return { width: Math.floor(width), height: Math.floor(height) };
}
