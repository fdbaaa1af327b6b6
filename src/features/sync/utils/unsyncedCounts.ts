import type { OutboxItem } from '@/lib/outbox/types';

import type { UnsyncedCounts } from '../types';

/** A spot with media to upload counts as one photo, however many items it has. */
export function countUnsynced(items: OutboxItem[]): UnsyncedCounts {
  const uploads = items.filter((item) => item.kind === 'uploadMedia');
  const photoSpotIds = new Set(uploads.map((item) => item.payload.spotId));
  const edits = items.filter((item) => !photoSpotIds.has(item.payload.spotId));
  return { photoCount: photoSpotIds.size, editCount: edits.length };
}
