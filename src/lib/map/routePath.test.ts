import { HONOLULU, LISBON, TOKYO } from '@dev/testing/positions';

import { buildRoutePath } from './routePath';

const SINTRA = { lat: 38.7979, lon: -9.3906 };
const NEW_YORK = { lat: 40.7128, lon: -74.006 };

test('a short leg is one straight segment', () => {
  expect(buildRoutePath([LISBON, SINTRA])).toEqual([LISBON, SINTRA]);
});

test('a long leg curves towards the pole', () => {
  const latitudes = buildRoutePath([LISBON, NEW_YORK]).map(({ lat }) => lat);

  expect(Math.max(...latitudes)).toBeGreaterThan(44);
});

test('the line from Tokyo to Honolulu runs east across the Pacific', () => {
  const longitudes = buildRoutePath([TOKYO, HONOLULU]).map(({ lon }) => lon);

  expect(Math.min(...longitudes)).toBe(TOKYO.lon);
  expect(Math.max(...longitudes)).toBe(HONOLULU.lon + 360);
});

test('the line from Honolulu to Tokyo runs west across the Pacific', () => {
  const longitudes = buildRoutePath([HONOLULU, TOKYO]).map(({ lon }) => lon);

  expect(Math.min(...longitudes)).toBe(TOKYO.lon - 360);
  expect(Math.max(...longitudes)).toBe(HONOLULU.lon);
});

test('a leg between antipodes has finite coordinates', () => {
  const path = buildRoutePath([LISBON, { lat: -LISBON.lat, lon: LISBON.lon + 180 }]);

  expect(path.every(({ lat, lon }) => Number.isFinite(lat + lon))).toBe(true);
});
