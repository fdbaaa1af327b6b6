import lookUpTimeZone from '@photostructure/tz-lookup';

import { getDeviceTimeZone, getOffsetMinutes } from '@/lib/time/timeZones';

import type { SpotDraft } from '../types';

/** Well-known names for the offset of photos that have no position. The first match is used. */
const FALLBACK_TIME_ZONES = Object.entries({
  Europe: ['London', 'Paris', 'Athens', 'Istanbul'],
  America: [
    'New_York',
    'Chicago',
    'Denver',
    'Los_Angeles',
    'Anchorage',
    'Sao_Paulo',
    'Halifax',
    'St_Johns',
  ],
  Asia: [
    'Tehran',
    'Dubai',
    'Kabul',
    'Karachi',
    'Kolkata',
    'Kathmandu',
    'Dhaka',
    'Yangon',
    'Bangkok',
    'Shanghai',
    'Tokyo',
  ],
  Australia: ['Sydney', 'Adelaide', 'Brisbane', 'Darwin'],
  Pacific: ['Auckland', 'Honolulu', 'Fiji', 'Noumea', 'Apia', 'Pago_Pago'],
  Atlantic: ['Reykjavik', 'Cape_Verde', 'South_Georgia'],
}).flatMap(([area, cities]) => cities.map((city) => `${area}/${city}`));

type TimedPhoto = Pick<SpotDraft, 'time' | 'timeSource' | 'position'>;

function hasZoneOffset({ time }: TimedPhoto, timeZone: string): boolean {
  return getOffsetMinutes(Date.parse(time.takenAt), timeZone) === time.utcOffsetMinutes;
}

function getPositionZone({ position }: TimedPhoto): string | null {
  return position && lookUpTimeZone(position.lat, position.lon);
}

function sortByFrequency(values: string[]): string[] {
  const countValue = (value: string): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((left, right) => countValue(right) - countValue(left));
}

/**
 * Returns the zone of the photos if most were taken at another offset than `tripTimeZone` had.
 * Photos whose offset is unknown do not count.
 */
export function suggestTimeZone(photos: TimedPhoto[], tripTimeZone: string): string | null {
  const countedPhotos = photos.filter(
    ({ time, timeSource }) => timeSource !== 'import' && time.utcOffsetMinutes !== null,
  );
  // A photo from inside the trip's zone with another offset is from a camera left on home time.
  const mismatchedPhotos = countedPhotos.filter(
    (photo) => !hasZoneOffset(photo, tripTimeZone) && getPositionZone(photo) !== tripTimeZone,
  );
  if (mismatchedPhotos.length * 2 <= countedPhotos.length) return null;

  const candidateZones = [
    ...sortByFrequency(mismatchedPhotos.flatMap((photo) => getPositionZone(photo) ?? [])),
    getDeviceTimeZone(),
    ...FALLBACK_TIME_ZONES,
  ];
  const photoZones = mismatchedPhotos.flatMap(
    (photo) => candidateZones.find((timeZone) => hasZoneOffset(photo, timeZone)) ?? [],
  );
  return sortByFrequency(photoZones)[0] ?? null;
}
