import type { JournalSpot } from '@/lib/journal/types';

import { strings } from '../constants/strings';

/** Returns "City, Country", or the reason why the spot has no such name. */
export function formatPlace({
  placeName,
  country,
  lat,
  geocodeState,
}: Pick<JournalSpot, 'placeName' | 'country' | 'lat' | 'geocodeState'>): string {
  if (!placeName && !country) {
    if (lat === null) return strings.journal.noLocation;
    if (geocodeState === 'pending') return strings.journal.pendingPlace;
  }
  const name = placeName ?? strings.journal.unknownPlace;
  return country && country !== name ? `${name}, ${country}` : name;
}
