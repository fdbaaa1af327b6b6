import { readData } from '@/lib/api/client';
import { findTrip, saveTrip } from '@/lib/database/tripRepository';
import { getErrorCode } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';

import { restampFutureGroups } from '../utils/merging';
import { ConflictError } from '../utils/retryPolicy';
import { applyRemoteTrip } from './remoteChanges';

export async function sendTrip({ api, clock, database }: UserScope, tripId: string): Promise<void> {
  const body = await database.read((reader) => findTrip(reader, tripId));
  if (!body) return;
  try {
    const remote = await readData(
      api.PUT('/trips/{id}', { params: { path: { id: tripId } }, body }),
    );
    await database.write((transaction) => applyRemoteTrip(transaction, remote));
  } catch (error) {
    if (getErrorCode(error) !== 'clock_skew') throw error;
    // The response has corrected the clock.
    await database.write(async (transaction) => {
      const trip = await findTrip(transaction, tripId);
      if (trip) await saveTrip(transaction, restampFutureGroups(trip, clock.getTimeMs()));
    });
    throw new ConflictError('clock_skew', tripId);
  }
}
