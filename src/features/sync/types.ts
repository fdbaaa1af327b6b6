import type { StoreApi } from 'zustand';

import type { OutboxItem } from '@/lib/outbox/types';

export type SyncState = 'local' | 'uploading' | 'synced' | 'error';

/** The items of one request: several ready spots of one trip, or any single item. */
export type OutboxBatch = [OutboxItem, ...OutboxItem[]];

export interface SyncStatus {
  activeBatches: OutboxBatch[];
  pullStatus: 'pending' | 'succeeded' | 'failed';
}

export type SyncStatusStore = StoreApi<SyncStatus>;
