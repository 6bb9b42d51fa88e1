import { createMMKV } from 'react-native-mmkv';
import { StorageFullError } from '../services/fileStore';
import type { KeyValueStore } from '../services/keyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem(key, value) {
      try {
        storage.set(key, value);
      } catch (cause) {
        // With a valid key, MMKV fails only when its file cannot grow.
        throw new StorageFullError(`MMKV failed to store ${key}`, { cause });
      }
    },
    removeItem(key) {
      storage.remove(key);
    },
  };
}
