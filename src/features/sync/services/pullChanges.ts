import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { getCheckpoint, saveCheckpoint } from '@/lib/database/checkpointRepository';
import type { Transaction } from '@/lib/database/database';
import { listTrips } from '@/lib/database/tripRepository';
import { NetworkError } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';

import { markAllUnacknowledged, recoverSpotsOfFullTrips } from './recovery';
import {
  applyRemoteSpots,
  applyRemoteTrip,
  applySpotDeletions,
  applyTripDeletion,
} from './remoteChanges';

// Restoring a backup adds the Unix time to each revision counter (docs/deployment.md). Mistaking
// other gaps for a restore is harmless: the phone resends records that the server already has.
const MIN_RESTORE_REVISION_GAP = 100_000;

type ChangesPage = ApiSchemas['ChangesOutput'] & { spansRestore: boolean };

async function fetchPage(scope: UserScope, cursor: number): Promise<ChangesPage> {
  const page = await readData(scope.api.GET('/sync/changes', { params: { query: { cursor } } }));
  if (page.hasMore && page.cursor <= cursor) {
    throw new NetworkError(`page cursor ${page.cursor} does not advance past ${cursor}`);
  }
  return { ...page, spansRestore: page.cursor - cursor >= MIN_RESTORE_REVISION_GAP };
}

async function applyPage(
  scope: UserScope,
  transaction: Transaction,
  page: ChangesPage,
): Promise<void> {
  // Spots come first, so that a trip's deletion recovers only those that the server never had.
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
  if (!page.hasMore) await recoverSpotsOfFullTrips(scope, transaction);
}

/** Applies the server's changes since the checkpoint. Each page commits with its cursor. */
export async function pullChanges(scope: UserScope): Promise<void> {
  const checkpoint = await scope.database.read(getCheckpoint);
  const hasSyncedBefore =
    checkpoint.cursor > 0 ||
    (await scope.database.read(listTrips)).some((trip) => trip.revision > 0);

  function commitPage(page: ChangesPage): Promise<void> {
    return scope.database.write(async (transaction) => {
      if (page.spansRestore && hasSyncedBefore) await markAllUnacknowledged(transaction);
      await applyPage(scope, transaction, page);
      const pulledAtMs = page.hasMore ? checkpoint.pulledAtMs : Date.now();
      await saveCheckpoint(transaction, { cursor: page.cursor, pulledAtMs });
    });
  }

  let page = await fetchPage(scope, checkpoint.cursor);
  try {
    while (page.hasMore) {
      const [nextPage] = await Promise.all([fetchPage(scope, page.cursor), commitPage(page)]);
      page = nextPage;
    }
    await commitPage(page);
  } finally {
    await scope.outbox.reconcileItems();
  }
}
