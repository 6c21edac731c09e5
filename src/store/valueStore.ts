import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VersionedStorage } from './versionedStorage';

/** One persisted value. Read it in a component with zustand's useStore. */
export interface ValueStore<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Throws when the write fails, and the state is then unchanged. */
  save(value: Value): void;
  reload(): void;
}

export function createValueStore<Value>(
  storage: VersionedStorage,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): ValueStore<Value> {
  const loadValue = () => storage.read(key, schema) ?? defaultValue;
  const { setState, ...store } = createStore<Value>(loadValue);
  return {
    ...store,
    save(value) {
      storage.write(key, schema.parse(value));
      setState(value, true);
    },
    reload: () => setState(loadValue(), true),
  };
}
