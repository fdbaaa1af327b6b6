import { useStore } from 'zustand';

import type { OutboxItem } from '@/lib/outbox/types';
import { useUserScope } from '@/lib/session/hooks';

import type { SyncState } from '../types';
import { hasFailed } from '../utils/retryPolicy';
import { useSyncEngine } from './useSyncEngine';

/** Derives the sync state of a record from its row and the Outbox items that `isRelated` selects. */
export function useSyncState(
  isUnsynced: boolean,
  isRelated: (item: OutboxItem) => boolean,
): SyncState {
  const hasError = useStore(
    useUserScope().outbox.store,
    ({ items }) => isUnsynced && items.some((item) => hasFailed(item) && isRelated(item)),
  );
  const isActive = useStore(useSyncEngine().statusStore, ({ activeBatches }) =>
    activeBatches.some((batch) => batch.some(isRelated)),
  );
  if (!isUnsynced) return 'synced';
  if (isActive) return 'uploading';
  return hasError ? 'error' : 'local';
}
