import { rawTimeZones } from '@vvo/tzdb';

import { normalizeSearchText } from '@/shared/utils/searchText';
import { formatTimeZone } from '@/shared/utils/dateFormat';

interface TimeZoneOption {
  name: string;
  countryName: string;
  mainCities: string[];
}

/** Returns the zones whose name, country or main cities match `query`, by city name. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const normalizedQuery = normalizeSearchText(query.replace(/_/g, ' '));
  return rawTimeZones
    .filter(({ name, countryName, mainCities, alternativeName, abbreviation }) => {
      const text = [name, countryName, ...mainCities, alternativeName, abbreviation].join('\n');
      return normalizeSearchText(text.replace(/_/g, ' ')).includes(normalizedQuery);
    })
    .sort((left, right) => (formatTimeZone(left.name) < formatTimeZone(right.name) ? -1 : 1));
}
