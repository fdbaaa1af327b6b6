import type { ApiSchemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { findSpots, removeSpots, saveSpots } from '@/lib/database/spotRepository';
import { findDeletedIds, saveTombstones } from '@/lib/database/tombstoneRepository';
import { findTrip, removeTrip, saveTrip } from '@/lib/database/tripRepository';
import type { UserScope } from '@/lib/session/userScope';

import { mergeSpot, mergeTrip } from '../utils/merging';
import { recoverNeverSyncedSpots } from './recovery';

export async function applyRemoteTrip(
  transaction: Transaction,
  remote: ApiSchemas['TripOutput'],
): Promise<void> {
  const deletedIds = await findDeletedIds(transaction, [remote.id]);
  if (deletedIds.size > 0) return;
  await saveTrip(transaction, mergeTrip(await findTrip(transaction, remote.id), remote));
}

export async function applyRemoteSpots(
  transaction: Transaction,
  remoteSpots: ApiSchemas['SpotOutput'][],
): Promise<void> {
  const spotIds = remoteSpots.map((spot) => spot.id);
  const tripIds = new Set(remoteSpots.map((spot) => spot.tripId));
  const deletedIds = await findDeletedIds(transaction, [...spotIds, ...tripIds]);
  const localSpots = new Map(
    (await findSpots(transaction, spotIds)).map((spot) => [spot.id, spot]),
  );
  const mergedSpots = remoteSpots
    .filter((spot) => !deletedIds.has(spot.id) && !deletedIds.has(spot.tripId))
    .map((spot) => mergeSpot(localSpots.get(spot.id), spot));
  await saveSpots(transaction, mergedSpots);
}

export async function applySpotDeletions(
  transaction: Transaction,
  spotIds: string[],
): Promise<void> {
  await removeSpots(transaction, spotIds);
  await saveTombstones(transaction, 'spot', spotIds, { isUnsynced: false });
}

/** Removes a trip that the server has deleted. Its never-synced spots move to a new trip. */
export async function applyTripDeletion(
  scope: UserScope,
  transaction: Transaction,
  tripId: string,
): Promise<void> {
  await recoverNeverSyncedSpots(scope, transaction, tripId);
  await removeTrip(transaction, tripId);
  await saveTombstones(transaction, 'trip', [tripId], { isUnsynced: false });
}
