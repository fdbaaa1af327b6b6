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

/** Returns the choices with a name or value that contains `query`, exact matches first. */
export function searchChoices(choices: Choice[], query: string): Choice[] {
  const searchText = normalizeSearchText(query);
  const exactMatches: Choice[] = [];
  const partialMatches: Choice[] = [];
  for (const choice of choices) {
    const terms = [choice.value, choice.name, ...choice.aliases].map(normalizeSearchText);
    if (terms.includes(searchText)) exactMatches.push(choice);
    else if (terms.some((term) => term.includes(searchText))) partialMatches.push(choice);
  }
  return [...exactMatches, ...partialMatches];
}
