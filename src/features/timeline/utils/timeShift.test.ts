import { HOUR_MS, MINUTE_MS } from '@/lib/time/timeZones';

import { formatTimeShift, shiftSpotTime } from './timeShift';

const TAKEN_AT = '2024-05-01T02:00:00.000Z';

test('a floating time stays floating', () => {
  const time = shiftSpotTime(
    { takenAt: TAKEN_AT, utcOffsetMinutes: null },
    8 * HOUR_MS,
    'Asia/Tokyo',
  );

  expect(time).toEqual({ takenAt: '2024-05-01T10:00:00.000Z', utcOffsetMinutes: null });
});

test("a shift from the home offset to the trip's offset keeps the instant", () => {
  const time = shiftSpotTime(
    { takenAt: TAKEN_AT, utcOffsetMinutes: 60 },
    8 * HOUR_MS,
    'Asia/Tokyo',
  );

  expect(time).toEqual({ takenAt: TAKEN_AT, utcOffsetMinutes: 540 });
});

test('any other shift keeps the offset', () => {
  const time = shiftSpotTime({ takenAt: TAKEN_AT, utcOffsetMinutes: 60 }, -HOUR_MS, 'Asia/Tokyo');

  expect(time).toEqual({ takenAt: '2024-05-01T01:00:00.000Z', utcOffsetMinutes: 60 });
});

test.each([
  [0, 'No change'],
  [60, '1 hour later'],
  [-330, '5 hours 30 minutes earlier'],
  [1441, '1 day 1 minute later'],
])('formats a shift of %i minutes as "%s"', (shiftMinutes, expectedText) => {
  expect(formatTimeShift(shiftMinutes * MINUTE_MS)).toBe(expectedText);
});
