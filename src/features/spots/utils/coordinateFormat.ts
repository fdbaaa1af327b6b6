import type { Position } from '@/lib/geometry';
import { strings } from '@/shared/constants/strings';

function formatDegrees(degrees: number, positiveLabel: string, negativeLabel: string): string {
  return `${Math.abs(degrees).toFixed(4)}° ${degrees < 0 ? negativeLabel : positiveLabel}`;
}

/** 38.6916° N, 9.2160° W */
export function formatCoordinates({ lat, lon }: Position): string {
  const { north, south, east, west } = strings.spots.location.hemispheres;
  return `${formatDegrees(lat, north, south)}, ${formatDegrees(lon, east, west)}`;
}
