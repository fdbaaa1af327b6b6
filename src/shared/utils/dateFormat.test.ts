import { formatDateRange, formatSpotTime } from './dateFormat';

const BANGKOK_MORNING = { takenAt: '2024-05-02T02:00:00.000Z', utcOffsetMinutes: 420 };

test.each([
  ['2024-05-01', '2024-05-01', '1 May 2024'],
  ['2024-05-01', '2024-05-20', '1–20 May 2024'],
  ['2024-04-28', '2024-05-03', '28 Apr – 3 May 2024'],
  ['2023-12-30', '2024-01-02', '30 Dec 2023 – 2 Jan 2024'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('shows the local time of a spot, whatever the zone of the phone', () => {
  expect(formatSpotTime(BANGKOK_MORNING, 'Asia/Bangkok')).toBe('09:00');
});

test('adds the offset of a spot where it differs from the offset of the trip', () => {
  expect(formatSpotTime(BANGKOK_MORNING, 'Asia/Tokyo')).toBe('09:00 (UTC+7)');
});
