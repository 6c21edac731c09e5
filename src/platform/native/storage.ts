import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../storage';

const PADDING_KEY = 'compaction-padding';
const MAX_PAGE_BYTES = 16_384;

/** The native projects exclude MMKV's default directory from backups. */
export function createStorage(id: string): KeyValueStorage {
  // By default, MMKV discards the whole file after a checksum error.
  const mmkv = createMMKV({
    id,
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    compact() {
      // trim() keeps a file of one page or twice the live data, and does not
      // clear its unused end. A zero-filled value overwrites that end.
      mmkv.trim();
      mmkv.set(PADDING_KEY, new ArrayBuffer(mmkv.byteSize + MAX_PAGE_BYTES));
      mmkv.remove(PADDING_KEY);
      mmkv.trim();
    },
  };
}
