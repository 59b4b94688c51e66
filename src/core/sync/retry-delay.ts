const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 4000;

/**
 * Exponential backoff. `randomFraction`, in [0, 1), removes up to half of the delay, so that devices that dropped
 * together do not return together.
 */
export function getRetryDelayMs(failureCount: number, randomFraction: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (1 - randomFraction / 2);
}
