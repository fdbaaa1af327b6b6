import { MAX_SPOTS_PER_REQUEST } from '@/lib/limits';
import type { OutboxItem } from '@/lib/outbox/types';

import type { OutboxBatch } from '../types';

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
  const activeUploadCount = activeItems.filter((item) => item.kind === 'uploadMedia').length;
  const canStartUpload = canUploadMedia && activeUploadCount < MAX_ACTIVE_UPLOADS;

  function isReady({ kind, payload, isBlocked, nextAttemptAt }: OutboxItem): boolean {
    if (isBlocked || nextAttemptAt === null || nextAttemptAt > nowMs) return false;
    if (kind === 'uploadMedia' && !canStartUpload) return false;
    return !activeItems.some(
      (active) => active.kind === kind && active.payload.recordId === payload.recordId,
    );
  }

  const [first, ...others] = items.filter(isReady);
  if (!first) return null;
  if (first.kind !== 'upsertSpot') return [first];
  const siblings = others.filter(
    (item) => item.kind === 'upsertSpot' && item.payload.tripId === first.payload.tripId,
  );
  return [first, ...siblings.slice(0, MAX_SPOTS_PER_REQUEST - 1)];
}
