import { Image } from 'expo-image';

import { readData } from '@/lib/api/client';
import { getErrorCode } from '@/lib/errors';
import { getPhotoSource } from '@/lib/photos/photoSources';
import type { UserScope } from '@/lib/session/userScope';

import type { PublicDay, PublicTrip, SaveState } from '../types';
import { removeListings } from './loadedListings';
import { exploreQueryKeys } from './queryKeys';
import { restoreQueryData } from './queryPersistence';

/** Returns null, and removes the trip from every list, if its link is closed. */
export async function loadPublicTrip(
  scope: UserScope,
  shareSlug: string,
): Promise<PublicTrip | null> {
  await restoreQueryData(scope, exploreQueryKeys.trip(shareSlug));
  const params = { path: { shareSlug } };
  try {
    const [trip, saveState] = await Promise.all([
      readData(scope.api.GET('/shared-trips/{shareSlug}', { params })),
      readData(scope.api.GET('/saved-trips/{shareSlug}', { params })),
    ]);
    return { ...trip, ...saveState };
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    removeListings(scope, (listing) => listing.shareSlug === shareSlug);
    return null;
  }
}

/** Saves or unsaves a trip. Only a save returns the server's count. */
export async function sendSaveState(
  { api }: UserScope,
  shareSlug: string,
  saveState: SaveState,
): Promise<SaveState> {
  const params = { path: { shareSlug } };
  if (saveState.isSaved) return readData(api.PUT('/saved-trips/{shareSlug}', { params }));
  await api.DELETE('/saved-trips/{shareSlug}', { params });
  return saveState;
}

/** Downloads the thumbnails of `days` into the image cache, until one fails. */
export async function prefetchThumbnails(scope: UserScope, days: PublicDay[]): Promise<void> {
  for (const spot of days.flatMap((day) => day.spots)) {
    const isCached = await Image.prefetch(getPhotoSource(scope, spot, 'small').uri, 'disk');
    if (!isCached || scope.session.signal.aborted) return;
  }
}
