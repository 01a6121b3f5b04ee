import type { KeyValueStorage } from '../../src/services/keyValueStorage';

/** The size of Android's cursor window: a larger value can be written but not read. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Reads of these keys reject. */
  unreadableKeys: Set<string>;
  isWriteFailing: boolean;
}

export function createFakeStorage(initialValues: Iterable<[string, string]> = []): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(initialValues),
    unreadableKeys: new Set(),
    isWriteFailing: false,

    getAllKeys: () => Promise.resolve([...storage.values.keys()]),
    getItem(key) {
      const value = storage.values.get(key) ?? null;
      if (storage.unreadableKeys.has(key) || Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) {
        return Promise.reject(new Error(`Reading key "${key}" failed`));
      }
      return Promise.resolve(value);
    },
    setItem(key, value) {
      if (storage.isWriteFailing) return Promise.reject(new Error(`Writing key "${key}" failed`));
      storage.values.set(key, value);
      return Promise.resolve();
    },
    multiRemove(keys) {
      if (storage.isWriteFailing) return Promise.reject(new Error('Removing keys failed'));
      for (const key of keys) storage.values.delete(key);
      return Promise.resolve();
    },
  };
  return storage;
}
