import type { Position } from '../geometry';

/** Returns null for what cameras write without a GPS fix: 0,0, NaN or a value out of range. */
export function parsePhotoPosition({ lat, lon }: Partial<Position>): Position | null {
  if (lat === undefined || lon === undefined || (lat === 0 && lon === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
