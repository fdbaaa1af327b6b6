import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import type { Transaction } from '@/lib/database/database';
import { findSpot, findSpots, saveSpots } from '@/lib/database/spotRepository';
import type { Spot } from '@/lib/database/types';
import { addPendingUploads, getMediaKeys } from '@/lib/database/uploadRepository';
import { AppError, getErrorCode } from '@/lib/errors';
import { getPhotoPath } from '@/lib/photos/photoFiles';
import type { UserScope } from '@/lib/session/userScope';

import { restampFutureGroups } from '../utils/merging';
import { ConflictError } from '../utils/retryPolicy';
import { markAllUnacknowledged } from './recovery';
import { applyRemoteSpots, applySpotDeletions } from './remoteChanges';

async function putSpots(
  scope: UserScope,
  tripId: string,
  rows: Spot[],
): Promise<ApiSchemas['SpotBatchOutput']> {
  const spots = rows.map(({ libraryAssetId: _localOnly, ...spot }) => spot);
  try {
    return await readData(
      scope.api.PUT('/trips/{id}/spots', { params: { path: { id: tripId } }, body: { spots } }),
    );
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    // The server acknowledged the trip and has no tombstone for it, so it has lost data.
    await scope.database.write(markAllUnacknowledged);
    throw new ConflictError('trip_missing', tripId);
  }
}

/** Removes the cause of a rejection, where that takes no pull. */
async function resolveRejection(
  scope: UserScope,
  transaction: Transaction,
  { id, code }: ApiSchemas['RejectedSpot'],
): Promise<void> {
  const spot = await findSpot(transaction, id);
  if (!spot) return;
  switch (code) {
    case 'spot_deleted':
      return applySpotDeletions(transaction, [id]);
    case 'clock_skew':
      return saveSpots(transaction, [restampFutureGroups(spot, scope.clock.getTimeMs())]);
    case 'media_missing': {
      // An upload without a file would block the spot even after another phone supplied it.
      const localKeys = getMediaKeys(spot).filter((mediaKey) =>
        scope.adapters.files.hasFile(getPhotoPath(scope.userId, mediaKey, 'full')),
      );
      return addPendingUploads(transaction, id, localKeys);
    }
  }
}

function buildRejectionError({ id, code }: ApiSchemas['RejectedSpot']): AppError {
  if (code === 'validation_failed') return new AppError(code, `spot ${id} is invalid`);
  return new ConflictError(code, id);
}

/** Sends spots of one trip. Returns an error, by spot id, for each that the server rejected. */
export async function sendSpots(
  scope: UserScope,
  tripId: string,
  spotIds: string[],
): Promise<Map<string, unknown>> {
  const rows = await scope.database.read((reader) => findSpots(reader, spotIds));
  // A pull can have moved a spot to a recovered trip since its item was selected.
  const spots = rows.filter((spot) => spot.tripId === tripId);
  if (spots.length === 0) return new Map();

  const response = await putSpots(scope, tripId, spots);
  await scope.database.write(async (transaction) => {
    await applyRemoteSpots(transaction, response.spots);
    for (const rejection of response.rejected)
      await resolveRejection(scope, transaction, rejection);
  });
  return new Map(
    response.rejected.map((rejection) => [rejection.id, buildRejectionError(rejection)]),
  );
}
