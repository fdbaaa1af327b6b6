import { listMissingThumbnails, markThumbnailsStored } from '@/lib/database/mediaRepository';
import { ensurePhotoFile } from '@/lib/photos/photoTransfers';
import type { UserScope } from '@/lib/session/userScope';

import { getNetworkAccess } from './networkAccess';

const MAX_ACTIVE_DOWNLOADS = 4;
// Thumbnails can be downloaded again, so they leave the last of the disk to new photos.
const MIN_AVAILABLE_BYTES = 200 * 1024 ** 2;

/** Stores the small photo of each synced spot, newest first. The next run retries what fails. */
export async function downloadThumbnails(scope: UserScope): Promise<void> {
  const queue = await scope.database.read(listMissingThumbnails);
  while (queue.length > 0 && (await getNetworkAccess(scope)).canTransferPhotos) {
    if (scope.adapters.files.getAvailableBytes() < MIN_AVAILABLE_BYTES) return;
    const thumbnails = queue.splice(0, MAX_ACTIVE_DOWNLOADS);
    const results = await Promise.allSettled(
      thumbnails.map(({ mediaKey }) => ensurePhotoFile(scope, mediaKey, 'small')),
    );
    const storedThumbnails = thumbnails.filter(
      (_, index) => results[index]?.status === 'fulfilled',
    );
    if (storedThumbnails.length === 0) return;
    await scope.database.write((transaction) =>
      markThumbnailsStored(transaction, storedThumbnails),
    );
  }
}
