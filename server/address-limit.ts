import { setTimeout as waitForTimeout } from "node:timers/promises";
import { RateLimiterMemory } from "rate-limiter-flexible";

import type { AddressLimit } from "./sessions/dependencies";

/**
 * The limiter answers with promises, and the session logic is synchronous. An address is therefore marked in a
 * microtask, which runs before the transport delivers the next frame.
 */
export function createAddressLimit(maxAttemptCount: number, windowSeconds: number): AddressLimit {
  const limiter = new RateLimiterMemory({ points: maxAttemptCount, duration: windowSeconds });
  const exhaustedAddresses = new Set<string>();
  return {
    isExhausted: (address) => exhaustedAddresses.has(address),
    async recordAttempt(address) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(address);
      if (consumedPoints !== maxAttemptCount) return;
      exhaustedAddresses.add(address);
      await waitForTimeout(msBeforeNext, undefined, { ref: false });
      exhaustedAddresses.delete(address);
    },
  };
}
