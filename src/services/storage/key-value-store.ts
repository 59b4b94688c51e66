/** Each method rejects when the device's storage fails. Writes to different keys are not atomic. */
export interface KeyValueStore {
  getKeys(): Promise<readonly string[]>;
  /** Returns one `[key, value]` pair per key, with `null` for a missing one. */
  getEntries(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
}
