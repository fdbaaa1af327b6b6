import englishNames from 'i18n-iso-countries/langs/en.json';

import { strings } from '@/shared/constants/strings';
import { normalizeSearchText } from '@/shared/utils/searchText';

import type { AddressRules, RegionRules } from '../types';

const ALIASES_BY_COUNTRY_CODE: Record<string, string | string[]> = englishNames.countries;

export interface Choice {
  value: string;
  name: string;
  /** Other names that a search matches, such as UK or 東京都. */
  aliases: string[];
}

export function listCountryChoices(countries: AddressRules[]): Choice[] {
  return countries.map(({ countryCode, name }) => ({
    value: countryCode,
    name,
    aliases: [ALIASES_BY_COUNTRY_CODE[countryCode] ?? []].flat(),
  }));
}

export function listRegionChoices({ choices, isRequired }: RegionRules): Choice[] {
  const regions = choices.map(({ value, name, localName }) => ({
    value,
    name,
    aliases: [localName],
  }));
  const noRegion = { value: '', name: strings.postcards.recipient.noRegion, aliases: [] };
  return isRequired ? regions : [noRegion, ...regions];
}

/** Returns 0 for an exact match, 1 for a name prefix, 2 for any substring, and -1 for no match. */
function getMatchRank({ value, name, aliases }: Choice, searchText: string): number {
  const terms = [value, name, ...aliases].map(normalizeSearchText);
  if (terms.includes(searchText)) return 0;
  if (normalizeSearchText(name).startsWith(searchText)) return 1;
  return terms.some((term) => term.includes(searchText)) ? 2 : -1;
}

/** Returns the choices that match `query`, best match first. */
export function searchChoices(choices: Choice[], query: string): Choice[] {
  const searchText = normalizeSearchText(query);
  return choices
    .map((choice) => ({ choice, rank: getMatchRank(choice, searchText) }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank)
    .map(({ choice }) => choice);
}
