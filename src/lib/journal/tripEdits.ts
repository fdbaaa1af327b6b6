import type { Reader } from '../database/database';
import {
  applyEdit,
  stampAllGroups,
  TRIP_FIELD_GROUPS,
  type TripFields,
} from '../database/fieldGroups';
import { saveTombstones } from '../database/tombstoneRepository';
import { findTrip, removeTrip, saveTrip } from '../database/tripRepository';
import type { Trip } from '../database/types';
import { AppError } from '../errors';
import { generateId } from '../ids';
import type { UserScope } from '../session/userScope';
import { commitEdit } from './commitEdit';

export type TripChanges = Partial<TripFields & Pick<Trip, 'isTimeZoneChosen'>>;
export type NewTrip = TripChanges & Pick<Trip, 'title' | 'timeZone'>;

export function buildTrip(scope: UserScope, fields: NewTrip): Trip {
  return {
    id: generateId(scope.adapters),
    summary: null,
    visibility: 'private',
    coverSpotId: null,
    isTimeZoneChosen: true,
    ...fields,
    shareSlug: null,
    shareUrl: null,
    saveCount: 0,
    unpublishedAt: null,
    revision: 0,
    isUnsynced: true,
    updatedAtByGroup: stampAllGroups(TRIP_FIELD_GROUPS, scope.clock.getTimeMs()),
  };
}

export async function requireTrip(reader: Reader, tripId: string): Promise<Trip> {
  const trip = await findTrip(reader, tripId);
  if (!trip) throw new AppError('trip_deleted', `trip ${tripId} does not exist`);
  return trip;
}

export async function createTrip(scope: UserScope, fields: NewTrip): Promise<Trip> {
  const trip = buildTrip(scope, fields);
  await commitEdit(scope, [trip.id], (transaction) => saveTrip(transaction, trip));
  return trip;
}

/** Pass only the fields that the user changed: each one overrides other phones' earlier edits. */
export function updateTrip(scope: UserScope, tripId: string, changes: TripChanges): Promise<void> {
  return commitEdit(scope, [tripId], async (transaction) => {
    const trip = await requireTrip(transaction, tripId);
    await saveTrip(
      transaction,
      applyEdit(TRIP_FIELD_GROUPS, trip, changes, scope.clock.getTimeMs()),
    );
  });
}

export function deleteTrip(scope: UserScope, tripId: string): Promise<void> {
  return commitEdit(scope, [tripId], async (transaction) => {
    await removeTrip(transaction, tripId);
    await saveTombstones(transaction, 'trip', [tripId], { isUnsynced: true });
  });
}
