import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/services/storage/key-value-store";

export function createNativeKeyValueStore(): KeyValueStore {
  return {
    getKeys: () => AsyncStorage.getAllKeys(),
    getEntries: (keys) => AsyncStorage.multiGet(keys),
    setValue: (key, value) => AsyncStorage.setItem(key, value),
    removeValue: (key) => AsyncStorage.removeItem(key),
  };
}
