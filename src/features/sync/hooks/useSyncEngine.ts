import { useEffect } from 'react';

import { useUserScope } from '@/lib/session/hooks';

import { getSyncEngine, type SyncEngine } from '../services/syncEngine';
import { startSyncTriggers } from '../services/syncTriggers';

export function useSyncEngine(): SyncEngine {
  return getSyncEngine(useUserScope());
}

/** Keeps the signed-in user's data in sync while the calling component is mounted. */
export function useSyncTriggers(): void {
  const scope = useUserScope();
  useEffect(() => startSyncTriggers(scope), [scope]);
}
