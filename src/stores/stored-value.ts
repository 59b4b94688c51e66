import type { KeyValueStore } from "@/services/storage/key-value-store";
import { type Collection, createRepository } from "@/services/storage/repository";
import type { CancelTimer, Clock } from "@/services/system/clock";

import type { NoticeStore } from "./notice-store";

const RECORD_ID = "current";
/** A drag on a slider or the dial ends in one write. */
const SAVE_DELAY_MS = 300;

export interface StoredValue<Value> {
  /** Resolves to `null` if nothing readable is stored. A failure is shown to the user. */
  loadValue(): Promise<Value | null>;
  /** Writes after a short delay. A failure is shown to the user. */
  saveValue(value: Value): void;
}

interface StoredValueOptions<Value> {
  services: { keyValueStore: KeyValueStore; clock: Clock };
  notices: NoticeStore;
  collection: Collection<Value>;
  /** Names the value in messages, in the plural: "settings". */
  displayName: string;
}

/** A collection with a single record, for preferences that change often and apply at once. */
export function createStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { services, notices, collection, displayName } = options;
  const { showError } = notices.getState();
  const repository = createRepository(services.keyValueStore, collection);
  let cancelSave: CancelTimer | undefined;

  return {
    async loadValue() {
      const loaded = await repository.loadRecords().catch(() => null);
      if (loaded === null || loaded.unreadableRecords.length > 0) {
        showError(`Your ${displayName} couldn't be read, so the defaults are in use.`);
      }
      return loaded?.records.get(RECORD_ID) ?? null;
    },
    saveValue(value) {
      cancelSave?.();
      cancelSave = services.clock.startTimeout(() => {
        repository
          .saveRecord(RECORD_ID, value)
          .catch(() => showError(`Your ${displayName} couldn't be saved. They apply until you close Attacca.`));
      }, SAVE_DELAY_MS);
    },
  };
}
