import { LEADER_TIMEOUT_MS } from "@/core/sync/protocol";
import type { KeyValueStore } from "@/services/storage/key-value-store";
import { LEADER_TOKEN_COLLECTION } from "@/services/storage/leader-token-collection";
import type { SessionCredentials } from "@/services/sync/sync-connection";
import type { CancelTimer, Clock } from "@/services/system/clock";

import type { NoticeStore } from "./notice-store";
import { createStoredValue } from "./stored-value";

/** The record's time is renewed at this interval, so that a later launch can tell an ended session without a request. */
const RENEWAL_INTERVAL_MS = 10_000;

/** Lets a leader whose app restarts resume the session. */
export interface StoredLeaderToken {
  /** Resolves to `null` unless the session can still be live. */
  loadCredentials(): Promise<SessionCredentials | null>;
  saveCredentials(credentials: SessionCredentials): void;
  clearCredentials(): void;
}

export function createStoredLeaderToken(
  services: { keyValueStore: KeyValueStore; clock: Clock },
  notices: NoticeStore,
): StoredLeaderToken {
  const { clock } = services;
  const storedValue = createStoredValue({
    services,
    notices,
    collection: LEADER_TOKEN_COLLECTION,
    displayName: "session details",
  });
  let cancelRenewal: CancelTimer | undefined;

  return {
    async loadCredentials() {
      const record = await storedValue.loadValue();
      if (record === null) return null;
      const ageMs = clock.getWallTimeMs() - record.savedAtWallTimeMs;
      return ageMs < LEADER_TIMEOUT_MS + RENEWAL_INTERVAL_MS ? { code: record.code, token: record.token } : null;
    },
    saveCredentials(credentials) {
      const saveRecord = (): void =>
        storedValue.saveValue({ ...credentials, savedAtWallTimeMs: clock.getWallTimeMs() });
      cancelRenewal?.();
      cancelRenewal = clock.startInterval(saveRecord, RENEWAL_INTERVAL_MS);
      saveRecord();
    },
    clearCredentials() {
      cancelRenewal?.();
      storedValue.saveValue(null);
    },
  };
}
