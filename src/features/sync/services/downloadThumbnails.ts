import { listMissingThumbnails, markThumbnailsStored } from '@/lib/database/mediaRepository';
import { ensurePhotoFile } from '@/lib/photos/photoTransfers';
import type { UserScope } from '@/lib/session/userScope';
import { splitIntoChunks } from '@/shared/utils/chunks';

import { getNetworkAccess } from './networkAccess';

const MAX_ACTIVE_DOWNLOADS = 4;
// Thumbnails can be downloaded again, so they leave the last of the disk to new photos.
const MIN_AVAILABLE_BYTES = 200 * 1024 ** 2;

/** Stores the small photo of each synced spot, newest first. The next run retries what fails. */
export async function downloadThumbnails(scope: UserScope): Promise<void> {
  const missingThumbnails = await scope.database.read(listMissingThumbnails);
  for (const thumbnails of splitIntoChunks(missingThumbnails, MAX_ACTIVE_DOWNLOADS)) {
    if (!(await getNetworkAccess(scope)).canTransferPhotos) return;
    if (scope.adapters.files.getAvailableBytes() < MIN_AVAILABLE_BYTES) return;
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
