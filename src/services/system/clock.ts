export type CancelTimer = () => void;

export interface Clock {
  /** The local monotonic clock. Its origin is arbitrary, and it may stop while the device sleeps. */
  getMonotonicTimeMs(): number;
  /** Milliseconds since the Unix epoch. The only clock that the JavaScript and UI threads share. */
  getWallTimeMs(): number;
  /** Android suspends timers while the app is in the background. */
  startTimeout(callback: () => void, delayMs: number): CancelTimer;
  startInterval(callback: () => void, intervalMs: number): CancelTimer;
}

export function createSystemClock(): Clock {
  return {
    getMonotonicTimeMs: () => performance.now(),
    getWallTimeMs: () => Date.now(),
    startTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    startInterval(callback, intervalMs) {
      const timer = setInterval(callback, intervalMs);
      return () => clearInterval(timer);
    },
  };
}
