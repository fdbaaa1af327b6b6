import { AppState } from 'react-native';

import type { UserScope } from '@/lib/session/userScope';

import { getSyncEngine } from './syncEngine';

/**
 * Syncs now, on reconnect and on foreground, and drains after a write and when a backoff ends.
 * Returns the function that stops the triggers.
 */
export function startSyncTriggers(scope: UserScope): () => void {
  const engine = getSyncEngine(scope);
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  function drainAndScheduleRetry(): void {
    clearTimeout(backoffTimer);
    const nowMs = Date.now();
    const delaysMs = scope.outbox.store
      .getState()
      .items.map((item) => (item.nextAttemptAt ?? 0) - nowMs)
      .filter((delayMs) => delayMs > 0);
    if (delaysMs.length > 0)
      backoffTimer = setTimeout(drainAndScheduleRetry, Math.min(...delaysMs));
    void engine.drain();
  }

  const unsubscribeOutbox = scope.outbox.store.subscribe(drainAndScheduleRetry);
  const unsubscribeConnectivity = scope.adapters.connectivity.subscribe((connectionType) => {
    if (connectionType !== 'none') void engine.syncNow();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void engine.syncNow();
  });
  void engine.syncNow();

  return () => {
    clearTimeout(backoffTimer);
    unsubscribeOutbox();
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
}
