import { removePendingUpload } from '@/lib/database/uploadRepository';
import { getErrorCode } from '@/lib/errors';
import type { OutboxItem } from '@/lib/outbox/types';
import { uploadPhoto } from '@/lib/photos/photoTransfers';
import { submitPostcard } from '@/lib/postcards/submitPostcard';
import { reportUnexpectedError } from '@/lib/session/reportUnexpectedError';
import type { UserScope } from '@/lib/session/userScope';

import type { OutboxBatch } from '../types';
import { ConflictError } from '../utils/retryPolicy';
import { applySpotDeletions, applyTripDeletion } from './remoteChanges';
import { sendSpots } from './sendSpots';
import { sendTrip } from './sendTrip';

async function sendItem(scope: UserScope, { kind, payload }: OutboxItem): Promise<void> {
  const { api, database } = scope;
  const id = payload.recordId;
  switch (kind) {
    case 'upsertTrip':
      return sendTrip(scope, id);
    case 'uploadMedia':
      await uploadPhoto(scope, id);
      return database.write((transaction) => removePendingUpload(transaction, id));
    case 'deleteTrip':
      await api.DELETE('/trips/{id}', { params: { path: { id } } });
      return database.write((transaction) => applyTripDeletion(scope, transaction, id));
    case 'deleteSpot':
      await api.DELETE('/spots/{id}', { params: { path: { id } } });
      return database.write((transaction) => applySpotDeletions(transaction, [id]));
    case 'submitPostcard':
      return submitPostcard(scope, id);
  }
}

/** Sends one request and applies its response. Returns the errors by record id. */
export async function sendBatch(
  scope: UserScope,
  batch: OutboxBatch,
): Promise<Map<string, unknown>> {
  const [firstItem] = batch;
  const { tripId } = firstItem.payload;
  const recordIds = batch.map((item) => item.payload.recordId);
  try {
    if (firstItem.kind === 'upsertSpot' && tripId) return await sendSpots(scope, tripId, recordIds);
    await sendItem(scope, firstItem);
    return new Map();
  } catch (error) {
    reportUnexpectedError(scope, error);
    const isTripDeleted = tripId !== null && getErrorCode(error) === 'trip_deleted';
    const itemError = isTripDeleted ? new ConflictError('trip_deleted', tripId) : error;
    return new Map(recordIds.map((recordId) => [recordId, itemError]));
  }
}
