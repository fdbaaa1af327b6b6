import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getCheckpoint, type SyncCheckpoint } from '@/lib/database/checkpointRepository';
import { useUserScope } from '@/lib/session/hooks';

import { useSyncEngine } from './useSyncEngine';

/** Reads the checkpoint again whenever a pull starts or ends. */
export function useCheckpoint(): SyncCheckpoint | undefined {
  const { database } = useUserScope();
  const pullStatus = useStore(useSyncEngine().statusStore, (status) => status.pullStatus);
  return useQuery({
    queryKey: ['sync', 'checkpoint', pullStatus],
    queryFn: () => database.read(getCheckpoint),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
