import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '@/lib/adapters/keyValueStore';
import { getUserStorageKey } from '@/lib/session/userScope';

import { type CacheEntry, selectRetainedEntries } from '../utils/eviction';

// On Android, AsyncStorage holds 6 MB, the Outbox included, and cannot read a row above 2 MB.
export const MAX_CACHE_BYTES = 3_000_000;
export const MAX_ENTRY_BYTES = 1_900_000;
// Covers an entry's key, its record in the index and SQLite's own overhead.
const ENTRY_OVERHEAD_BYTES = 2000;
const NAMESPACE = 'exploreCache/';

/** A size-bounded store of JSON values that survives a restart. */
export interface OfflineCache {
  readEntry(name: string): Promise<unknown>;
  /** A value above MAX_ENTRY_BYTES is not stored, and removes the previous value of `name`. */
  writeEntry(name: string, value: unknown, options: { isPinned: boolean }): Promise<void>;
  removeEntries(shouldRemove: (entry: CacheEntry) => boolean): Promise<void>;
}

export function createOfflineCache(store: KeyValueStore, userId: string): OfflineCache {
  const indexKey = getUserStorageKey(userId, `${NAMESPACE}index`);
  const mutex = new Mutex();

  function getEntryKey(name: string): string {
    return getUserStorageKey(userId, `${NAMESPACE}entries/${name}`);
  }

  async function readIndex(): Promise<CacheEntry[]> {
    return JSON.parse((await store.getItem(indexKey)) ?? '[]') as CacheEntry[];
  }

  /** Also removes every value that `entries` omits. Other users' values count against the same 6 MB. */
  async function writeIndex(entries: CacheEntry[]): Promise<void> {
    const retainedKeys = new Set([indexKey, ...entries.map((entry) => getEntryKey(entry.name))]);
    const keys = await store.getAllKeys();
    const evictedKeys = keys.filter((key) => key.includes(NAMESPACE) && !retainedKeys.has(key));
    if (evictedKeys.length > 0) await store.multiRemove(evictedKeys);
    await store.setItem(indexKey, JSON.stringify(entries));
  }

  return {
    readEntry: (name) =>
      mutex.runExclusive(async () => {
        const json = await store.getItem(getEntryKey(name));
        return json === null ? undefined : JSON.parse(json);
      }),
    writeEntry: (name, value, { isPinned }) =>
      mutex.runExclusive(async () => {
        const json = JSON.stringify(value);
        const byteCount = new TextEncoder().encode(json).length + ENTRY_OVERHEAD_BYTES;
        const newEntry = { name, byteCount, isPinned };
        const entries = (await readIndex()).filter((entry) => entry.name !== name);
        if (byteCount <= MAX_ENTRY_BYTES) entries.unshift(newEntry);
        const retainedEntries = selectRetainedEntries(entries, MAX_CACHE_BYTES);
        await writeIndex(retainedEntries);
        if (retainedEntries.includes(newEntry)) await store.setItem(getEntryKey(name), json);
      }),
    removeEntries: (shouldRemove) =>
      mutex.runExclusive(async () => {
        await writeIndex((await readIndex()).filter((entry) => !shouldRemove(entry)));
      }),
  };
}
