import type { UserScope } from '@/lib/session/userScope';

import type { TripDate } from '../types';

export function listTripDates(scope: UserScope): Promise<TripDate[]> {
  return scope.database.read((reader) =>
    reader.execute<TripDate>(
      `SELECT tripId, trips.record ->> 'title' AS title, date
       FROM (
         SELECT DISTINCT
           trip_id AS tripId,
           date(taken_at, coalesce(record ->> 'utcOffsetMinutes', 0) || ' minutes') AS date
         FROM spots
       )
       JOIN trips ON trips.id = tripId`,
    ),
  );
}
