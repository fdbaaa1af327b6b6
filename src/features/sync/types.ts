import type { StoreApi } from 'zustand';

import type { OutboxItem } from '@/lib/outbox/types';

export type SyncState = 'local' | 'uploading' | 'synced' | 'error';

/** The items of one request: several ready spots of one trip, or any single item. */
export type OutboxBatch = [OutboxItem, ...OutboxItem[]];

export interface SyncStatus {
  activeBatches: OutboxBatch[];
  /** The number of items that have left the Outbox since it was last empty. */
  completedItemCount: number;
  pullStatus: 'pending' | 'succeeded' | 'failed';
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export interface UnsyncedCounts {
  photoCount: number;
  editCount: number;
}

/** Why sync is not progressing. */
export type SyncNotice = 'offline' | 'waitingForWifi' | 'retrying' | 'pullFailed';

export interface SyncSummary extends UnsyncedCounts {
  failedItems: OutboxItem[];
  /** From 0 to 1, or null if no item is waiting to be sent. */
  progress: number | null;
  notice: SyncNotice | null;
  pullStatus: SyncStatus['pullStatus'];
}
