import type { KeyValueStore } from '../platform/keyValueStore';

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => values.set(key, value),
    deleteKey: (key) => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}
