import type { Reader, Transaction } from './database';
import { IN_JSON_LIST, selectRecords, upsertRecords } from './records';
import type { Spot } from './types';

export function listSpots(reader: Reader, tripId: string): Promise<Spot[]> {
  return selectRecords(reader, 'SELECT record FROM spots WHERE trip_id = ?', [tripId]);
}

export function findSpots(reader: Reader, spotIds: string[]): Promise<Spot[]> {
  return selectRecords(reader, `SELECT record FROM spots WHERE id ${IN_JSON_LIST}`, [
    JSON.stringify(spotIds),
  ]);
}

export async function findSpot(reader: Reader, spotId: string): Promise<Spot | null> {
  const [spot] = await findSpots(reader, [spotId]);
  return spot ?? null;
}

export async function countSpots(reader: Reader, tripId: string): Promise<number> {
  const [row] = await reader.execute<{ spotCount: number }>(
    'SELECT count(*) AS spotCount FROM spots WHERE trip_id = ?',
    [tripId],
  );
  return row?.spotCount ?? 0;
}

export async function saveSpots(transaction: Transaction, spots: Spot[]): Promise<void> {
  await upsertRecords(transaction, 'spots', spots);
  for (const spot of spots) transaction.changedTripIds.add(spot.tripId);
}

export async function removeSpots(transaction: Transaction, spotIds: string[]): Promise<void> {
  const rows = await transaction.execute<{ tripId: string }>(
    `DELETE FROM spots WHERE id ${IN_JSON_LIST} RETURNING trip_id AS tripId`,
    [JSON.stringify(spotIds)],
  );
  for (const { tripId } of rows) transaction.changedTripIds.add(tripId);
}
