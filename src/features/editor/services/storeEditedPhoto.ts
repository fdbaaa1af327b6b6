import type { EditRecipe } from '@/lib/database/types';
import { limitSize, MAX_EDGE_PX, type StoredPhoto, storePhoto } from '@/lib/photos/photoFiles';
import type { UserScope } from '@/lib/session/userScope';

import { getPixelCrop, rotateSize } from '../utils/cropGeometry';
import { hasColorChanges } from '../utils/recipe';
import { consumeTemporaryJpeg, encodeColoredJpeg, INTERMEDIATE_JPEG_QUALITY } from './skiaImages';

/** Returns a temporary file. It crops before resizing, so a small crop keeps its detail. */
async function applyGeometry(scope: UserScope, uri: string, recipe: EditRecipe): Promise<string> {
  const source = await scope.adapters.imageProcessor.decodeImage(uri);
  const crop = getPixelCrop(recipe.crop, rotateSize(source, recipe.rotation));
  const transform = { rotation: recipe.rotation, crop, resize: limitSize(crop, MAX_EDGE_PX.full) };
  const file = await source
    .saveJpeg(transform, INTERMEDIATE_JPEG_QUALITY)
    .finally(() => source.release());
  return file.uri;
}

/** Replaces the temporary file at `uri` with another. */
async function applyColors(scope: UserScope, uri: string, recipe: EditRecipe): Promise<string> {
  const { files } = scope.adapters;
  const image = await consumeTemporaryJpeg(files, uri);
  const bytes = encodeColoredJpeg(image, recipe);
  image.dispose();
  return files.writeTemporaryFile(bytes);
}

/** Stores a copy of the image at `sourceUri` with `recipe` applied. The source is not changed. */
export async function storeEditedPhoto(
  scope: UserScope,
  sourceUri: string,
  recipe: EditRecipe,
): Promise<StoredPhoto> {
  const { files } = scope.adapters;
  const croppedUri = await applyGeometry(scope, sourceUri, recipe);
  const editedUri = hasColorChanges(recipe)
    ? await applyColors(scope, croppedUri, recipe)
    : croppedUri;
  return storePhoto(scope, editedUri).finally(() => files.deleteTemporaryFile(editedUri));
}
