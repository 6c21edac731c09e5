import uuid from 'react-native-uuid';
import { z } from 'zod/v3';
import type { KeyValueStorage } from '../platform/storage';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export interface VersionedStorage {
  /** Returns undefined when `key` is absent or its value is unreadable. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/**
 * Stores JSON with its format version and validates it on load. An unreadable
 * value moves to a key under `unreadable:`, where no write can replace it.
 */
export function createVersionedStorage(
  storage: KeyValueStorage,
  onUnreadable: () => void,
): VersionedStorage {
  return {
    read(key, schema) {
      const text = storage.getString(key);
      if (text === undefined) {
        return undefined;
      }
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
      } catch {
        storage.set(`unreadable:${key}:${uuid.v4()}`, text);
        storage.remove(key);
        onUnreadable();
        return undefined;
      }
    },
    write: (key, data) =>
      storage.set(key, JSON.stringify({ version: FORMAT_VERSION, data })),
    remove: key => storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
