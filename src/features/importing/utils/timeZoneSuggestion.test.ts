import { suggestTimeZone } from './timeZoneSuggestion';

const SEOUL = { lat: 37.57, lon: 126.98 };

function buildPhoto(utcOffsetMinutes, fields = {}) {
  const time = { takenAt: '2024-05-01T09:00:00Z', utcOffsetMinutes };
  return { time, timeSource: 'exif', position: null, ...fields };
}

test('suggests the zone at the position of most photos', () => {
  const photos = [buildPhoto(540, { position: SEOUL }), buildPhoto(540), buildPhoto(60)];

  expect(suggestTimeZone(photos, 'Europe/Lisbon')).toBe('Asia/Seoul');
});

test('suggests a well-known zone for an offset without a position', () => {
  expect(suggestTimeZone([buildPhoto(330)], 'Europe/Lisbon')).toBe('Asia/Kolkata');
});

test('suggests nothing when only half of the photos differ', () => {
  expect(suggestTimeZone([buildPhoto(540), buildPhoto(60)], 'Europe/Lisbon')).toBeNull();
});

test('floating times do not count against the majority', () => {
  const photos = [buildPhoto(540), buildPhoto(null), buildPhoto(null)];

  expect(suggestTimeZone(photos, 'Europe/Lisbon')).toBe('Asia/Tokyo');
});

test('the import time of an undated photo suggests nothing', () => {
  expect(suggestTimeZone([buildPhoto(-240, { timeSource: 'import' })], 'Asia/Seoul')).toBeNull();
});

test('a camera left on home time inside the zone of the trip suggests nothing', () => {
  expect(suggestTimeZone([buildPhoto(60, { position: SEOUL })], 'Asia/Seoul')).toBeNull();
});
