import { normalizeSearchText } from '@/shared/utils/searchText';

import type { TripListing, TripSearch } from '../types';

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[\s,'’-]+/);
}

/** Approximates the server's search: each typed word must start a word of a place or country. */
export function filterListings(
  listings: TripListing[],
  { searchText, sort }: TripSearch,
): TripListing[] {
  const prefixes = splitWords(searchText);
  const matches = listings.filter(({ places, countries }) => {
    const words = [...places, ...countries.map((country) => country.name)].flatMap(splitWords);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
  if (sort === 'most_saved') matches.sort((left, right) => right.saveCount - left.saveCount);
  return matches;
}
