import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getCheckpoint } from '@/lib/database/checkpointRepository';
import { useUserScope } from '@/lib/session/hooks';

import type { SyncStatus } from '../types';
import { useSyncEngine } from './useSyncEngine';

/** Until this is `succeeded`, an empty database does not mean that the user has no trips. */
export function useFirstPullStatus(): SyncStatus['pullStatus'] {
  const { database } = useUserScope();
  const pullStatus = useStore(useSyncEngine().statusStore, (status) => status.pullStatus);
  const { data: checkpoint } = useQuery({
    queryKey: ['sync', 'checkpoint', pullStatus],
    queryFn: () => database.read(getCheckpoint),
    placeholderData: (previousCheckpoint) => previousCheckpoint,
    gcTime: 0,
  });
  if (!checkpoint) return 'pending';
  return checkpoint.pulledAtMs === null ? pullStatus : 'succeeded';
}
