import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { findSpots, saveSpots } from '@/lib/database/spotRepository';
import { addPendingUploads, getMediaKeys } from '@/lib/database/uploadRepository';
import { AppError } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';

import { restampFutureGroups } from '../utils/merging';
import { applyRemoteSpots, applySpotDeletions } from './remoteChanges';

/** Removes the cause of a rejection if the phone can, and returns whether it did. */
async function resolveRejection(
  scope: UserScope,
  transaction: Transaction,
  { id, code }: ApiSchemas['RejectedSpot'],
): Promise<boolean> {
  const [spot] = await findSpots(transaction, [id]);
  if (!spot) return true;
  switch (code) {
    case 'spot_deleted':
      await applySpotDeletions(transaction, [id]);
      return true;
    case 'media_missing':
      await addPendingUploads(transaction, id, getMediaKeys(spot));
      return true;
    case 'clock_skew':
      await saveSpots(transaction, [restampFutureGroups(spot, scope.clock.getTimeMs())]);
      return true;
    default:
      return false;
  }
}

/** Sends spots of one trip. Returns an error, by spot id, for each that stays rejected. */
export async function sendSpots(
  scope: UserScope,
  tripId: string,
  spotIds: string[],
): Promise<Map<string, unknown>> {
  const errors = new Map<string, unknown>();
  const rows = await scope.database.read((reader) => findSpots(reader, spotIds));
  if (rows.length === 0) return errors;

  const spots = rows.map(({ libraryAssetId: _localOnly, ...spot }) => spot);
  const response = await readData(
    scope.api.PUT('/trips/{id}/spots', { params: { path: { id: tripId } }, body: { spots } }),
  );
  await scope.database.write(async (transaction) => {
    await applyRemoteSpots(transaction, response.spots);
    for (const rejection of response.rejected) {
      if (await resolveRejection(scope, transaction, rejection)) continue;
      errors.set(rejection.id, new AppError(rejection.code, `spot ${rejection.id} was rejected`));
    }
  });
  return errors;
}
