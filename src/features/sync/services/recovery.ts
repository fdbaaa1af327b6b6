import type { Transaction } from '@/lib/database/database';
import { listSpots, saveSpots } from '@/lib/database/spotRepository';
import { findTrip, saveTrip } from '@/lib/database/tripRepository';
import { buildTrip } from '@/lib/journal/tripEdits';
import { MAX_SPOTS_PER_TRIP } from '@/lib/limits';
import type { UserScope } from '@/lib/session/userScope';
import { strings } from '@/shared/constants/strings';

const UNACKNOWLEDGED_RECORD_SQL = `json_set(record, '$.revision', 0, '$.isUnsynced', json('true'))`;

/** Moves the never-synced spots of `tripId`, if it has any, to a new private trip. */
export async function recoverNeverSyncedSpots(
  scope: UserScope,
  transaction: Transaction,
  tripId: string,
): Promise<void> {
  const trip = await findTrip(transaction, tripId);
  const spots = (await listSpots(transaction, tripId)).filter((spot) => spot.revision === 0);
  if (!trip || spots.length === 0) return;

  const title = strings.sync.recoveredTripTitle;
  const recoveredTrip = buildTrip(scope, { title, timeZone: trip.timeZone });
  await saveTrip(transaction, recoveredTrip);
  await saveSpots(
    transaction,
    spots.map((spot) => ({ ...spot, tripId: recoveredTrip.id })),
  );
  transaction.changedTripIds.add(tripId);
}

/** Recovers the never-synced spots of each trip that other phones have filled on the server. */
export async function recoverSpotsOfFullTrips(
  scope: UserScope,
  transaction: Transaction,
): Promise<void> {
  const fullTrips = await transaction.execute<{ tripId: string }>(
    `SELECT trip_id AS tripId FROM spots
     WHERE trip_id IN (SELECT trip_id FROM spots WHERE is_unsynced = 1) AND record ->> 'revision' > 0
     GROUP BY trip_id HAVING count(*) >= ?`,
    [MAX_SPOTS_PER_TRIP],
  );
  for (const { tripId } of fullTrips) await recoverNeverSyncedSpots(scope, transaction, tripId);
}

/** Makes the phone send every record and deletion again, because the server has lost some. */
export async function markAllUnacknowledged(transaction: Transaction): Promise<void> {
  const trips = await transaction.execute<{ id: string }>(
    `UPDATE trips SET record = ${UNACKNOWLEDGED_RECORD_SQL} RETURNING id`,
  );
  await transaction.execute(`UPDATE spots SET record = ${UNACKNOWLEDGED_RECORD_SQL}`);
  await transaction.execute('UPDATE tombstones SET is_unsynced = 1');
  for (const { id } of trips) transaction.changedTripIds.add(id);
}
