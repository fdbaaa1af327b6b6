import { createStore } from 'zustand';

import { AppError } from '@/lib/errors';
import { NO_ATTEMPTS } from '@/lib/outbox/outbox';
import type { UserScope } from '@/lib/session/userScope';

import type { SyncStatus, SyncStatusStore } from '../types';
import { skipBackoff } from '../utils/retryPolicy';
import { createSingleFlight } from '../utils/singleFlight';
import { drainOutbox } from './drainOutbox';
import { pullChanges } from './pullChanges';

/** No method rejects: failures are recorded on the Outbox items and in `statusStore`. */
export interface SyncEngine {
  statusStore: SyncStatusStore;
  /** Sends the items that are due. Only one drain runs at a time. */
  drain(): Promise<void>;
  /** Applies the server's changes. Only one pull runs at a time. */
  pull(): Promise<void>;
  /** Drains without waiting for backoffs, and pulls the server's changes. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but first gives every item new attempts, even after a permanent error. */
  retryNow(): Promise<void>;
}

function createSyncEngine(scope: UserScope): SyncEngine {
  const statusStore = createStore<SyncStatus>(() => ({
    activeBatches: [],
    completedItemCount: 0,
    pullStatus: 'pending',
  }));

  scope.outbox.store.subscribe(({ items }, previous) => {
    const removedCount = previous.items.length - items.length;
    if (removedCount <= 0) return;
    statusStore.setState(({ completedItemCount }) => ({
      completedItemCount: items.length === 0 ? 0 : completedItemCount + removedCount,
    }));
  });

  function reportError(error: unknown): void {
    if (error instanceof AppError || scope.session.signal.aborted) return;
    scope.adapters.crashReporter.recordError(error);
  }

  const drain = createSingleFlight(() => drainOutbox(scope, statusStore).catch(reportError));

  const pull = createSingleFlight(async () => {
    statusStore.setState({ pullStatus: 'pending' });
    try {
      await pullChanges(scope);
      statusStore.setState({ pullStatus: 'succeeded' });
    } catch (error) {
      statusStore.setState({ pullStatus: 'failed' });
      reportError(error);
    }
  });

  async function syncNow(): Promise<void> {
    await scope.outbox.updateItems(skipBackoff).catch(reportError);
    await Promise.all([drain(), pull()]);
  }

  async function retryNow(): Promise<void> {
    await scope.outbox.updateItems((item) => ({ ...item, ...NO_ATTEMPTS })).catch(reportError);
    await syncNow();
  }

  return { statusStore, drain, pull, syncNow, retryNow };
}

const enginesByScope = new WeakMap<UserScope, SyncEngine>();

/** Returns the one engine of `scope`, which screens and the background task share. */
export function getSyncEngine(scope: UserScope): SyncEngine {
  const engine = enginesByScope.get(scope) ?? createSyncEngine(scope);
  enginesByScope.set(scope, engine);
  return engine;
}
