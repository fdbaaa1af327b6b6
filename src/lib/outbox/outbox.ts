import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '../adapters/adapters';
import type { Database } from '../database/database';
import { generateId } from '../ids';
import { getOperationKey, listPendingOperations, type PendingOperation } from './pendingOperations';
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
  /**
   * Makes the items match the unsynced rows. With `editedRecordIds` it reads only those records
   * and their children, and resets the records' own items.
   */
  reconcileItems(editedRecordIds?: string[]): Promise<void>;
  /** Makes the items of `recordIds` and their children match their rows, and resets none. */
  refreshItems(recordIds: string[]): Promise<void>;
  /** Replaces each item with the result of `updateItem`. */
  updateItems(updateItem: (item: OutboxItem) => OutboxItem): Promise<void>;
}

function sortBySequence(items: OutboxItem[]): OutboxItem[] {
  return items.sort((left, right) => left.sequence - right.sequence);
}

function filterRelatedItems(items: OutboxItem[], recordIds: string[]): OutboxItem[] {
  const ids = new Set<string | null>(recordIds);
  return items.filter(
    ({ payload }) =>
      ids.has(payload.recordId) || ids.has(payload.spotId) || ids.has(payload.tripId),
  );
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

  function getStorageKey(item: OutboxItem): string {
    return keyPrefix + getOperationKey(item);
  }

  /** Writes only the difference. `store` changes first, so a failed write cannot stall a drain. */
  async function replaceItems(oldItems: OutboxItem[], newItems: OutboxItem[]): Promise<void> {
    const outdatedItems = new Set(oldItems);
    const addedItems = newItems.filter((item) => !outdatedItems.has(item));
    for (const item of newItems) outdatedItems.delete(item);
    if (outdatedItems.size + addedItems.length === 0) return;

    const keptItems = store.getState().items.filter((item) => !outdatedItems.has(item));
    store.setState({ items: sortBySequence(keptItems.concat(addedItems)) });

    const addedKeys = new Set(addedItems.map(getStorageKey));
    const removedKeys = [...outdatedItems].map(getStorageKey).filter((key) => !addedKeys.has(key));
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
    if (addedItems.length > 0) {
      await keyValueStore.multiSet(
        addedItems.map((item) => [getStorageKey(item), JSON.stringify(item)]),
      );
    }
  }

  function buildItems(
    operations: PendingOperation[],
    reusableItems: OutboxItem[],
    resetIds: Set<string>,
  ): OutboxItem[] {
    const itemsByKey = new Map(reusableItems.map((item) => [getOperationKey(item), item]));
    const nextSequence = (store.getState().items.at(-1)?.sequence ?? 0) + 1;

    return operations.map((operation, index) => {
      const { payload, isBlocked } = operation;
      const item = itemsByKey.get(getOperationKey(operation));
      if (item?.payload.tripId === payload.tripId && !resetIds.has(payload.recordId)) {
        return item.isBlocked === isBlocked ? item : { ...item, isBlocked };
      }
      const sequence = item?.sequence ?? nextSequence + index;
      return { id: generateId(adapters), sequence, ...operation, ...NO_ATTEMPTS };
    });
  }

  function matchItemsToRows(recordIds?: string[], resetIds?: string[]): Promise<void> {
    return mutex.runExclusive(async () => {
      const operations = await database.read((reader) => listPendingOperations(reader, recordIds));
      const { items } = store.getState();
      // The item of a spot that has just moved to one of `recordIds` still names its former trip.
      const operationIds = operations.map(({ payload }) => payload.recordId);
      const oldItems = recordIds
        ? filterRelatedItems(items, [...recordIds, ...operationIds])
        : items;
      await replaceItems(oldItems, buildItems(operations, oldItems, new Set(resetIds)));
    });
  }

  return {
    store,
    reconcileItems: (editedRecordIds) => matchItemsToRows(editedRecordIds, editedRecordIds),
    refreshItems: (recordIds) => matchItemsToRows(recordIds),
    updateItems: (updateItem) =>
      mutex.runExclusive(() => {
        const { items } = store.getState();
        return replaceItems(items, items.map(updateItem));
      }),
  };
}
