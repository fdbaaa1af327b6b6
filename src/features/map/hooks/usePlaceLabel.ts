import type { Position } from '@/lib/geometry';
import { usePlace } from '@/lib/journal/hooks';
import { getPlaceName } from '@/lib/journal/places';
import { formatPlace } from '@/shared/utils/placeFormat';

/** Returns "City, Country" at `position`, or null while that is loading or unavailable. */
export function usePlaceLabel(position: Position | null): string | null {
  const place = usePlace(position);
  if (!position || !place) return null;
  return formatPlace({ placeName: getPlaceName(place), country: place.country, lat: position.lat });
}
