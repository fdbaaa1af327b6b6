import piexif from 'piexifjs';

import type { Position } from '@/lib/geometry';
import type { Size } from '@/lib/shapes';

import { buildJpegDataUri } from '../fakes/dataUri';
import type { FakeLibraryPhoto } from '../fakes/photoLibrary';
import { buildGrayJpeg } from './serverTrips';

const { ExifIFD, GPSHelper, GPSIFD, ImageIFD } = piexif;

// piexifjs predates EXIF 2.31, which added these two tags.
const OFFSET_TIME_TAG = 0x9010;
const OFFSET_TIME_ORIGINAL_TAG = 0x9011;
Object.assign(piexif.TAGS.Exif, {
  [OFFSET_TIME_TAG]: { name: 'OffsetTime', type: 'Ascii' },
  [OFFSET_TIME_ORIGINAL_TAG]: { name: 'OffsetTimeOriginal', type: 'Ascii' },
});

export interface TestPhotoOptions {
  /** DateTimeOriginal and, if present, OffsetTimeOriginal, as in `2024-05-01T10:00:00+01:00`. */
  takenAt?: string;
  /** OffsetTime, which belongs to the modification time. */
  modificationOffset?: string;
  position?: Position;
  /** Written as both coordinates in place of `position`. */
  gpsRationals?: number[][];
  orientation?: number;
  size?: Size;
}

function omitUndefined(tags: Record<number, unknown>): Record<number, unknown> {
  return Object.fromEntries(Object.entries(tags).filter(([, value]) => value !== undefined));
}

function buildGpsTags({ position, gpsRationals }: TestPhotoOptions): Record<number, unknown> {
  if (!position && !gpsRationals) return {};
  const { lat = 0, lon = 0 } = position ?? {};
  return {
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: gpsRationals ?? GPSHelper.degToDmsRational(Math.abs(lat)),
    [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: gpsRationals ?? GPSHelper.degToDmsRational(Math.abs(lon)),
  };
}

/** Returns the `Exif\0\0` header and the TIFF data, as a binary string. */
export function buildExifPayload(options: TestPhotoOptions): string {
  const { takenAt, modificationOffset, orientation = 1 } = options;
  return piexif.dump({
    '0th': { [ImageIFD.Orientation]: orientation },
    Exif: omitUndefined({
      [ExifIFD.DateTimeOriginal]: takenAt?.slice(0, 19).replace(/-/g, ':').replace('T', ' '),
      [OFFSET_TIME_ORIGINAL_TAG]: takenAt?.slice(19) || undefined,
      [OFFSET_TIME_TAG]: modificationOffset,
    }),
    GPS: buildGpsTags(options),
  });
}

/** Returns the data URI of a grey JPEG with an EXIF segment. */
export function buildExifJpegUri(options: TestPhotoOptions): string {
  const jpeg = buildGrayJpeg(options.size ?? { width: 64, height: 48 });
  return piexif.insert(buildExifPayload(options), buildJpegDataUri(jpeg));
}

/** Returns a photo for the fake library, which indexes it by its EXIF time and position. */
export function buildLibraryPhoto(
  options: TestPhotoOptions = {},
  overrides: Partial<FakeLibraryPhoto> = {},
): FakeLibraryPhoto {
  const fileUri = buildExifJpegUri(options);
  return {
    id: crypto.randomUUID(),
    fileName: 'IMG_0001.JPG',
    createdAtMs: Date.parse(options.takenAt ?? '') || null,
    position: options.position ?? null,
    thumbnailUri: fileUri,
    fileUri,
    ...overrides,
  };
}
