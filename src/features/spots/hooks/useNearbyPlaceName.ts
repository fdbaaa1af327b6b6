import { usePlace } from '@/lib/journal/hooks';
import { getPlaceName } from '@/lib/journal/places';

import type { NearbyPosition } from '../types';

/** Returns null until the name is known, which offline may be never. */
export function useNearbyPlaceName(position: NearbyPosition): string | null {
  const place = usePlace(position.placeName ? null : position);
  return position.placeName ?? (place ? getPlaceName(place) : null);
}
