import type { Reader } from '../database/database';
import { listSpots } from '../database/spotRepository';
import { findTrip } from '../database/tripRepository';
import { groupSpotsByDay } from './days';
import { getTripFigures } from './figures';
import { getPlaceName } from './places';
import type { TripJournal } from './types';

/** Returns null if the trip does not exist on this phone. */
export async function loadTripJournal(reader: Reader, tripId: string): Promise<TripJournal | null> {
  const trip = await findTrip(reader, tripId);
  if (!trip) return null;
  const rows = await listSpots(reader, tripId);
  const spots = rows.map((spot) => ({ ...spot, placeName: getPlaceName(spot) }));
  const days = groupSpotsByDay(spots, trip.timeZone);
  return {
    trip,
    days,
    figures: getTripFigures(days),
    coverSpot: spots.find((spot) => spot.id === trip.coverSpotId) ?? days[0]?.spots[0] ?? null,
    startDate: days[0]?.date ?? null,
    endDate: days.at(-1)?.date ?? null,
  };
}
