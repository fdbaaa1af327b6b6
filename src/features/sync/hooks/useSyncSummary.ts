import { useStore } from 'zustand';

import { usePreference } from '@/lib/preferences/usePreference';
import { useUserScope } from '@/lib/session/hooks';

import type { SyncNotice, SyncSummary } from '../types';
import { hasFailed } from '../utils/retryPolicy';
import { countUnsynced } from '../utils/unsyncedCounts';
import { useConnectionType } from './useConnectionType';
import { useSyncEngine } from './useSyncEngine';

export function useSyncSummary(): SyncSummary {
  const { items } = useStore(useUserScope().outbox.store);
  const { activeBatches, completedItemCount, pullStatus } = useStore(useSyncEngine().statusStore);
  const connectionType = useConnectionType();
  const [isWifiOnlyUpload] = usePreference('isWifiOnlyUpload');
  const counts = countUnsynced(items);
  const waitingItems = items.filter((item) => !hasFailed(item) && !item.isBlocked);

  function findNotice(): SyncNotice | null {
    if (connectionType === 'none') return 'offline';
    if (connectionType === 'cellular' && isWifiOnlyUpload && counts.photoCount > 0) {
      return 'waitingForWifi';
    }
    if (activeBatches.length > 0) return null;
    if (waitingItems.some((item) => item.attempts > 0)) return 'retrying';
    return pullStatus === 'failed' ? 'pullFailed' : null;
  }

  return {
    ...counts,
    failedItems: items.filter(hasFailed),
    progress:
      waitingItems.length > 0 ? completedItemCount / (completedItemCount + items.length) : null,
    notice: findNotice(),
    pullStatus,
  };
}
