import { AppState } from 'react-native';

import type { ConnectionType } from '@/lib/adapters/connectivity';
import type { UserScope } from '@/lib/session/userScope';

import type { SyncStatus } from '../types';
import { getRemainingBackoffMs } from '../utils/retryPolicy';
import { getSyncEngine } from './syncEngine';

/** Syncs now, and runs the engine's tasks as events require. Returns the function that stops it. */
export function startSyncTriggers(scope: UserScope): () => void {
  const engine = getSyncEngine(scope);
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let lastConnectionType: ConnectionType | undefined;

  function drainAndScheduleRetry(): void {
    clearTimeout(backoffTimer);
    const nowMs = Date.now();
    const delayMs = scope.outbox.store
      .getState()
      .items.map((item) => getRemainingBackoffMs(item, nowMs))
      .filter((remainingMs) => remainingMs > 0)
      .reduce((left, right) => Math.min(left, right), Infinity);
    if (delayMs < Infinity) backoffTimer = setTimeout(handleBackoffEnd, delayMs);
    void engine.drain();
  }

  function handleBackoffEnd(): void {
    drainAndScheduleRetry();
    void engine.geocodeFailedSpots();
  }

  function handleOutboxChange(): void {
    drainAndScheduleRetry();
    void engine.geocodePendingSpots();
    void engine.deleteUnusedFiles();
    // With everything sent, a pull completes the sync and records its time.
    if (scope.outbox.store.getState().items.length === 0) void engine.pull();
  }

  function handleStatusChange({ pullStatus }: SyncStatus, previous: SyncStatus): void {
    if (pullStatus !== 'succeeded' || previous.pullStatus === 'succeeded') return;
    void engine.downloadThumbnails();
    void engine.deleteUnusedFiles();
  }

  function handleConnectionChange(connectionType: ConnectionType): void {
    // The system also reports details such as signal strength, which must not cut a backoff short.
    if (connectionType === lastConnectionType) return;
    lastConnectionType = connectionType;
    if (connectionType !== 'none') void engine.syncNow();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void engine.syncNow();
  });
  const unsubscribeFunctions = [
    scope.outbox.store.subscribe(handleOutboxChange),
    engine.statusStore.subscribe(handleStatusChange),
    scope.adapters.connectivity.subscribe(handleConnectionChange),
    scope.preferenceStore.subscribe(({ isWifiOnlyUpload }, previous) => {
      if (previous.isWifiOnlyUpload && !isWifiOnlyUpload) void engine.syncNow();
    }),
  ];
  void engine.syncNow();

  return () => {
    clearTimeout(backoffTimer);
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
