import type { Spot } from '@/lib/database/types';
import { getDistanceKm, hasPosition, type Position } from '@/lib/geometry';
import type { SpotChanges } from '@/lib/journal/spotEdits';

const MAX_SAME_CITY_DISTANCE_KM = 2;

export const LOCATION_REMOVAL: SpotChanges = { lat: null, lon: null, cityOverride: null };

/** A corrected city name survives a small adjustment of the position, but not a move elsewhere. */
export function buildPositionChanges(spot: Spot, position: Position): SpotChanges {
  const isSameCity =
    hasPosition(spot) && getDistanceKm(spot, position) <= MAX_SAME_CITY_DISTANCE_KM;
  return { ...position, cityOverride: isSameCity ? spot.cityOverride : null };
}
