import { LISBON } from '@dev/testing/positions';

import { findNearbyPosition } from './nearbyPosition';

const SINTRA = { lat: 38.8029, lon: -9.3817 };
const NO_POSITION = { lat: null, lon: null };

function buildPhoto(clockTime, position = NO_POSITION) {
  return { takenAt: `2024-05-01T${clockTime}:00+01:00`, utcOffsetMinutes: 60, ...position };
}

function findAtNoon(candidates) {
  return findNearbyPosition(buildPhoto('12:00'), candidates, 'Europe/Lisbon');
}

test('returns the position of the photo nearest in time', () => {
  expect(findAtNoon([buildPhoto('11:00', LISBON), buildPhoto('12:30', SINTRA)])).toEqual(SINTRA);
});

test('ignores a nearer photo without a position', () => {
  expect(findAtNoon([buildPhoto('11:00', LISBON), buildPhoto('12:01')])).toEqual(LISBON);
});

test('accepts a photo exactly 3 hours away', () => {
  expect(findAtNoon([buildPhoto('09:00', LISBON)])).toEqual(LISBON);
});

test('returns undefined beyond 3 hours', () => {
  expect(findAtNoon([buildPhoto('15:01', LISBON)])).toBeUndefined();
});

test('reads a floating time in the time zone of the trip', () => {
  const floatingNoon = { takenAt: '2024-05-01T12:00:00Z', utcOffsetMinutes: null };
  const candidates = [buildPhoto('12:00', LISBON), buildPhoto('13:00', SINTRA)];

  expect(findNearbyPosition(floatingNoon, candidates, 'Europe/Lisbon')).toEqual(LISBON);
});
