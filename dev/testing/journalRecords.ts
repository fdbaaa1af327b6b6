import type { ApiSchemas } from '@/lib/api/types';
import type { Reader } from '@/lib/database/database';
import { selectRecords } from '@/lib/database/records';
import type { Spot, Trip } from '@/lib/database/types';

import type { TestAccount } from './testAccount';

export interface PhoneRecords {
  trips: Trip[];
  spots: Spot[];
}

export interface ServerRecords {
  trips: ApiSchemas['TripOutput'][];
  spots: ApiSchemas['SpotOutput'][];
}

/** Returns a phone's rows in the order of their insertion. */
export async function readPhoneRecords(reader: Reader): Promise<PhoneRecords> {
  return {
    trips: await selectRecords(reader, 'SELECT record FROM trips ORDER BY rowid'),
    spots: await selectRecords(reader, 'SELECT record FROM spots ORDER BY rowid'),
  };
}

/** Returns the live trips and spots that the server holds for `account`. */
export async function readServerRecords(account: TestAccount, cursor = 0): Promise<ServerRecords> {
  const { data, error } = await account.api.GET('/sync/changes', { params: { query: { cursor } } });
  if (!data) throw new Error(`listing changes failed: ${error.message}`);
  const rest = data.hasMore
    ? await readServerRecords(account, data.cursor)
    : { trips: [], spots: [] };
  return {
    trips: [...data.trips.filter((trip) => 'title' in trip), ...rest.trips],
    spots: [...data.spots.filter((spot) => 'tripId' in spot), ...rest.spots],
  };
}
