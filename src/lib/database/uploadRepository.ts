import type { Transaction } from './database';
import type { Spot } from './types';

export function getMediaKeys(spot: Spot): string[] {
  return [spot.originalMediaKey, spot.editedMediaKey].filter((key) => key !== null);
}

export async function addPendingUploads(
  transaction: Transaction,
  spotId: string,
  mediaKeys: string[],
): Promise<void> {
  for (const mediaKey of mediaKeys) {
    await transaction.execute('REPLACE INTO pending_uploads VALUES (?, ?)', [mediaKey, spotId]);
  }
}

export async function removePendingUpload(
  transaction: Transaction,
  mediaKey: string,
): Promise<void> {
  await transaction.execute('DELETE FROM pending_uploads WHERE media_key = ?', [mediaKey]);
}
