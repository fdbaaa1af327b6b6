import type { Reader } from '@/lib/database/database';
import { findSpots } from '@/lib/database/spotRepository';
import { listTrips } from '@/lib/database/tripRepository';
import type { Spot, Trip } from '@/lib/database/types';

export async function findSpot(reader: Reader, spotId: string): Promise<Spot | null> {
  const [spot] = await findSpots(reader, [spotId]);
  return spot ?? null;
}

export async function listTripsWithSpots(reader: Reader): Promise<Trip[]> {
  const rows = await reader.execute<{ id: string }>('SELECT DISTINCT trip_id AS id FROM spots');
  const tripIds = new Set(rows.map((row) => row.id));
  return (await listTrips(reader)).filter((trip) => tripIds.has(trip.id));
}
