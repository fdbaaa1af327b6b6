import type { UserScope } from '@/lib/session/userScope';

import type { OutboxBatch, SyncStatusStore } from '../types';
import { selectNextBatch } from '../utils/batchSelection';
import { recordFailure } from '../utils/retryPolicy';
import { sendBatch } from './sendBatch';

async function attemptBatch(scope: UserScope, batch: OutboxBatch): Promise<void> {
  const errors = await sendBatch(scope, batch);
  // The end of the session and time offline cost no attempts.
  if (scope.session.signal.aborted) return;
  if (errors.size > 0 && (await scope.adapters.connectivity.getConnectionType()) !== 'none') {
    // An item that an edit has reset meanwhile has a new id, and keeps its fresh attempts.
    const itemIds = new Set(batch.map((item) => item.id));
    await scope.outbox.updateItems((item) => {
      const error = itemIds.has(item.id) && errors.get(item.payload.recordId);
      return error ? recordFailure(item, error, Date.now()) : item;
    });
  }
  await scope.outbox.reconcileItems();
}

async function findNextBatch(
  scope: UserScope,
  statusStore: SyncStatusStore,
): Promise<OutboxBatch | null> {
  const connectionType = await scope.adapters.connectivity.getConnectionType();
  if (connectionType === 'none' || scope.session.signal.aborted) return null;
  return selectNextBatch(scope.outbox.store.getState().items, {
    activeBatches: statusStore.getState().activeBatches,
    nowMs: Date.now(),
    canUploadMedia: connectionType === 'wifi' || !scope.preferenceStore.getState().isWifiOnlyUpload,
  });
}

/** Resolves when one of `requests` ends or the Outbox changes. */
async function waitForProgress(scope: UserScope, requests: Set<Promise<void>>): Promise<void> {
  let unsubscribe = (): void => undefined;
  const outboxChange = new Promise((resolve) => {
    unsubscribe = scope.outbox.store.subscribe(resolve);
  });
  await Promise.race([outboxChange, ...requests]).finally(unsubscribe);
}

/** Sends Outbox items until none is ready and no request is active. */
export async function drainOutbox(scope: UserScope, statusStore: SyncStatusStore): Promise<void> {
  const requests = new Set<Promise<void>>();

  function startRequest(batch: OutboxBatch): void {
    statusStore.setState(({ activeBatches }) => ({ activeBatches: [...activeBatches, batch] }));
    const request = attemptBatch(scope, batch).finally(() => {
      requests.delete(request);
      statusStore.setState(({ activeBatches }) => ({
        activeBatches: activeBatches.filter((activeBatch) => activeBatch !== batch),
      }));
    });
    requests.add(request);
  }

  await scope.outbox.reconcileItems();
  try {
    for (;;) {
      const wasIdle = requests.size === 0;
      const batch = await findNextBatch(scope, statusStore);
      if (batch) startRequest(batch);
      else if (requests.size > 0) await waitForProgress(scope, requests);
      else if (wasIdle) return;
    }
  } finally {
    await Promise.allSettled(requests);
  }
}
