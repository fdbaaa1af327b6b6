import { geoDistance } from 'd3-geo';

const EARTH_RADIUS_KM = 6371.0088;

export interface Position {
  lat: number;
  lon: number;
}

export function hasPosition<Value extends { lat: number | null; lon: number | null }>(
  value: Value,
): value is Value & Position {
  return value.lat !== null && value.lon !== null;
}

export function getDistanceKm(from: Position, to: Position): number {
  return geoDistance([from.lon, from.lat], [to.lon, to.lat]) * EARTH_RADIUS_KM;
}

export function getRouteDistanceKm(route: Position[]): number {
  return route.reduce(
    (totalKm, position, index) => totalKm + getDistanceKm(route[index - 1] ?? position, position),
    0,
  );
}
