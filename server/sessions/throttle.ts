import type { CancelTimer, ServerClock } from "./dependencies";

export interface Throttle {
  /** Calls at once after a quiet interval; otherwise once, when the interval has passed. */
  requestCall(): void;
  /** Drops the waiting call and every later request. */
  stop(): void;
}

export function createThrottle(clock: ServerClock, intervalMs: number, callback: () => void): Throttle {
  let cancelInterval: CancelTimer | null = null;
  let isCallWaiting = false;
  let isStopped = false;

  function requestCall(): void {
    if (isStopped) return;
    isCallWaiting = cancelInterval !== null;
    if (isCallWaiting) return;
    cancelInterval = clock.startTimeout(finishInterval, intervalMs);
    callback();
  }

  function finishInterval(): void {
    cancelInterval = null;
    if (isCallWaiting) requestCall();
  }

  return {
    requestCall,
    stop() {
      isStopped = true;
      cancelInterval?.();
    },
  };
}
