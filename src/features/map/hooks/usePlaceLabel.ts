import { skipToken, useQuery } from '@tanstack/react-query';

import type { Position } from '@/lib/geometry';
import { geocodePosition, getPlaceName } from '@/lib/journal/places';
import { useUserScope } from '@/lib/session/hooks';
import { formatPlace } from '@/shared/utils/placeFormat';

const mapQueryKeys = {
  place: (position: Position | null) => ['map', 'place', position] as const,
};

/** Returns "City, Country" at `position`, or null while that is loading or unavailable. */
export function usePlaceLabel(position: Position | null): string | null {
  const scope = useUserScope();
  const { data: place } = useQuery({
    queryKey: mapQueryKeys.place(position),
    queryFn: position ? () => geocodePosition(scope, position) : skipToken,
    staleTime: Infinity,
  });
  if (!position || !place) return null;
  return formatPlace({ placeName: getPlaceName(place), country: place.country, lat: position.lat });
}
