import type { Reader } from '@/lib/database/database';
import { selectRecords } from '@/lib/database/records';
import { saveSpots } from '@/lib/database/spotRepository';
import type { Spot } from '@/lib/database/types';
import type { Position } from '@/lib/geometry';
import { geocodePosition, pickPlaceNames } from '@/lib/journal/places';
import type { UserScope } from '@/lib/session/userScope';

import { getNetworkAccess } from './networkAccess';

const MAX_GEOCODE_RETRIES = 3;

type UnresolvedState = Extract<Spot['geocodeState'], 'pending' | 'failed'>;

/** Reads only unsynced rows, because a synced spot has the server's place names. */
async function findNextSpot(
  reader: Reader,
  state: UnresolvedState,
): Promise<(Spot & Position) | undefined> {
  const [spot] = await selectRecords<Spot & Position>(
    reader,
    `SELECT record FROM spots
     WHERE is_unsynced = 1 AND record ->> 'geocodeState' = ? AND record ->> 'geocodeAttemptCount' <= ?
     LIMIT 1`,
    [state, MAX_GEOCODE_RETRIES],
  );
  return spot;
}

/** Changes the spots that are at `position`, to 3 decimals, and still have no place names. */
function updateSpotsAt(
  scope: UserScope,
  { lat, lon }: Position,
  getChanges: (spot: Spot) => Partial<Spot>,
): Promise<void> {
  return scope.database.write(async (transaction) => {
    const spots = await selectRecords<Spot>(
      transaction,
      `SELECT record FROM spots
       WHERE is_unsynced = 1 AND record ->> 'geocodeState' != 'done'
         AND round(record ->> 'lat', 3) = round(json(?) ->> '$', 3)
         AND round(record ->> 'lon', 3) = round(json(?) ->> '$', 3)`,
      // As JSON, so that SQLite parses and rounds the parameters exactly like the stored numbers.
      [JSON.stringify(lat), JSON.stringify(lon)],
    );
    await saveSpots(
      transaction,
      spots.map((spot) => ({ ...spot, ...getChanges(spot) })),
    );
  });
}

/** Fills in the place names of the spots in `state`. Rejects at the first lookup that fails. */
export async function geocodeSpots(scope: UserScope, state: UnresolvedState): Promise<void> {
  while ((await getNetworkAccess(scope)).canSend) {
    const spot = await scope.database.read((reader) => findNextSpot(reader, state));
    if (!spot) return;
    try {
      const place = await geocodePosition(scope, spot);
      await updateSpotsAt(scope, spot, () => ({ ...pickPlaceNames(place), geocodeState: 'done' }));
    } catch (error) {
      // Time offline costs no attempts.
      if (!(await getNetworkAccess(scope)).canSend) return;
      await updateSpotsAt(scope, spot, ({ geocodeAttemptCount }) => ({
        geocodeState: 'failed',
        geocodeAttemptCount: geocodeAttemptCount + 1,
      }));
      throw error;
    }
  }
}
