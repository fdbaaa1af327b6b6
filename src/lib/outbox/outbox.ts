import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '../adapters/adapters';
import type { Database } from '../database/database';
import { generateId } from '../ids';
import { listPendingOperations, type PendingOperation } from './pendingOperations';
import type { OutboxItem } from './types';

export const NO_ATTEMPTS = {
  attempts: 0,
  nextAttemptAt: 0,
  lastError: null,
  isErrorPermanent: false,
} satisfies Partial<OutboxItem>;

/** The queue of requests to send: one stored item per kind and record, mirrored in `store`. */
export interface Outbox {
  store: StoreApi<{ items: OutboxItem[] }>;
  /** Makes the items match the unsynced rows, and resets the items of `editedRecordIds`. */
  reconcileItems(editedRecordIds?: string[]): Promise<void>;
  /** Replaces each item with the result of `updateItem`. */
  updateItems(updateItem: (item: OutboxItem) => OutboxItem): Promise<void>;
}

function sortBySequence(items: OutboxItem[]): OutboxItem[] {
  return items.sort((left, right) => left.sequence - right.sequence);
}

export async function loadOutbox(
  adapters: Adapters,
  database: Database,
  keyPrefix: string,
): Promise<Outbox> {
  const { keyValueStore } = adapters;
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await keyValueStore.multiGet(keys);
  const storedItems = entries.flatMap(([, json]) => (json ? [JSON.parse(json) as OutboxItem] : []));
  const store = createStore(() => ({ items: sortBySequence(storedItems) }));
  const mutex = new Mutex();

  function getKey({ kind, payload }: PendingOperation): string {
    return `${keyPrefix}${kind}/${payload.recordId}`;
  }

  async function replaceItems(items: OutboxItem[]): Promise<void> {
    const previousItems = new Set(store.getState().items);
    const remainingKeys = new Set(items.map(getKey));
    const removedKeys = [...previousItems].map(getKey).filter((key) => !remainingKeys.has(key));
    const changedItems = items.filter((item) => !previousItems.has(item));
    if (removedKeys.length + changedItems.length === 0) return;

    store.setState({ items });
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
    if (changedItems.length > 0) {
      await keyValueStore.multiSet(
        changedItems.map((item) => [getKey(item), JSON.stringify(item)]),
      );
    }
  }

  function buildItems(operations: PendingOperation[], editedRecordIds: Set<string>): OutboxItem[] {
    const { items } = store.getState();
    const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
    const nextSequence = (items.at(-1)?.sequence ?? 0) + 1;

    return operations.map((operation, index) => {
      const { payload, isBlocked } = operation;
      const item = itemsByKey.get(getKey(operation));
      if (item?.payload.tripId === payload.tripId && !editedRecordIds.has(payload.recordId)) {
        return item.isBlocked === isBlocked ? item : { ...item, isBlocked };
      }
      const sequence = item?.sequence ?? nextSequence + index;
      return { id: generateId(adapters), sequence, ...operation, ...NO_ATTEMPTS };
    });
  }

  return {
    store,
    reconcileItems: (editedRecordIds) =>
      mutex.runExclusive(async () => {
        const operations = await database.read(listPendingOperations);
        await replaceItems(sortBySequence(buildItems(operations, new Set(editedRecordIds))));
      }),
    updateItems: (updateItem) =>
      mutex.runExclusive(() => replaceItems(store.getState().items.map(updateItem))),
  };
}
