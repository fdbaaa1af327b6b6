import { storeEditedPhoto } from '@/features/editor';
import type { EditRecipe, Spot } from '@/lib/database/types';
import { type SpotChanges, updateSpots } from '@/lib/journal/spotEdits';
import { requireDiskSpace } from '@/lib/photos/diskSpace';
import { ensurePhotoFile } from '@/lib/photos/photoTransfers';
import type { UserScope } from '@/lib/session/userScope';
import type { Size } from '@/lib/shapes';

async function readImageSize(scope: UserScope, uri: string): Promise<Size> {
  const image = await scope.adapters.imageProcessor.decodeImage(uri);
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function renderMedia(
  scope: UserScope,
  originalUri: string,
  editRecipe: EditRecipe | null,
): Promise<SpotChanges> {
  if (!editRecipe) {
    return { editedMediaKey: null, editRecipe, ...(await readImageSize(scope, originalUri)) };
  }
  const { mediaKey, ...size } = await storeEditedPhoto(scope, originalUri, editRecipe);
  return { editedMediaKey: mediaKey, editRecipe, ...size };
}

/** Replaces the spot's edited copy with one made from its original. A null `recipe` removes it. */
export async function applySpotRecipe(
  scope: UserScope,
  spot: Spot,
  recipe: EditRecipe | null,
): Promise<void> {
  requireDiskSpace(scope);
  const originalUri = await ensurePhotoFile(scope, spot.originalMediaKey, 'full');
  const changes = await renderMedia(scope, originalUri, recipe);
  await updateSpots(scope, [spot.id], () => changes);
}
