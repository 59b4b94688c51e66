import type { Unsubscribe } from "@/core/shared/emitter";

import type { CancelTimer, Clock } from "../system/clock";

/** Returns `clock` with timers that fire from its own timer or from a tick, whichever comes first once due. */
export function createBackgroundClock(clock: Clock, subscribeToTick: (listener: () => void) => Unsubscribe): Clock {
  function startTimeout(callback: () => void, delayMs: number): CancelTimer {
    const dueTimeMs = clock.getMonotonicTimeMs() + delayMs;
    let isPending = true;
    const cancelTimer = clock.startTimeout(runCallback, delayMs);
    const unsubscribe = subscribeToTick(() => {
      if (clock.getMonotonicTimeMs() >= dueTimeMs) runCallback();
    });

    function cancelTimeout(): void {
      isPending = false;
      cancelTimer();
      unsubscribe();
    }
    function runCallback(): void {
      // An earlier listener of the same tick may have cancelled this timeout.
      if (!isPending) return;
      cancelTimeout();
      callback();
    }
    return cancelTimeout;
  }

  function startInterval(callback: () => void, intervalMs: number): CancelTimer {
    let cancelTimeout = startTimeout(runInterval, intervalMs);
    function runInterval(): void {
      cancelTimeout = startTimeout(runInterval, intervalMs);
      callback();
    }
    return () => cancelTimeout();
  }

  return {
    getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
    getWallTimeMs: () => clock.getWallTimeMs(),
    startTimeout,
    startInterval,
  };
}
