import { randomUUID } from 'node:crypto';
import {
  EMPTY_DAY,
  type LogEntry,
  type SkinCheck,
} from '../../src/domain/diary/diary';
import type { KeyValueStorage } from '../../src/platform/storage';

export function createLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: randomUUID(),
    productId: 'oats',
    recipeId: 'oats:0',
    kind: 'ate',
    at: '2027-03-03T08:10:00-05:00',
    servings: 1,
    scoreAtLog: 100,
    ...overrides,
  };
}

export function createSkinCheck(overrides: Partial<SkinCheck> = {}): SkinCheck {
  return { ...EMPTY_DAY.skinCheck, ...overrides };
}

/** Makes writes to keys that start with `keyPrefix` fail. Returns the undo. */
export function failWrites(
  storage: KeyValueStorage,
  keyPrefix = '',
): () => void {
  const { set } = storage;
  storage.set = (key, value) => {
    if (key.startsWith(keyPrefix)) {
      throw new Error(`No space left for key "${key}"`);
    }
    set(key, value);
  };
  return () => {
    storage.set = set;
  };
}
