import type { KeyValueStorage } from '../../src/platform/storage';

export function createMemoryStorage(
  entries: Record<string, string> = {},
): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    compact: () => {},
  };
}
