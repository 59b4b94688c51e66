import { clamp } from "@/core/shared/clamp";
import type { CancelTimer } from "@/services/system/clock";

import { getCurrentIsoTime, type LibraryContext, writeScore } from "./library-context";

/** iOS rewrites its whole manifest of records on each write, so page turns are written only once they pause. */
export const READING_POSITION_DELAY_MS = 2000;

export interface ReadingPositionActions {
  /** Sets `lastPage` and `lastOpenedAt` in one write after page turns pause, or when the app leaves the foreground. */
  saveReadingPosition(scoreId: string, page: number): void;
  /** Writes a pending reading position now. */
  flushReadingPosition(): Promise<void>;
}

export function createReadingPositionActions(context: LibraryContext): ReadingPositionActions {
  const { clock, appLifecycle } = context.services;
  let pendingPosition: { scoreId: string; page: number; cancelTimer: CancelTimer } | null = null;

  async function flushReadingPosition(): Promise<void> {
    if (pendingPosition === null) return;
    const { scoreId, page, cancelTimer } = pendingPosition;
    pendingPosition = null;
    cancelTimer();
    await context.tryChange("Your page couldn't be saved.", () =>
      writeScore(context, scoreId, (score) => ({
        ...score,
        lastPage: clamp(page, 1, score.pageCount),
        lastOpenedAt: getCurrentIsoTime(context),
      })),
    );
  }

  appLifecycle.subscribe((isInForeground) => {
    if (!isInForeground) void flushReadingPosition();
  });

  return {
    flushReadingPosition,
    saveReadingPosition(scoreId, page) {
      if (pendingPosition?.scoreId === scoreId) pendingPosition.cancelTimer();
      else void flushReadingPosition();
      const cancelTimer = clock.startTimeout(flushReadingPosition, READING_POSITION_DELAY_MS);
      pendingPosition = { scoreId, page, cancelTimer };
    },
  };
}
