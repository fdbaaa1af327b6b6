import { getLocales } from 'expo-localization';

const KM_PER_MILE = 1.609344;

const [locale] = getLocales();
const numberFormatter = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 1 });
const usesMiles = locale.measurementSystem === 'us' || locale.measurementSystem === 'uk';

export const DISTANCE_UNIT = usesMiles ? 'mi' : 'km';

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

export function formatCount(count: number, singular: string, plural: string): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats `distanceKm` as a number of DISTANCE_UNIT, with a decimal only below 10. */
export function formatDistanceValue(distanceKm: number): string {
  const distance = usesMiles ? distanceKm / KM_PER_MILE : distanceKm;
  return formatNumber(distance < 10 ? distance : Math.round(distance));
}

export function formatDistance(distanceKm: number): string {
  return `${formatDistanceValue(distanceKm)} ${DISTANCE_UNIT}`;
}
