/** Synchronous persistent storage. A write to one key is atomic. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Erases the bytes of removed and overwritten values from disk. */
  compact(): void;
}
