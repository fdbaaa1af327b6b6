import { getRouteDistanceKm, hasPosition } from '../geometry';
import type { Day, TripFigures } from './types';

export function getTripFigures(days: Day[]): TripFigures {
  const spots = days.flatMap((day) => day.spots);
  const cityKeys = spots
    .filter((spot) => spot.placeName)
    .map((spot) => `${spot.placeName}, ${spot.country}`);
  return {
    dayCount: days.at(-1)?.dayIndex ?? 0,
    spotCount: spots.length,
    cityCount: new Set(cityKeys).size,
    distanceKm: getRouteDistanceKm(spots.filter(hasPosition)),
  };
}
