export interface CacheEntry {
  name: string;
  byteCount: number;
  isPinned: boolean;
}

/**
 * Returns the `entries` that fit in `maxByteCount`. Pinned entries take precedence, and then
 * earlier ones, so pass the most recently used entry first.
 */
export function selectRetainedEntries(entries: CacheEntry[], maxByteCount: number): CacheEntry[] {
  const pinnedEntries = entries.filter((entry) => entry.isPinned);
  const otherEntries = entries.filter((entry) => !entry.isPinned);
  const retainedEntries: CacheEntry[] = [];
  let freeByteCount = maxByteCount;
  for (const entry of [...pinnedEntries, ...otherEntries]) {
    if (entry.byteCount > freeByteCount) continue;
    retainedEntries.push(entry);
    freeByteCount -= entry.byteCount;
  }
  return retainedEntries;
}
