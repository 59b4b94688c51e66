import type { Clock } from "@/services/system/clock";

export interface FakeClockOptions {
  /** The monotonic time at reference time 0. */
  offsetMs?: number;
  driftPpm?: number;
}

export interface FakeClock extends Clock {
  /** Holds every timer, as Android does while the screen is locked. */
  suspendTimers(): void;
  /** Runs, once each, the timers that fell due while suspended. */
  resumeTimers(): void;
}

/** One device's clock, derived from the `referenceClock` that all simulated devices share. */
export function createFakeClock(
  referenceClock: Clock,
  { offsetMs = 0, driftPpm = 0 }: FakeClockOptions = {},
): FakeClock {
  const heldCallbacks = new Set<() => void>();
  let isSuspended = false;

  function addSuspension(startReferenceTimer: Clock["startTimeout"]): Clock["startTimeout"] {
    return (callback, delayMs) => {
      function runOrHold(): void {
        if (isSuspended) heldCallbacks.add(runOrHold);
        else callback();
      }
      const cancelTimer = startReferenceTimer(runOrHold, delayMs);
      return () => {
        cancelTimer();
        heldCallbacks.delete(runOrHold);
      };
    };
  }

  return {
    getMonotonicTimeMs: () => offsetMs + referenceClock.getMonotonicTimeMs() * (1 + driftPpm / 1e6),
    getWallTimeMs: () => referenceClock.getWallTimeMs(),
    startTimeout: addSuspension(referenceClock.startTimeout),
    startInterval: addSuspension(referenceClock.startInterval),
    suspendTimers() {
      isSuspended = true;
    },
    resumeTimers() {
      isSuspended = false;
      for (const callback of heldCallbacks) callback();
      heldCallbacks.clear();
    },
  };
}
