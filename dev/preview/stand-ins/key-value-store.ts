import type { KeyValueStore } from "@/services/storage/key-value-store";

/** `storage=full` fails every write, `storage=unreadable` every read, and `storage=slow` never ends a score read. */
export function createPreviewKeyValueStore(parameters: URLSearchParams): KeyValueStore {
  const storageMode = parameters.get("storage");
  return {
    async getKeys() {
      if (storageMode === "unreadable") throw new Error("Read failed: storage=unreadable");
      return Object.keys(localStorage);
    },
    async getEntries(keys) {
      if (storageMode === "slow" && keys.some((key) => key.startsWith("scores/"))) await new Promise(() => {});
      return keys.map((key) => [key, localStorage.getItem(key)]);
    },
    async setValue(key, value) {
      if (storageMode === "full") throw new Error(`Write of "${key}" failed: storage=full`);
      localStorage.setItem(key, value);
    },
    async removeValue(key) {
      localStorage.removeItem(key);
    },
  };
}
