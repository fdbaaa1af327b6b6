import lookUpTimeZone from '@photostructure/tz-lookup';
import ExifReader, { type ExpandedTags } from 'exifreader';

import type { Position } from '@/lib/geometry';
import { parsePhotoPosition } from '@/lib/photos/photoPosition';
import { buildSpotTime, type SpotTime } from '@/lib/time/spotTime';
import { getOffsetMinutesAtClockTime } from '@/lib/time/timeZones';

// The years and offsets are within those that the server accepts.
const DATE_TIME_PATTERN = /^((?:19|20)\d\d)[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):([0-5]\d)/;

export interface PhotoMetadata {
  /** `DateTimeOriginal`, as epoch milliseconds to be read in UTC. */
  clockTimeMs: number | null;
  /** `OffsetTimeOriginal`. */
  utcOffsetMinutes: number | null;
  position: Position | null;
}

function parseClockTimeMs(text = ''): number | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const clockTimeMs = Date.parse(`${year}-${month}-${day}T${time}Z`);
  // A camera whose clock was never set can write the epoch, which is no time either.
  return Number.isNaN(clockTimeMs) || clockTimeMs === 0 ? null : clockTimeMs;
}

function parseOffsetMinutes(text = ''): number | null {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function readTags(bytes: Uint8Array): ExpandedTags {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      includeTags: { exif: ['DateTimeOriginal', 'OffsetTimeOriginal'], gps: true },
    });
  } catch (error) {
    if (error instanceof ExifReader.errors.MetadataMissingError) return {};
    throw error;
  }
}

/** Reads the EXIF time and position of an image file. Throws if its format is unsupported. */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
  const { exif, gps } = readTags(bytes);
  return {
    clockTimeMs: parseClockTimeMs(exif?.DateTimeOriginal?.description),
    utcOffsetMinutes: parseOffsetMinutes(exif?.OffsetTimeOriginal?.description),
    position: parsePhotoPosition({ lat: gps?.Latitude, lon: gps?.Longitude }),
  };
}

/** The offset is the recorded one, else that of the zone at `position`. With neither it floats. */
export function getPhotoTime({
  clockTimeMs,
  utcOffsetMinutes,
  position,
}: PhotoMetadata): SpotTime | null {
  if (clockTimeMs === null) return null;
  if (utcOffsetMinutes !== null || !position) return buildSpotTime(clockTimeMs, utcOffsetMinutes);
  const timeZone = lookUpTimeZone(position.lat, position.lon);
  return buildSpotTime(clockTimeMs, getOffsetMinutesAtClockTime(clockTimeMs, timeZone));
}
