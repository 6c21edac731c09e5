import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VersionedStorage } from './versionedStorage';

/**
 * Persisted records with one storage key each, loaded on first use, so the cost
 * of reading or saving one record does not depend on the record count.
 */
export interface RecordStore<Value> {
  /** A counter that increases after every change. */
  revision: StoreApi<number>;
  /** Returns the same object until the record changes. */
  get(id: string): Value | undefined;
  getIds(): string[];
  getAll(): Value[];
  /** Throws when the write fails, and the record is then unchanged. */
  save(id: string, value: Value): void;
  remove(id: string): void;
  reload(): void;
}

export function createRecordStore<Value>(
  storage: VersionedStorage,
  name: string,
  schema: z.ZodType<Value>,
): RecordStore<Value> {
  const keyPrefix = `${name}:`;
  const cache = new Map<string, Value | undefined>();
  const revision = createStore<number>(() => 0);
  const incrementRevision = () => revision.setState(count => count + 1, true);

  function get(id: string): Value | undefined {
    if (!cache.has(id)) {
      cache.set(id, storage.read(keyPrefix + id, schema));
    }
    return cache.get(id);
  }

  function getIds(): string[] {
    return storage
      .getAllKeys()
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
  }

  return {
    revision,
    get,
    getIds,
    getAll: () => getIds().flatMap(id => get(id) ?? []),
    save(id, value) {
      // Loading first sets an unreadable stored value aside before the write.
      get(id);
      storage.write(keyPrefix + id, schema.parse(value));
      cache.set(id, value);
      incrementRevision();
    },
    remove(id) {
      storage.remove(keyPrefix + id);
      cache.delete(id);
      incrementRevision();
    },
    reload() {
      cache.clear();
      incrementRevision();
    },
  };
}
