import { buildGrayJpeg } from '@dev/testing/serverTrips';
import { buildExifJpegUri } from '@dev/testing/testPhotos';

import { getPhotoTime, readPhotoMetadata } from './photoMetadata';

function buildJpeg(options) {
  return Buffer.from(buildExifJpegUri(options).split(',')[1], 'base64');
}

function readTime(options) {
  return getPhotoTime(readPhotoMetadata(buildJpeg(options)));
}

function readPosition(options) {
  return readPhotoMetadata(buildJpeg(options)).position;
}

test('takes the offset from OffsetTimeOriginal, not OffsetTime', () => {
  const time = readTime({ takenAt: '2024-05-01T12:00:00+02:00', modificationOffset: '+01:00' });

  expect(time).toEqual({ takenAt: '2024-05-01T10:00:00.000Z', utcOffsetMinutes: 120 });
});

test('applies the sign of an offset to its minutes', () => {
  expect(readTime({ takenAt: '2024-01-01T12:00:00-03:30' }).utcOffsetMinutes).toBe(-210);
});

test('takes a missing offset from the zone at the position', () => {
  const time = readTime({ takenAt: '2024-05-02T09:00:00', position: { lat: 13.75, lon: 100.5 } });

  expect(time).toEqual({ takenAt: '2024-05-02T02:00:00.000Z', utcOffsetMinutes: 420 });
});

test('prefers the recorded offset to the zone at the position', () => {
  const position = { lat: 13.75, lon: 100.5 };

  expect(readTime({ takenAt: '2024-05-02T09:00:00+01:00', position }).utcOffsetMinutes).toBe(60);
});

test('a time with neither offset nor position floats', () => {
  const time = readTime({ takenAt: '2024-05-01T12:00:00' });

  expect(time).toEqual({ takenAt: '2024-05-01T12:00:00.000Z', utcOffsetMinutes: null });
});

test.each(['   :  ', '+99:00'])('ignores the invalid offset "%s"', (offset) => {
  expect(readTime({ takenAt: `2024-05-01T12:00:00${offset}` }).utcOffsetMinutes).toBeNull();
});

test.each([
  '0000-00-00T00:00:00',
  '1970-01-01T00:00:00',
  '2024-13-45T10:00:00',
  '9999-01-01T10:00:00',
])('%s is no time', (takenAt) => {
  expect(readTime({ takenAt })).toBeNull();
});

test('a JPEG without EXIF has no metadata', () => {
  const metadata = readPhotoMetadata(buildGrayJpeg());

  expect(metadata).toEqual({ clockTimeMs: null, utcOffsetMinutes: null, position: null });
});

test('a JPEG with a corrupt EXIF segment has no metadata', () => {
  const jpeg = buildJpeg({ takenAt: '2024-05-01T12:00:00' });
  const tiffOffset = jpeg.indexOf('Exif') + 6;

  const metadata = readPhotoMetadata(jpeg.fill(0x7f, tiffOffset, tiffOffset + 8));

  expect(metadata).toEqual({ clockTimeMs: null, utcOffsetMinutes: null, position: null });
});

test('throws for bytes that are not an image', () => {
  expect(() => readPhotoMetadata(Buffer.from('not an image'))).toThrow();
});

test.each([
  [28.1845, -14.1607],
  [-0.3713, 36.0564],
  [51.4779, 0],
])('keeps the position %d, %d', (lat, lon) => {
  const position = readPosition({ position: { lat, lon } });

  expect(position).toEqual({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });
});

test('a latitude above 90 is no position', () => {
  expect(readPosition({ position: { lat: 120, lon: 10 } })).toBeNull();
});
