import { MINUTE_MS } from '@/lib/time/timeZones';

import { formatTimeShift } from './timeShiftFormat';

test.each([
  [0, 'No change'],
  [60, '1 hour later'],
  [-330, '5 hours 30 minutes earlier'],
  [1441, '1 day 1 minute later'],
])('formats a shift of %i minutes as "%s"', (shiftMinutes, expectedText) => {
  expect(formatTimeShift(shiftMinutes * MINUTE_MS)).toBe(expectedText);
});
