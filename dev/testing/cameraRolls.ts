import type { ScannedAsset } from '@/features/find-trips/types';
import type { Position } from '@/lib/geometry';
import { DAY_MS, MINUTE_MS } from '@/lib/time/timeZones';

import { BANGKOK, BRISTOL, LISBON, LONDON, TOKYO } from './positions';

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
  const destinations = [LONDON, LISBON, BANGKOK, TOKYO];
  const departureDay = tripIntervalDays / 2 + 0.5;
  return Array.from({ length: dayCount * assetsPerDay }, (_, index) => {
    const elapsedDays = index / assetsPerDay;
    const daysSinceDeparture = (elapsedDays % tripIntervalDays) - departureDay;
    const isAway = daysSinceDeparture >= 0 && daysSinceDeparture < tripDayCount;
    const tripIndex = Math.floor(elapsedDays / tripIntervalDays);
    const { lat, lon } = isAway ? destinations[tripIndex % destinations.length]! : BRISTOL;
    const takenAtMs =
      Date.parse('2018-01-01T10:00Z') +
      Math.floor(elapsedDays) * DAY_MS +
      (index % assetsPerDay) * 30 * MINUTE_MS;
    const position = index % 7 === 0 ? null : { lat: lat + (index % 100) / 2000, lon };
    return buildScannedAsset(new Date(takenAtMs).toISOString(), position);
  });
}
