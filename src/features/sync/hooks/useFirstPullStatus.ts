import { useStore } from 'zustand';

import type { SyncStatus } from '../types';
import { useCheckpoint } from './useCheckpoint';
import { useSyncEngine } from './useSyncEngine';

/** Until this is `succeeded`, an empty database does not mean that the user has no trips. */
export function useFirstPullStatus(): SyncStatus['pullStatus'] {
  const pullStatus = useStore(useSyncEngine().statusStore, (status) => status.pullStatus);
  const checkpoint = useCheckpoint();
  if (!checkpoint) return 'pending';
  return checkpoint.pulledAtMs === null ? pullStatus : 'succeeded';
}
