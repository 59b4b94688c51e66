import { decodeRecord, encodeRecord, type RecordFormat } from "@/core/storage/record-format";

import type { KeyValueStore } from "./key-value-store";

/** Records of one kind, each stored under the key `<name>/<id>`. */
export interface Collection<Data> extends RecordFormat<Data> {
  name: string;
}

export interface UnreadableRecord {
  id: string;
  reason: "invalid" | "newer-version";
}

export interface LoadedRecords<Data> {
  records: Map<string, Data>;
  unreadableRecords: UnreadableRecord[];
}

export interface Repository<Data> {
  loadRecords(): Promise<LoadedRecords<Data>>;
  /** Rejects before a successful load, and for the `id` of an unreadable record. */
  saveRecord(id: string, data: Data): Promise<void>;
  /** Rejects in the same cases as `saveRecord`. */
  deleteRecord(id: string): Promise<void>;
}

export function createRepository<Data>(keyValueStore: KeyValueStore, collection: Collection<Data>): Repository<Data> {
  const keyPrefix = `${collection.name}/`;
  let unreadableIds: Set<string> | null = null;

  function getWritableKey(id: string): string {
    if (unreadableIds === null) throw new Error(`Write to collection "${collection.name}" before a successful load`);
    if (unreadableIds.has(id)) throw new Error(`Write to unreadable record "${keyPrefix}${id}"`);
    return keyPrefix + id;
  }

  return {
    async loadRecords() {
      const keys = (await keyValueStore.getKeys()).filter((key) => key.startsWith(keyPrefix));
      const records = new Map<string, Data>();
      const unreadableRecords: UnreadableRecord[] = [];
      for (const [key, text] of await keyValueStore.getEntries(keys)) {
        const id = key.slice(keyPrefix.length);
        const decoded = decodeRecord(collection, text ?? "");
        if (decoded.status === "valid") records.set(id, decoded.data);
        else unreadableRecords.push({ id, reason: decoded.status });
      }
      unreadableIds = new Set(unreadableRecords.map(({ id }) => id));
      return { records, unreadableRecords };
    },
    async saveRecord(id, data) {
      await keyValueStore.setValue(getWritableKey(id), encodeRecord(collection, data));
    },
    async deleteRecord(id) {
      await keyValueStore.removeValue(getWritableKey(id));
    },
  };
}
