import { geoInterpolate } from 'd3-geo';

import { getDistanceKm, type Position } from '../geometry';

const MAX_SEGMENT_KM = 150;

/** Shifts `lon` by a multiple of 360 to within 180 degrees of `referenceLon`. */
export function wrapLongitude(lon: number, referenceLon = 0): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Returns the position at `fraction` of the great circle from `from` to `to`. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  const [lon, lat] = geoInterpolate([from.lon, from.lat], [to.lon, to.lat])(fraction);
  return { lat, lon };
}

/**
 * Returns the line through `positions`, with each long leg as a great-circle arc. Its longitudes
 * are continuous, so they exceed ±180 after it crosses the antimeridian.
 */
export function buildRoutePath(positions: Position[]): Position[] {
  const path: Position[] = [];
  for (const [index, to] of positions.entries()) {
    const from = positions[index - 1] ?? to;
    const segmentCount = Math.max(1, Math.ceil(getDistanceKm(from, to) / MAX_SEGMENT_KM));
    for (let step = 1; step <= segmentCount; step++) {
      const { lat, lon } =
        step === segmentCount ? to : interpolatePosition(from, to, step / segmentCount);
      path.push({ lat, lon: wrapLongitude(lon, path.at(-1)?.lon) });
    }
  }
  return path;
}
