import { createStore } from 'zustand';

import { NO_ATTEMPTS, type Outbox } from '@/lib/outbox/outbox';
import { reportUnexpectedError } from '@/lib/session/reportUnexpectedError';
import type { UserScope } from '@/lib/session/userScope';

import type { SyncStatus, SyncStatusStore } from '../types';
import { skipBackoff } from '../utils/retryPolicy';
import { createSingleFlight } from '../utils/singleFlight';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { downloadThumbnails } from './downloadThumbnails';
import { drainOutbox } from './drainOutbox';
import { geocodeSpots } from './geocodeSpots';
import { pullChanges } from './pullChanges';

/**
 * Each task runs only once at a time, independently of the others.
 * No method rejects: failures are recorded on the rows, the Outbox items and in `statusStore`.
 */
export interface SyncEngine {
  statusStore: SyncStatusStore;
  /** Sends the items that are due. */
  drain(): Promise<void>;
  /** Applies the server's changes. */
  pull(): Promise<void>;
  geocodePendingSpots(): Promise<void>;
  geocodeFailedSpots(): Promise<void>;
  downloadThumbnails(): Promise<void>;
  deleteUnusedFiles(): Promise<void>;
  /** Drains without waiting for backoffs, pulls the server's changes and geocodes. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but first gives every item new attempts, even after a permanent error. */
  retryNow(): Promise<void>;
}

function createStatusStore(outbox: Outbox): SyncStatusStore {
  const statusStore = createStore<SyncStatus>(() => ({
    activeBatches: [],
    completedItemCount: 0,
    pullStatus: 'pending',
  }));
  outbox.store.subscribe(({ items }, previous) => {
    const removedCount = previous.items.length - items.length;
    if (removedCount <= 0) return;
    statusStore.setState(({ completedItemCount }) => ({
      completedItemCount: items.length === 0 ? 0 : completedItemCount + removedCount,
    }));
  });
  return statusStore;
}

function createSyncEngine(scope: UserScope): SyncEngine {
  const statusStore = createStatusStore(scope.outbox);
  const reportError = (error: unknown): void => reportUnexpectedError(scope, error);
  let wakeActiveDrain: (() => void) | undefined;

  function createTask(runTask: () => Promise<void>): () => Promise<void> {
    return createSingleFlight(() => runTask().catch(reportError));
  }

  function waitForTrigger(): Promise<void> {
    return new Promise((resolve) => {
      wakeActiveDrain = resolve;
    });
  }

  const pull = createTask(async () => {
    statusStore.setState({ pullStatus: 'pending' });
    try {
      await pullChanges(scope);
      statusStore.setState({ pullStatus: 'succeeded' });
    } catch (error) {
      statusStore.setState({ pullStatus: 'failed' });
      throw error;
    }
  });
  const runDrain = createTask(() => drainOutbox(scope, { statusStore, pull, waitForTrigger }));
  const geocodePendingSpots = createTask(() => geocodeSpots(scope, 'pending'));
  const geocodeFailedSpots = createTask(() => geocodeSpots(scope, 'failed'));

  function drain(): Promise<void> {
    // An active drain may be waiting for a slow upload while another item has become ready.
    wakeActiveDrain?.();
    return runDrain();
  }

  async function syncNow(): Promise<void> {
    // A drain reconciles only online, but the counts must be right after an offline start too.
    await scope.outbox.reconcileItems().catch(reportError);
    await scope.outbox.updateItems(skipBackoff).catch(reportError);
    await Promise.all([drain(), pull().then(drain), geocodePendingSpots(), geocodeFailedSpots()]);
  }

  async function retryNow(): Promise<void> {
    await scope.outbox
      .updateItems((item) => (item.attempts > 0 ? { ...item, ...NO_ATTEMPTS } : item))
      .catch(reportError);
    await syncNow();
  }

  return {
    statusStore,
    drain,
    pull,
    geocodePendingSpots,
    geocodeFailedSpots,
    downloadThumbnails: createTask(() => downloadThumbnails(scope)),
    deleteUnusedFiles: createTask(() => deleteUnusedFiles(scope)),
    syncNow,
    retryNow,
  };
}

const enginesByScope = new WeakMap<UserScope, SyncEngine>();

/** Returns the one engine of `scope`, which screens and the background task share. */
export function getSyncEngine(scope: UserScope): SyncEngine {
  const engine = enginesByScope.get(scope) ?? createSyncEngine(scope);
  enginesByScope.set(scope, engine);
  return engine;
}
