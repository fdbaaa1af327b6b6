import { hasPosition } from '@/lib/geometry';
import type { JournalSpot } from '@/lib/journal/types';
import { getInstantMs, type SpotTime } from '@/lib/time/spotTime';
import { HOUR_MS } from '@/lib/time/timeZones';

import type { NearbyPosition } from '../types';

const MAX_INTERVAL_MS = 3 * HOUR_MS;

type Candidate = SpotTime & Pick<JournalSpot, 'lat' | 'lon'> & Pick<NearbyPosition, 'placeName'>;

/** Returns the position of the located candidate nearest to `time`, if it is within 3 hours. */
export function findNearbyPosition(
  time: SpotTime,
  candidates: Candidate[],
  tripTimeZone: string,
): NearbyPosition | undefined {
  const instantMs = getInstantMs(time, tripTimeZone);
  let nearest: NearbyPosition | undefined;
  let nearestIntervalMs = Infinity;
  for (const candidate of candidates.filter(hasPosition)) {
    const intervalMs = Math.abs(getInstantMs(candidate, tripTimeZone) - instantMs);
    if (intervalMs <= MAX_INTERVAL_MS && intervalMs < nearestIntervalMs) {
      nearest = { lat: candidate.lat, lon: candidate.lon, placeName: candidate.placeName };
      nearestIntervalMs = intervalMs;
    }
  }
  return nearest;
}
