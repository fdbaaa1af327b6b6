import type { ApiSchemas } from '@/lib/api/types';
import { SPOT_FIELD_GROUPS, stampAllGroups, TRIP_FIELD_GROUPS } from '@/lib/database/fieldGroups';
import { MAX_SPOTS_PER_REQUEST } from '@/lib/limits';
import { splitIntoChunks } from '@/shared/utils/chunks';

import type { TestAccount } from './testAccount';

export type TripFields = Partial<ApiSchemas['TripInput']>;
export type SpotFields = Partial<ApiSchemas['SpotInput']>;
export type ServerTrip = ApiSchemas['TripOutput'] & { spots: ApiSchemas['SpotOutput'][] };

const PHOTO_SIZE = { width: 640, height: 480 };
const FIRST_TAKEN_AT_MS = Date.parse('2024-05-01T09:00:00Z');
const SPOT_INTERVAL_MS = 600_000;
const CREATED_AT_MS = Date.parse('2024-06-01T00:00:00Z');

/** Returns a uniformly grey baseline JPEG, in which every DCT coefficient is zero. */
export function buildGrayJpeg({ width, height } = PHOTO_SIZE): Uint8Array<ArrayBuffer> {
  const encodeUint16 = (value: number) => [value >> 8, value & 0xff];
  const buildSegment = (marker: number, payload: number[]) =>
    [0xff, marker].concat(encodeUint16(payload.length + 2), payload);
  // One 1-bit code, for symbol 0: "no difference" in the DC table, "end of block" in the AC table.
  const huffmanTable = [1, ...Array<number>(16).fill(0)];
  const header = [
    [0xff, 0xd8],
    buildSegment(0xdb, [0, ...Array<number>(64).fill(1)]),
    buildSegment(0xc0, [8, ...encodeUint16(height), ...encodeUint16(width), 1, 1, 0x11, 0]),
    buildSegment(0xc4, [0x00, ...huffmanTable, 0x10, ...huffmanTable]),
    buildSegment(0xda, [1, 1, 0, 0, 63, 0]),
  ].flat();
  const scanBitCount = 2 * Math.ceil(width / 8) * Math.ceil(height / 8);
  return Uint8Array.from([...header, ...new Uint8Array(Math.ceil(scanBitCount / 8)), 0xff, 0xd9]);
}

/** Uploads `jpeg` and returns its media key. */
export async function uploadServerPhoto(
  account: TestAccount,
  jpeg = buildGrayJpeg(),
): Promise<string> {
  const key = crypto.randomUUID();
  const { error } = await account.api.PUT('/media/{key}', {
    params: { path: { key } },
    headers: { 'Content-Type': 'image/jpeg' },
    // The generated type of a binary body is `string`, so the serialiser supplies the bytes.
    body: '',
    bodySerializer: () => jpeg,
  });
  if (error) throw new Error(`photo upload failed: ${error.message}`);
  return key;
}

/**
 * Adds one spot per entry of `spotFields`. By default the spots share one grey photo, have no
 * location, and are 10 minutes apart from 2024-05-01 10:00+01:00.
 */
export async function createServerSpots(
  account: TestAccount,
  tripId: string,
  spotFields: SpotFields[],
): Promise<ApiSchemas['SpotOutput'][]> {
  if (spotFields.length === 0) return [];
  const originalMediaKey = await uploadServerPhoto(account);
  const inputs = spotFields.map((fields, index) => ({
    id: crypto.randomUUID(),
    takenAt: new Date(FIRST_TAKEN_AT_MS + index * SPOT_INTERVAL_MS).toISOString(),
    utcOffsetMinutes: 60,
    originalMediaKey,
    ...PHOTO_SIZE,
    updatedAtByGroup: stampAllGroups(SPOT_FIELD_GROUPS, CREATED_AT_MS),
    ...fields,
  }));

  const spots: ApiSchemas['SpotOutput'][] = [];
  for (const batch of splitIntoChunks(inputs, MAX_SPOTS_PER_REQUEST)) {
    const { data, error } = await account.api.PUT('/trips/{id}/spots', {
      params: { path: { id: tripId } },
      body: { spots: batch },
    });
    if (!data) throw new Error(`spot creation failed: ${error.message}`);
    if (data.rejected[0]) throw new Error(`a spot was rejected with ${data.rejected[0].code}`);
    spots.push(...data.spots);
  }
  return spots;
}

/** Creates a trip and its spots through the API. It is private unless `visibility` is given. */
export async function createServerTrip(
  account: TestAccount,
  { spots = [], ...fields }: TripFields & { spots?: SpotFields[] } = {},
): Promise<ServerTrip> {
  const { data, error } = await account.api.PUT('/trips/{id}', {
    params: { path: { id: crypto.randomUUID() } },
    body: {
      title: 'Lisbon Week',
      timeZone: 'Europe/Lisbon',
      updatedAtByGroup: stampAllGroups(TRIP_FIELD_GROUPS, CREATED_AT_MS),
      ...fields,
    },
  });
  if (!data) throw new Error(`trip creation failed: ${error.message}`);
  return { ...data, spots: await createServerSpots(account, data.id, spots) };
}

export async function deleteServerTrip(account: TestAccount, id: string): Promise<void> {
  const { error } = await account.api.DELETE('/trips/{id}', { params: { path: { id } } });
  if (error) throw new Error(`trip deletion failed: ${error.message}`);
}
