import type { Position } from '@/lib/geometry';
import { usePlace } from '@/lib/journal/hooks';
import { getPlaceName } from '@/lib/journal/places';
import { formatPlace } from '@/shared/utils/placeFormat';

/** Returns what the Timeline will show for a spot at `position`. */
export function usePositionLabel(position: Position | null): string {
  const place = usePlace(position);
  return formatPlace({
    placeName: place ? getPlaceName(place) : null,
    country: place?.country ?? null,
    lat: position?.lat ?? null,
    geocodeState: place ? 'done' : 'pending',
  });
}
