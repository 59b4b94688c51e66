import {
  assignPage,
  isSamePage,
  type PageSlot,
  releaseSlots,
  type RequiredPages,
  type ScorePage,
} from "@/core/reader/page-pool";

import type { Services } from "../services";
import type { CancelTimer } from "../system/clock";

/** Turns closer than this are a run, of which only the final page is rendered. It also spaces the renders ahead. */
const SETTLE_DELAY_MS = 250;

interface PageScheduler {
  requirePages(requiredPages: RequiredPages): void;
}

/** Decides when each page view gets its page: the visible ones first, then the waiting ones, one at a time. */
export function createPageScheduler(
  { clock, random }: Pick<Services, "clock" | "random">,
  onChange: (slots: PageSlot[]) => void,
): PageScheduler {
  let slots: PageSlot[] = [];
  let lastRequestTimeMs = -Infinity;
  let cancelAssignment: CancelTimer | undefined;

  function getUnassignedPages(pages: ScorePage[]): ScorePage[] {
    return pages.filter((page) => !slots.some((slot) => isSamePage(slot, page)));
  }

  function assignPages(pages: ScorePage[], requiredPages: RequiredPages): void {
    slots = releaseSlots(slots, requiredPages);
    for (const page of pages) slots = assignPage(slots, page, requiredPages, random.createId);
    onChange(slots);

    const visiblePages = getUnassignedPages(requiredPages.visiblePages);
    const nextPages =
      visiblePages.length > 0 ? visiblePages : getUnassignedPages(requiredPages.waitingPages).slice(0, 1);
    if (nextPages.length === 0) return;
    cancelAssignment = clock.startTimeout(() => assignPages(nextPages, requiredPages), SETTLE_DELAY_MS);
  }

  return {
    requirePages(requiredPages) {
      cancelAssignment?.();
      const timeMs = clock.getMonotonicTimeMs();
      const isRunOfTurns = slots.length > 0 && timeMs - lastRequestTimeMs < SETTLE_DELAY_MS;
      lastRequestTimeMs = timeMs;
      assignPages(isRunOfTurns ? [] : getUnassignedPages(requiredPages.visiblePages), requiredPages);
    },
  };
}
