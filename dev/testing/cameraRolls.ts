import type { ScannedAsset } from '@/features/find-trips/types';
import type { Position } from '@/lib/geometry';
import { DAY_MS, MINUTE_MS } from '@/lib/time/timeZones';

export const POSITIONS = {
  bristol: { lat: 51.4545, lon: -2.5879 },
  bath: { lat: 51.3811, lon: -2.359 },
  london: { lat: 51.5072, lon: -0.1276 },
  edinburgh: { lat: 55.9533, lon: -3.1883 },
  lisbon: { lat: 38.7139, lon: -9.1394 },
  bangkok: { lat: 13.7563, lon: 100.5018 },
  siemReap: { lat: 13.3633, lon: 103.8564 },
  singapore: { lat: 1.3521, lon: 103.8198 },
  tokyo: { lat: 35.6895, lon: 139.6917 },
};

const LARGE_ROLL = { dayCount: 2500, assetsPerDay: 20, tripIntervalDays: 50, tripDayCount: 6 };

/** Returns the metadata of a photo taken at the ISO 8601 instant `takenAt`, which is also its id. */
export function buildScannedAsset(takenAt: string, position: Position | null = null): ScannedAsset {
  return {
    id: takenAt,
    fileName: 'IMG_0001.HEIC',
    createdAtMs: Date.parse(takenAt),
    thumbnailUri: '',
    position,
  };
}

/** Returns a photo at 12:00Z every `intervalDays`, from `startDate` until `endDate`. */
export function buildStay(
  position: Position | null,
  startDate: string,
  endDate: string,
  intervalDays = 1,
): ScannedAsset[] {
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  return Array.from({ length: Math.ceil(dayCount / intervalDays) }, (_, index) => {
    const takenAtMs = Date.parse(`${startDate}T12:00Z`) + index * intervalDays * DAY_MS;
    return buildScannedAsset(new Date(takenAtMs).toISOString(), position);
  });
}

/**
 * Returns 50,000 photos over 2,500 days, oldest first: a life in Bristol with 50 trips, each from
 * midday to midday. Every seventh photo has no position.
 */
export function buildLargeCameraRoll(): ScannedAsset[] {
  const { dayCount, assetsPerDay, tripIntervalDays, tripDayCount } = LARGE_ROLL;
  const destinations = [POSITIONS.london, POSITIONS.lisbon, POSITIONS.bangkok, POSITIONS.tokyo];
  const departureDay = tripIntervalDays / 2 + 0.5;
  return Array.from({ length: dayCount * assetsPerDay }, (_, index) => {
    const elapsedDays = index / assetsPerDay;
    const daysSinceDeparture = (elapsedDays % tripIntervalDays) - departureDay;
    const isAway = daysSinceDeparture >= 0 && daysSinceDeparture < tripDayCount;
    const tripIndex = Math.floor(elapsedDays / tripIntervalDays);
    const { lat, lon } = isAway
      ? destinations[tripIndex % destinations.length]!
      : POSITIONS.bristol;
    const takenAtMs =
      Date.parse('2018-01-01T10:00Z') +
      Math.floor(elapsedDays) * DAY_MS +
      (index % assetsPerDay) * 30 * MINUTE_MS;
    const position = index % 7 === 0 ? null : { lat: lat + (index % 100) / 2000, lon };
    return buildScannedAsset(new Date(takenAtMs).toISOString(), position);
  });
}
