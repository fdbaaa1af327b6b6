import type { Spot } from '@/lib/database/types';

type SendBlocker = 'postcard_photo_deleted' | 'postcard_offline' | 'postcard_photo_unsynced';

/** Returns the error code of the condition that prevents Confirm, or null if none does. */
export function findSendBlocker(spot: Spot | null, isOnline: boolean): SendBlocker | null {
  if (!spot) return 'postcard_photo_deleted';
  if (!isOnline) return 'postcard_offline';
  // The server prints its own copy of the spot, which would differ from the preview.
  return spot.isUnsynced ? 'postcard_photo_unsynced' : null;
}
