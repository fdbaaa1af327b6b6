import { readData } from '../api/client';
import type { ApiSchemas } from '../api/types';
import { selectRecords } from '../database/records';
import type { Position } from '../geometry';
import type { UserScope } from '../session/userScope';

export type Place = ApiSchemas['GeocodeOutput'];
export type PlaceNames = Omit<Place, 'timeZone'>;

export const NO_PLACE_NAMES: PlaceNames = {
  city: null,
  county: null,
  state: null,
  country: null,
  countryCode: null,
};

export function pickPlaceNames({
  city,
  county,
  state,
  country,
  countryCode,
}: PlaceNames): PlaceNames {
  return { city, county, state, country, countryCode };
}

/** Returns the most specific name: the user's own, the city, the county or the state. */
export function getPlaceName(place: PlaceNames & { cityOverride?: string | null }): string | null {
  return place.cityOverride || place.city || place.county || place.state;
}

/** Reverse-geocodes `position` on the server, through a cache keyed by 3 decimals. */
export async function geocodePosition(scope: UserScope, { lat, lon }: Position): Promise<Place> {
  const positionKey = `${lat.toFixed(3)},${lon.toFixed(3)}`;
  const [cachedPlace] = await scope.database.read((reader) =>
    selectRecords<Place>(reader, 'SELECT record FROM geocode_cache WHERE position_key = ?', [
      positionKey,
    ]),
  );
  if (cachedPlace) return cachedPlace;

  const place = await readData(scope.api.GET('/geocode', { params: { query: { lat, lon } } }));
  await scope.database.write((transaction) =>
    transaction.execute('REPLACE INTO geocode_cache VALUES (?, ?)', [
      positionKey,
      JSON.stringify(place),
    ]),
  );
  return place;
}
