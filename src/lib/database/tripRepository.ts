import type { Reader, Transaction } from './database';
import { selectRecords, upsertRecords } from './records';
import type { Trip } from './types';

/** Returns the trips by their latest spot, newest first, after the trips without spots. */
export function listTrips(reader: Reader): Promise<Trip[]> {
  return selectRecords(
    reader,
    `SELECT record FROM trips
     ORDER BY (SELECT max(taken_at) FROM spots WHERE trip_id = trips.id) DESC NULLS FIRST, rowid DESC`,
  );
}

export async function listTripsWithSpots(reader: Reader): Promise<Trip[]> {
  const rows = await reader.execute<{ id: string }>('SELECT DISTINCT trip_id AS id FROM spots');
  const tripIds = new Set(rows.map((row) => row.id));
  return (await listTrips(reader)).filter((trip) => tripIds.has(trip.id));
}

export async function findTrip(reader: Reader, tripId: string): Promise<Trip | undefined> {
  const [trip] = await selectRecords<Trip>(reader, 'SELECT record FROM trips WHERE id = ?', [
    tripId,
  ]);
  return trip;
}

export async function saveTrip(transaction: Transaction, trip: Trip): Promise<void> {
  await upsertRecords(transaction, 'trips', [trip]);
  transaction.changedTripIds.add(trip.id);
}

/** Removes the rows of the trip, of its spots and of its unsent postcard drafts. */
export async function removeTrip(transaction: Transaction, tripId: string): Promise<void> {
  await transaction.execute('DELETE FROM postcard_drafts WHERE trip_id = ? AND NOT is_sending', [
    tripId,
  ]);
  await transaction.execute('DELETE FROM spots WHERE trip_id = ?', [tripId]);
  await transaction.execute('DELETE FROM trips WHERE id = ?', [tripId]);
  transaction.changedTripIds.add(tripId);
}
