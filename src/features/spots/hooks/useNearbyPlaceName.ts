import { skipToken, useQuery } from '@tanstack/react-query';

import { geocodePosition, getPlaceName } from '@/lib/journal/places';
import { useUserScope } from '@/lib/session/hooks';

import type { NearbyPosition } from '../types';

/** Returns null until the name is known, which offline may be never. */
export function useNearbyPlaceName(position: NearbyPosition): string | null {
  const scope = useUserScope();
  const { data: place } = useQuery({
    queryKey: ['places', position.lat, position.lon],
    queryFn: position.placeName ? skipToken : () => geocodePosition(scope, position),
    staleTime: Infinity,
  });
  return position.placeName ?? (place ? getPlaceName(place) : null);
}
