import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../platform/keyValueStore';
import { StorageFaultError } from './storageFault';

export interface JsonStorage {
  /** Returns undefined for an absent key. Throws StorageFaultError for a corrupt value. */
  readValue(key: string): unknown;
  /** Returns false when the write failed. */
  writeValue(key: string, value: unknown): boolean;
  deleteValues(keyPrefix: string): void;
}

export interface ScopedStorage extends JsonStorage {
  /** Discards every later write, so that a late response cannot restore deleted data. */
  close(): void;
}

function readJsonValue(keyValueStore: KeyValueStore, key: string): unknown {
  const json = keyValueStore.getString(key);
  try {
    return json === undefined ? undefined : JSON.parse(json);
  } catch (error) {
    throw new StorageFaultError('unreadable', { cause: error });
  }
}

/** Throws StorageFaultError if the value of any key outside excludedKeyPrefix is corrupt. */
export function assertValuesReadable(
  keyValueStore: KeyValueStore,
  excludedKeyPrefix: string,
): void {
  keyValueStore
    .listKeys()
    .filter((key) => !key.startsWith(excludedKeyPrefix))
    .forEach((key) => readJsonValue(keyValueStore, key));
}

export function createJsonStorage(
  keyValueStore: KeyValueStore,
  onWriteFailure: () => void,
): JsonStorage {
  function attemptWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch {
      onWriteFailure();
      return false;
    }
  }

  return {
    readValue: (key) => readJsonValue(keyValueStore, key),

    writeValue: (key, value) =>
      attemptWrite(() => keyValueStore.setString(key, JSON.stringify(value))),

    deleteValues(keyPrefix) {
      const keys = keyValueStore.listKeys().filter((key) => key.startsWith(keyPrefix));
      attemptWrite(() => keys.forEach((key) => keyValueStore.deleteKey(key)));
    },
  };
}

export function createScopedStorage(storage: JsonStorage, scopePrefix: string): ScopedStorage {
  let isOpen = true;

  return {
    readValue: (key) => storage.readValue(scopePrefix + key),
    writeValue: (key, value) => isOpen && storage.writeValue(scopePrefix + key, value),
    deleteValues: (keyPrefix) => storage.deleteValues(scopePrefix + keyPrefix),
    close() {
      isOpen = false;
    },
  };
}

/** Returns a store that starts from the value at key, and writes every change back to it. */
export function createPersistedStore<State extends object>(
  storage: JsonStorage,
  key: string,
  defaultState: State,
): StoreApi<State> {
  const storedState = storage.readValue(key) as Partial<State> | undefined;
  const store = createStore<State>(() => ({ ...defaultState, ...storedState }));
  store.subscribe((state) => storage.writeValue(key, state));
  return store;
}
