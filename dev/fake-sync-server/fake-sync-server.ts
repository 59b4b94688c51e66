import { generateJoinCode } from "@/core/sync/join-code";
import type { Clock } from "@/services/system/clock";
import type { AddressLimit, SecretSource } from "@server/sessions/dependencies";
import { SyncHub } from "@server/sessions/sync-hub";

import { createFakeLink, type FakeLink, type FakeLinkOptions } from "./fake-link";

export interface FakeSyncServerOptions {
  /** The code of the first session. Later sessions get other codes, the same on every run. */
  firstJoinCode?: string;
}

export interface FakeSyncServer {
  /** Returns one device's network path to this server. */
  createLink(options?: FakeLinkOptions): FakeLink;
  /** While `true`, each `host` and `join` is refused with `rate-limited`. */
  setRateLimited(isRateLimited: boolean): void;
  /** Ends every session with `server-shutdown`. New connections then reach a restarted server. */
  shutDown(): void;
}

function createPredictableSecrets(firstJoinCode: string): SecretSource {
  let codeCount = 0;
  let tokenCount = 0;
  let seed = 1;

  /** The Park-Miller generator. */
  function getRandomIndex(length: number): number {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed % length;
  }

  return {
    createJoinCode: () => (codeCount++ === 0 ? firstJoinCode : generateJoinCode(getRandomIndex)),
    createToken: () => `token-${++tokenCount}`,
  };
}

/** The production session logic on in-memory sockets. The monotonic time of `clock` is the shared clock. */
export function createFakeSyncServer(
  clock: Clock,
  { firstJoinCode = "K7M4QX" }: FakeSyncServerOptions = {},
): FakeSyncServer {
  let isExhausted = false;
  const addressLimit: AddressLimit = { isExhausted: () => isExhausted, recordAttempt() {} };
  const hub = new SyncHub({
    clock,
    secrets: createPredictableSecrets(firstJoinCode),
    failedJoinLimit: addressLimit,
    newSessionLimit: addressLimit,
    logger: { info() {} },
  });

  return {
    createLink: (options) => createFakeLink(clock, hub, options),
    setRateLimited(isRateLimited) {
      isExhausted = isRateLimited;
    },
    shutDown: () => hub.shutDown(),
  };
}
