import { createInMemoryKeyValueStore } from '@dev/fakes/keyValueStore';

import { createOfflineCache, MAX_CACHE_BYTES, MAX_ENTRY_BYTES } from './offlineCache';

const PINNED = { isPinned: true };
const UNPINNED = { isPinned: false };
// Two of these fit in the cache, and three do not.
const LARGE_VALUE = 'a'.repeat(MAX_CACHE_BYTES * 0.4);

let store;
let cache;

beforeEach(() => {
  store = createInMemoryKeyValueStore();
  cache = createOfflineCache(store, 'ana');
});

async function listStoredNames(names) {
  const values = await Promise.all(names.map((name) => cache.readEntry(name)));
  return names.filter((_name, index) => values[index] !== undefined);
}

test('evicts the least recently written entry', async () => {
  for (const name of ['first', 'second', 'first', 'third']) {
    await cache.writeEntry(name, LARGE_VALUE, UNPINNED);
  }

  expect(await listStoredNames(['first', 'second', 'third'])).toEqual(['first', 'third']);
});

test('keeps an older pinned entry in preference to unpinned ones', async () => {
  await cache.writeEntry('saved', LARGE_VALUE, PINNED);
  await cache.writeEntry('second', LARGE_VALUE, UNPINNED);
  await cache.writeEntry('third', LARGE_VALUE, UNPINNED);

  expect(await listStoredNames(['saved', 'second', 'third'])).toEqual(['saved', 'third']);
});

test('bounds pinned entries too, across restarts', async () => {
  for (const name of ['first', 'second', 'third']) {
    await createOfflineCache(store, 'ana').writeEntry(name, LARGE_VALUE, PINNED);
  }

  expect(await listStoredNames(['first', 'second', 'third'])).toEqual(['second', 'third']);
});

test('does not store a value whose UTF-8 encoding exceeds MAX_ENTRY_BYTES', async () => {
  await cache.writeEntry('trip', 'previous', PINNED);

  await cache.writeEntry('trip', '東'.repeat(MAX_ENTRY_BYTES / 2), PINNED);

  expect(await listStoredNames(['trip'])).toEqual([]);
});

test('does not read the entries of another user', async () => {
  await createOfflineCache(store, 'ben').writeEntry('trip', 'value', PINNED);

  expect(await cache.readEntry('trip')).toBeUndefined();
});

test('frees the cache of another user, but not their Outbox', async () => {
  await store.setItem('users/ben/outbox/item', '{}');
  await createOfflineCache(store, 'ben').writeEntry('trip', 'value', PINNED);

  await cache.writeEntry('trip', 'value', UNPINNED);

  const keys = await store.getAllKeys();
  expect(keys.filter((key) => key.startsWith('users/ben/'))).toEqual(['users/ben/outbox/item']);
});
