import type { Reader } from '@/lib/database/database';
import { selectRecords } from '@/lib/database/records';
import { findSpots, saveSpots } from '@/lib/database/spotRepository';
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

/** Saves `result`, unless the spot has been moved, deleted or synced during the lookup. */
function saveResult(scope: UserScope, spot: Spot, result: Partial<Spot>): Promise<void> {
  return scope.database.write(async (transaction) => {
    const [current] = await findSpots(transaction, [spot.id]);
    if (current?.lat !== spot.lat || current.lon !== spot.lon) return;
    if (current.geocodeState !== 'done') await saveSpots(transaction, [{ ...current, ...result }]);
  });
}

/** Fills in the place names of the spots in `state`. Rejects at the first lookup that fails. */
export async function geocodeSpots(scope: UserScope, state: UnresolvedState): Promise<void> {
  while ((await getNetworkAccess(scope)).canSend) {
    const spot = await scope.database.read((reader) => findNextSpot(reader, state));
    if (!spot) return;
    try {
      const place = await geocodePosition(scope, spot);
      await saveResult(scope, spot, { ...pickPlaceNames(place), geocodeState: 'done' });
    } catch (error) {
      // Time offline costs no attempts.
      if (!(await getNetworkAccess(scope)).canSend) return;
      const geocodeAttemptCount = spot.geocodeAttemptCount + 1;
      await saveResult(scope, spot, { geocodeState: 'failed', geocodeAttemptCount });
      throw error;
    }
  }
}
