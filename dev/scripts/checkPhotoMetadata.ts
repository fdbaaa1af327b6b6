/**
 * Compares the app's metadata reader with DIRECTORY/expected.json, a list of ExpectedMetadata.
 *
 * Usage: npx tsx dev/scripts/checkPhotoMetadata.ts DIRECTORY
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { readPhotoMetadata } from '@/features/importing/utils/photoMetadata';
import { MINUTE_MS } from '@/lib/time/timeZones';

const COORDINATE_DECIMAL_COUNT = 6;

interface ComparedFields {
  date_time_original: string | null;
  offset_time_original: string | null;
  lat: number | null;
  lon: number | null;
}

type ExpectedMetadata = ComparedFields & { file: string };

function formatOffset(offsetMinutes: number): string {
  const duration = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return (offsetMinutes < 0 ? '-' : '+') + duration;
}

function readComparedFields(path: string): ComparedFields {
  const { clockTimeMs, utcOffsetMinutes, position } = readPhotoMetadata(readFileSync(path));
  return {
    date_time_original:
      clockTimeMs === null ? null : new Date(clockTimeMs).toISOString().slice(0, 19),
    offset_time_original: utcOffsetMinutes === null ? null : formatOffset(utcOffsetMinutes),
    lat: position && Number(position.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: position && Number(position.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

function checkFile(directory: string, entry: ExpectedMetadata): boolean {
  const { file, date_time_original, offset_time_original, lat, lon } = entry;
  const expected = { date_time_original, offset_time_original, lat, lon };
  const actual = readComparedFields(join(directory, file));
  const isMatch = isDeepStrictEqual(actual, expected);
  if (!isMatch) console.error(file, { expected, actual });
  return isMatch;
}

const directory = process.argv[2];
if (!directory) {
  console.error('usage: checkPhotoMetadata.ts DIRECTORY');
  process.exit(2);
}
const entries = JSON.parse(
  readFileSync(join(directory, 'expected.json'), 'utf8'),
) as ExpectedMetadata[];
const matchCount = entries.filter((entry) => checkFile(directory, entry)).length;
console.log(`${matchCount} of ${entries.length} files match in time, offset and position`);
process.exitCode = matchCount === entries.length ? 0 : 1;
