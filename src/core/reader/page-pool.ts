import type { Score } from "@/core/library/score";

import type { Direction } from "./page-turns";
import type { Scene } from "./scene";

const POOL_SIZE = 4;
const SPREAD_POOL_SIZE = 6;

export interface ScorePage {
  score: Score;
  page: number;
}

/** One mounted page view. Its `page` can change, and its `score` cannot. */
export interface PageSlot extends ScorePage {
  key: string;
}

export interface RequiredPages {
  visiblePages: ScorePage[];
  /** In the order in which they should be rendered. */
  waitingPages: ScorePage[];
}

export function isSamePage(first: ScorePage, second: ScorePage): boolean {
  return first.score.id === second.score.id && first.page === second.page;
}

/** Continues into the adjacent scores of a set. */
function getAdjacentPages(scores: Score[], start: ScorePage, direction: Direction, count: number): ScorePage[] {
  if (count === 0) return [];
  let { score } = start;
  let page = start.page + direction;
  if (page < 1 || page > score.pageCount) {
    const adjacentScore = scores[scores.indexOf(score) + direction];
    if (adjacentScore === undefined) return [];
    score = adjacentScore;
    page = direction === 1 ? 1 : score.pageCount;
  }
  return [{ score, page }, ...getAdjacentPages(scores, { score, page }, direction, count - 1)];
}

/** The visible pages, then those of the next turn, the previous turn and, if there is room, the turn after next. */
export function getRequiredPages(scores: Score[], score: Score, { layout, frames }: Scene): RequiredPages {
  const [poolSize, pagesPerTurn] = layout === "two-pages" ? [SPREAD_POOL_SIZE, 2] : [POOL_SIZE, 1];
  const firstPage = frames[0].page;
  const nextPages = getAdjacentPages(scores, { score, page: firstPage + frames.length - 1 }, 1, 2);
  const previousPages = getAdjacentPages(scores, { score, page: firstPage }, -1, pagesPerTurn).reverse();
  const waitingPages = [...nextPages.slice(0, pagesPerTurn), ...previousPages, ...nextPages.slice(pagesPerTurn)];
  return {
    visiblePages: frames.map(({ page }) => ({ score, page })),
    waitingPages: waitingPages.slice(0, poolSize - frames.length),
  };
}

function isRequired(slot: PageSlot, { visiblePages, waitingPages }: RequiredPages): boolean {
  return [...visiblePages, ...waitingPages].some((requiredPage) => isSamePage(slot, requiredPage));
}

/** The visible score keeps its idle slots, so that turns within it never mount a view twice. */
export function releaseSlots(slots: PageSlot[], requiredPages: RequiredPages): PageSlot[] {
  const visibleScoreId = requiredPages.visiblePages[0]?.score.id;
  return slots.filter((slot) => slot.score.id === visibleScoreId || isRequired(slot, requiredPages));
}

/** Retargets an idle slot of the same score, or else adds a slot. */
export function assignPage(
  slots: PageSlot[],
  target: ScorePage,
  requiredPages: RequiredPages,
  createKey: () => string,
): PageSlot[] {
  const idleSlot = slots.find((slot) => slot.score.id === target.score.id && !isRequired(slot, requiredPages));
  if (idleSlot === undefined) return [...slots, { ...target, key: createKey() }];
  return slots.map((slot) => (slot === idleSlot ? { ...slot, page: target.page } : slot));
}
