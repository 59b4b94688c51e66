import type { KeyValueStore } from "@/services/storage/key-value-store";

export interface FakeKeyValueStore extends KeyValueStore {
  entries: Map<string, string>;
  /** The key of each successful write and removal, in order. */
  writtenKeys: string[];
  /** Runs before each operation. Throw from it to make the operation fail. */
  onOperation: (operation: "read" | "write") => void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    entries: new Map(),
    writtenKeys: [],
    onOperation: () => {},
    async getKeys() {
      store.onOperation("read");
      return [...store.entries.keys()];
    },
    async getEntries(keys) {
      store.onOperation("read");
      return keys.map((key) => [key, store.entries.get(key) ?? null]);
    },
    async setValue(key, value) {
      store.onOperation("write");
      store.entries.set(key, value);
      store.writtenKeys.push(key);
    },
    async removeValue(key) {
      store.onOperation("write");
      store.entries.delete(key);
      store.writtenKeys.push(key);
    },
  };
  return store;
}
