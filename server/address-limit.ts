import { setTimeout } from "node:timers";
import { RateLimiterMemory } from "rate-limiter-flexible";

import type { AddressLimit } from "./sessions/dependencies";

const WINDOW_SECONDS = 600;

/**
 * The limiter answers with promises, and the session logic is synchronous. An address is therefore marked in a
 * microtask, which runs before the transport delivers the next frame.
 */
export function createAddressLimit(maxAttemptCount: number): AddressLimit {
  const limiter = new RateLimiterMemory({ points: maxAttemptCount, duration: WINDOW_SECONDS });
  const exhaustedAddresses = new Set<string>();
  return {
    isExhausted: (address) => exhaustedAddresses.has(address),
    async recordAttempt(address) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(address);
      if (consumedPoints !== maxAttemptCount) return;
      exhaustedAddresses.add(address);
      setTimeout(() => exhaustedAddresses.delete(address), msBeforeNext).unref();
    },
  };
}
