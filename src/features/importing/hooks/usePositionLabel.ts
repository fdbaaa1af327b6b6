import { skipToken, useQuery } from '@tanstack/react-query';

import type { Position } from '@/lib/geometry';
import { geocodePosition, getPlaceName } from '@/lib/journal/places';
import { useUserScope } from '@/lib/session/hooks';
import { formatPlace } from '@/shared/utils/placeFormat';

/** Returns what the Timeline will show for a spot at `position`. */
export function usePositionLabel(position: Position | null): string {
  const scope = useUserScope();
  const { data: place } = useQuery({
    queryKey: ['places', position?.lat, position?.lon],
    queryFn: position ? () => geocodePosition(scope, position) : skipToken,
    staleTime: Infinity,
  });
  return formatPlace({
    placeName: place ? getPlaceName(place) : null,
    country: place?.country ?? null,
    lat: position?.lat ?? null,
    geocodeState: place ? 'done' : 'pending',
  });
}
