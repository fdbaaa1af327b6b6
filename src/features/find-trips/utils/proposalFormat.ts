import { getPlaceName, type PlaceNames } from '@/lib/journal/places';
import { MAX_TITLE_LENGTH } from '@/lib/limits';
import { strings } from '@/shared/constants/strings';
import { formatDateRange, formatMonth } from '@/shared/utils/dateFormat';
import { countCodePoints } from '@/shared/utils/validation';

import type { TripProposal } from '../types';

const MAX_TITLE_CITY_COUNT = 2;
const MAX_TITLE_COUNTRY_COUNT = 3;

const texts = strings.findTrips.tripTitle;

function listDistinctNames(names: (string | null)[]): string[] {
  return [...new Set(names)].filter((name) => name !== null);
}

function listTitleNames(places: PlaceNames[]): string[] {
  const cities = listDistinctNames(places.map(getPlaceName));
  if (cities.length > 0 && cities.length <= MAX_TITLE_CITY_COUNT) return cities;
  const countries = listDistinctNames(places.map((place) => place.country));
  if (countries.length <= MAX_TITLE_COUNTRY_COUNT) return countries;
  return [...countries.slice(0, MAX_TITLE_COUNTRY_COUNT - 1), texts.otherPlaces];
}

/** Names a trip by its cities or countries, or by the month of `startDate` without `places`. */
export function formatProposalTitle(places: PlaceNames[], startDate: string): string {
  const title = texts.byPlaces(listTitleNames(places));
  const isValid = title !== '' && countCodePoints(title) <= MAX_TITLE_LENGTH;
  return isValid ? title : texts.byMonth(formatMonth(startDate));
}

/** 14–20 Jun 2025 · 30 photos */
export function formatProposalSubtitle({ startDate, endDate, assets }: TripProposal): string {
  return `${formatDateRange(startDate, endDate)} · ${strings.journal.photoCount(assets.length)}`;
}
