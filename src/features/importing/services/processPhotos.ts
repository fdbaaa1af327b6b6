import { Semaphore } from 'async-mutex';

import type { UserScope } from '@/lib/session/userScope';

import type { ProgressOptions } from '../types';

/** A decoded 48-megapixel photo takes about 200 MB. */
const MAX_CONCURRENT_PHOTOS = 2;

/** Runs `processPhoto` on a few photos at a time, until `signal` aborts or the session ends. */
export async function processPhotos<Photo>(
  scope: UserScope,
  photos: Photo[],
  { signal, onProgress }: ProgressOptions,
  processPhoto: (photo: Photo) => Promise<void>,
): Promise<void> {
  const semaphore = new Semaphore(MAX_CONCURRENT_PHOTOS);
  let completedCount = 0;

  async function processUnlessAborted(photo: Photo): Promise<void> {
    if (signal?.aborted || scope.session.signal.aborted) return;
    await processPhoto(photo);
    completedCount += 1;
    onProgress?.({ completedCount, totalCount: photos.length });
  }

  await Promise.all(
    photos.map((photo) => semaphore.runExclusive(() => processUnlessAborted(photo))),
  );
}
