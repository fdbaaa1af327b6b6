import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { getCheckpoint, saveCheckpoint } from '@/lib/database/checkpointRepository';
import type { Transaction } from '@/lib/database/database';
import type { UserScope } from '@/lib/session/userScope';

import {
  applyRemoteSpots,
  applyRemoteTrip,
  applySpotDeletions,
  applyTripDeletion,
} from './remoteChanges';

async function applyPage(
  scope: UserScope,
  transaction: Transaction,
  page: ApiSchemas['ChangesOutput'],
): Promise<void> {
  const deletedSpotIds = page.spots.filter((spot) => 'deletedAt' in spot).map((spot) => spot.id);
  await applySpotDeletions(transaction, deletedSpotIds);
  await applyRemoteSpots(
    transaction,
    page.spots.filter((spot) => 'tripId' in spot),
  );
  for (const trip of page.trips) {
    if ('deletedAt' in trip) await applyTripDeletion(scope, transaction, trip.id);
    else await applyRemoteTrip(transaction, trip);
  }
  await saveCheckpoint(transaction, { cursor: page.cursor, pulledAtMs: Date.now() });
}

/** Applies the server's changes since the checkpoint. Each page commits with its cursor. */
export async function pullChanges(scope: UserScope): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = await scope.database.read(getCheckpoint);
    const page = await readData(scope.api.GET('/sync/changes', { params: { query: { cursor } } }));
    await scope.database.write((transaction) => applyPage(scope, transaction, page));
    hasMore = page.hasMore;
  }
}
