import { listSpots } from '@/lib/database/spotRepository';
import { groupSpotsByDay } from '@/lib/journal/days';
import { getPlaceName } from '@/lib/journal/places';
import { requireTrip } from '@/lib/journal/tripEdits';
import type { UserScope } from '@/lib/session/userScope';

import type { TripContext } from '../types';

/** Throws `trip_deleted` if the trip does not exist. */
export function loadTripContext(scope: UserScope, tripId: string): Promise<TripContext> {
  return scope.database.read(async (reader) => {
    const { timeZone, isTimeZoneChosen } = await requireTrip(reader, tripId);
    const spots = groupSpotsByDay(await listSpots(reader, tripId), timeZone)
      .flatMap((day) => day.spots)
      .map((spot) => ({ ...spot, placeName: getPlaceName(spot) }));
    return { spots, timeZone, isTimeZoneChosen };
  });
}
