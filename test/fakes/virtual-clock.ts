import type { CancelTimer, Clock } from "@/services/system/clock";

const WALL_TIME_ORIGIN_MS = Date.UTC(2027, 0, 1);

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export interface VirtualClock extends Clock {
  /** Runs the timers that fall due, in order, and lets promises settle after each. */
  advanceTime(durationMs: number): Promise<void>;
}

function settlePromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Simulated reference time with fractional milliseconds, for tests without screens and for benchmarks. */
export function createVirtualClock(): VirtualClock {
  let timeMs = 0;
  const timers: Timer[] = [];

  function startTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueTimeMs: timeMs + Math.max(0, delayMs), callback };
    timers.splice(timers.findLastIndex(({ dueTimeMs }) => dueTimeMs <= timer.dueTimeMs) + 1, 0, timer);
    return () => {
      if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
    };
  }

  return {
    getMonotonicTimeMs: () => timeMs,
    getWallTimeMs: () => WALL_TIME_ORIGIN_MS + Math.floor(timeMs),
    startTimeout,
    startInterval(callback, intervalMs) {
      let cancelTimeout = startTimeout(runInterval, intervalMs);
      function runInterval(): void {
        cancelTimeout = startTimeout(runInterval, intervalMs);
        callback();
      }
      return () => cancelTimeout();
    },
    async advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await settlePromises();
      for (let timer = timers[0]; timer && timer.dueTimeMs <= endTimeMs; timer = timers[0]) {
        timers.shift();
        timeMs = timer.dueTimeMs;
        timer.callback();
        await settlePromises();
      }
      timeMs = endTimeMs;
    },
  };
}
