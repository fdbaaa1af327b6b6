import { reportUnexpectedError } from '@/lib/session/reportUnexpectedError';
import type { UserScope } from '@/lib/session/userScope';

import type { OutboxBatch, SyncStatusStore } from '../types';
import { selectNextBatch } from '../utils/batchSelection';
import { ConflictError, recordFailure } from '../utils/retryPolicy';
import { getNetworkAccess } from './networkAccess';
import { sendBatch } from './sendBatch';

interface DrainContext {
  statusStore: SyncStatusStore;
  pull(): Promise<void>;
  /** Resolves when a trigger next asks for a drain. */
  waitForTrigger(): Promise<void>;
}

/**
 * Sends `batch`. Each of its items that is still in the Outbox afterwards has used an attempt,
 * whatever the server answered, so no response can make the drain loop.
 */
async function attemptBatch(
  scope: UserScope,
  batch: OutboxBatch,
  pull: DrainContext['pull'],
): Promise<void> {
  const errors = await sendBatch(scope, batch);
  if (scope.session.signal.aborted) return;
  if ([...errors.values()].some((error) => error instanceof ConflictError)) await pull();
  await scope.outbox
    .refreshItems(batch.map(({ payload }) => payload.spotId ?? payload.recordId))
    .catch((error: unknown) => reportUnexpectedError(scope, error));

  // The end of the session and time offline cost no attempts.
  if (!(await getNetworkAccess(scope)).canSend) return;
  // An item that an edit has reset meanwhile has a new id, and keeps its fresh attempts.
  const itemIds = new Set(batch.map((item) => item.id));
  await scope.outbox.updateItems((item) => {
    if (!itemIds.has(item.id)) return item;
    const { recordId } = item.payload;
    const error = errors.get(recordId) ?? new ConflictError('not_acknowledged', recordId);
    return recordFailure(item, error, Date.now());
  });
}

/** Sends Outbox items until none is ready and no request is active. */
export async function drainOutbox(
  scope: UserScope,
  { statusStore, pull, waitForTrigger }: DrainContext,
): Promise<void> {
  const requests = new Set<Promise<void>>();

  function startRequest(batch: OutboxBatch): void {
    statusStore.setState(({ activeBatches }) => ({ activeBatches: [...activeBatches, batch] }));
    const request = attemptBatch(scope, batch, pull)
      .catch((error: unknown) => reportUnexpectedError(scope, error))
      .finally(() => {
        requests.delete(request);
        statusStore.setState(({ activeBatches }) => ({
          activeBatches: activeBatches.filter((activeBatch) => activeBatch !== batch),
        }));
      });
    requests.add(request);
  }

  if (!(await getNetworkAccess(scope)).canSend) return;
  await scope.outbox.reconcileItems();
  for (;;) {
    const nextTrigger = waitForTrigger();
    const { canSend, canTransferPhotos } = await getNetworkAccess(scope);
    const batch = selectNextBatch(canSend ? scope.outbox.store.getState().items : [], {
      activeBatches: statusStore.getState().activeBatches,
      nowMs: Date.now(),
      canUploadMedia: canTransferPhotos,
    });
    if (batch) startRequest(batch);
    else if (requests.size > 0) await Promise.race([nextTrigger, ...requests]);
    else return;
  }
}
