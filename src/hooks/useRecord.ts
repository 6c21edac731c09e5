import { useStore } from 'zustand';
import type { RecordStore } from '../store/recordStore';

/** Returns one record and re-renders when it changes. */
export function useRecord<Value>(
  store: RecordStore<Value>,
  id: string,
): Value | undefined {
  return useStore(store.revision, () => store.get(id));
}
