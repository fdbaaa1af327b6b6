import { MAX_SPOTS_PER_REQUEST } from '@/lib/limits';
import { getOperationKey } from '@/lib/outbox/pendingOperations';
import type { OutboxItem } from '@/lib/outbox/types';

import type { OutboxBatch } from '../types';
import { getRemainingBackoffMs } from './retryPolicy';

const MAX_ACTIVE_REQUESTS = 4;
// One request stays free, so that an edit such as going private never waits behind photos.
const MAX_ACTIVE_UPLOADS = MAX_ACTIVE_REQUESTS - 1;

interface DrainConditions {
  activeBatches: OutboxBatch[];
  nowMs: number;
  canUploadMedia: boolean;
}

/** Returns the items of the next request to start, or null if none can start now. */
export function selectNextBatch(
  items: OutboxItem[],
  { activeBatches, nowMs, canUploadMedia }: DrainConditions,
): OutboxBatch | null {
  if (activeBatches.length >= MAX_ACTIVE_REQUESTS) return null;
  const activeItems = activeBatches.flat();
  const activeKeys = new Set(activeItems.map(getOperationKey));
  const activeUploadCount = activeItems.filter((item) => item.kind === 'uploadMedia').length;
  const canStartUpload = canUploadMedia && activeUploadCount < MAX_ACTIVE_UPLOADS;

  function isReady(item: OutboxItem): boolean {
    if (item.isBlocked || getRemainingBackoffMs(item, nowMs) > 0) return false;
    if (item.kind === 'uploadMedia' && !canStartUpload) return false;
    return !activeKeys.has(getOperationKey(item));
  }

  const [first, ...others] = items.filter(isReady);
  if (!first) return null;
  if (first.kind !== 'upsertSpot') return [first];
  const siblings = others.filter(
    (item) => item.kind === 'upsertSpot' && item.payload.tripId === first.payload.tripId,
  );
  return [first, ...siblings.slice(0, MAX_SPOTS_PER_REQUEST - 1)];
}
