const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 4000;
/** One attempt starts this long before the deadline, whatever the backoff or a hanging attempt would do. */
const FINAL_ATTEMPT_MARGIN_MS = 900;

/** Decides when a dropped client opens its next connection: exponential backoff with jitter. */
export interface ReconnectSchedule {
  recordAttempt(timeMs: number): void;
  /** `randomFraction`, in [0, 1), removes up to half of the delay, so that devices do not all return at once. */
  recordFailure(timeMs: number, randomFraction: number): void;
  recordSuccess(): void;
  /** A network that comes back is tried at once. Android repeats the same state as the signal changes. */
  recordNetworkState(isOnline: boolean): void;
  /** False while no failure is outstanding. `deadlineMs` is when the server gives up on this device. */
  isAttemptDue(timeMs: number, deadlineMs: number): boolean;
}

export function createReconnectSchedule(): ReconnectSchedule {
  let failureCount = 0;
  let attemptTimeMs = -Infinity;
  let retryTimeMs = Infinity;
  let wasOnline = true;

  return {
    recordAttempt(timeMs) {
      attemptTimeMs = timeMs;
      retryTimeMs = Infinity;
    },
    recordFailure(timeMs, randomFraction) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimeMs = timeMs + delayMs * (1 - randomFraction / 2);
      failureCount += 1;
    },
    recordSuccess() {
      failureCount = 0;
    },
    recordNetworkState(isOnline) {
      if (isOnline && !wasOnline) retryTimeMs = -Infinity;
      wasOnline = isOnline;
    },
    isAttemptDue(timeMs, deadlineMs) {
      const finalAttemptTimeMs = deadlineMs - FINAL_ATTEMPT_MARGIN_MS;
      const isFinalAttemptDue = timeMs >= finalAttemptTimeMs && attemptTimeMs < finalAttemptTimeMs;
      return failureCount > 0 && (timeMs >= retryTimeMs || isFinalAttemptDue);
    },
  };
}
