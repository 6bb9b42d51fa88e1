import type { KeyValueStore } from '../../src/services/keyValueStore';

export function createMemoryKeyValueStore(initialValues = {}): KeyValueStore {
  const values = new Map<string, string>(Object.entries(initialValues));
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
  };
}
