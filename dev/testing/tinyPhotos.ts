import type { ImageProcessor } from '@/lib/adapters/imageProcessor';
import type { Spot } from '@/lib/database/types';
import { createSpot, type SpotChanges } from '@/lib/journal/spotEdits';
import { storePhoto } from '@/lib/photos/photoFiles';
import type { UserScope } from '@/lib/session/userScope';

import { buildJpegDataUri } from '../fakes/dataUri';
import { buildGrayJpeg } from './serverTrips';

const PHOTO_SIZE = { width: 8, height: 8 };
const PHOTO_URI = buildJpegDataUri(buildGrayJpeg(PHOTO_SIZE));

/** Copies its input, which spares sync tests the cost of decoding and encoding pixels. */
const copyingImageProcessor: ImageProcessor = {
  decodeImage: async (uri) => ({
    ...PHOTO_SIZE,
    saveJpeg: async () => ({ uri, ...PHOTO_SIZE }),
    release: () => undefined,
  }),
};

/** Stores an 8×8 px photo through `storePhoto`, and returns its media key. */
export async function storeTinyPhoto(scope: UserScope): Promise<string> {
  const adapters = { ...scope.adapters, imageProcessor: copyingImageProcessor };
  return (await storePhoto({ ...scope, adapters }, PHOTO_URI)).mediaKey;
}

export async function addTinySpot(
  scope: UserScope,
  tripId: string,
  fields: SpotChanges = {},
): Promise<Spot> {
  return createSpot(scope, tripId, {
    takenAt: '2024-05-01T09:00:00.000Z',
    utcOffsetMinutes: 60,
    originalMediaKey: await storeTinyPhoto(scope),
    ...PHOTO_SIZE,
    ...fields,
  });
}
