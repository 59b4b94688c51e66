import type { Score } from "@/core/library/score";

import { fitSize, type Rect, type Size } from "./geometry";

export const LAYOUT_PREFERENCES = ["automatic", "whole-page", "fit-width", "two-pages", "half-page"] as const;

export type LayoutPreference = (typeof LAYOUT_PREFERENCES)[number];
export type Layout = Exclude<LayoutPreference, "automatic">;
export type ScorePages = Pick<Score, "pageCount" | "pageAspectRatio">;

/** A landscape viewport below this height is a phone's, where a whole page is too small to read. */
const LOW_VIEWPORT_HEIGHT = 500;
const SPREAD_GAP = 4;

export interface Position {
  /** 1-based. Of a spread, either page. */
  page: number;
  /** In the half-page layout, the next page's top half covers this page's. */
  isHalfTurned: boolean;
  /** In the fit-width layout, 0 at the top of the page and 1 at its bottom. */
  scrollFraction: number;
}

export interface PageFrame {
  page: number;
  /** The whole page box, relative to the unzoomed content. */
  rect: Rect;
  visiblePart: "whole" | "top" | "bottom";
}

export interface Arrangement {
  contentSize: Size;
  /** In page order. */
  frames: [PageFrame, ...PageFrame[]];
}

export function getPageStart(page: number): Position {
  return { page, isHalfTurned: false, scrollFraction: 0 };
}

export function resolveLayout(preference: LayoutPreference, viewport: Size, score: ScorePages): Layout {
  if (preference !== "automatic") return preference;
  if (viewport.width <= viewport.height) return "whole-page";
  if (viewport.height < LOW_VIEWPORT_HEIGHT) return "fit-width";
  return score.pageAspectRatio < 1 ? "two-pages" : "whole-page";
}

/** Spreads pair pages 1 and 2, 3 and 4, and so on. */
export function getSpreadStartPage(page: number): number {
  return page % 2 === 1 ? page : page - 1;
}

function arrangeSinglePage(page: number, pageSize: Size): Arrangement {
  return { contentSize: pageSize, frames: [{ page, rect: { x: 0, y: 0, ...pageSize }, visiblePart: "whole" }] };
}

function arrangeSpread(page: number, viewport: Size, score: ScorePages): Arrangement {
  const leftPage = getSpreadStartPage(page);
  const pageSize = fitSize(score.pageAspectRatio, { ...viewport, width: (viewport.width - SPREAD_GAP) / 2 });
  if (leftPage === score.pageCount) return arrangeSinglePage(leftPage, pageSize);
  return {
    contentSize: { ...pageSize, width: pageSize.width * 2 + SPREAD_GAP },
    frames: [
      { page: leftPage, rect: { x: 0, y: 0, ...pageSize }, visiblePart: "whole" },
      { page: leftPage + 1, rect: { x: pageSize.width + SPREAD_GAP, y: 0, ...pageSize }, visiblePart: "whole" },
    ],
  };
}

function arrangeHalfTurn(page: number, pageSize: Size): Arrangement {
  const rect = { x: 0, y: 0, ...pageSize };
  return {
    contentSize: pageSize,
    frames: [
      { page, rect, visiblePart: "bottom" },
      { page: page + 1, rect, visiblePart: "top" },
    ],
  };
}

export function arrangePages(layout: Layout, viewport: Size, score: ScorePages, position: Position): Arrangement {
  const { page, isHalfTurned } = position;
  if (layout === "two-pages") return arrangeSpread(page, viewport, score);
  const bounds = layout === "fit-width" ? { ...viewport, height: Infinity } : viewport;
  const pageSize = fitSize(score.pageAspectRatio, bounds);
  return layout === "half-page" && isHalfTurned ? arrangeHalfTurn(page, pageSize) : arrangeSinglePage(page, pageSize);
}
