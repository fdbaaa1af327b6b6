import { AppError } from '@/lib/errors';
import { createSpot, type NewSpot, updateSpots } from '@/lib/journal/spotEdits';
import { requireDiskSpace } from '@/lib/photos/diskSpace';
import { type StoredPhoto, storePhoto } from '@/lib/photos/photoFiles';
import type { UserScope } from '@/lib/session/userScope';

import { descriptionSchema } from '../schema';
import type { ImportFailure, ProgressOptions, SavedSpot, SpotDraft } from '../types';
import { classifyPhotoError } from './photoErrors';
import { processPhotos } from './processPhotos';

interface SaveOptions extends ProgressOptions {
  onSaved: (draft: SpotDraft, savedSpot: SavedSpot) => void;
}

function buildSpotFields(draft: SpotDraft, originalPhoto: StoredPhoto): NewSpot {
  const { width, height } = draft.edit?.photo ?? originalPhoto;
  return {
    ...draft.time,
    description: descriptionSchema.parse(draft.description),
    lat: draft.position?.lat ?? null,
    lon: draft.position?.lon ?? null,
    originalMediaKey: originalPhoto.mediaKey,
    editedMediaKey: draft.edit?.photo.mediaKey ?? null,
    editRecipe: draft.edit?.recipe ?? null,
    width,
    height,
  };
}

async function storeOriginalPhoto(scope: UserScope, sourceUri: string): Promise<StoredPhoto> {
  requireDiskSpace(scope);
  try {
    return await storePhoto(scope, sourceUri);
  } catch (error) {
    throw classifyPhotoError(scope, error);
  }
}

/** Commits `draft` as a new spot, or updates the spot of its earlier save. */
export async function saveDraft(
  scope: UserScope,
  tripId: string,
  draft: SpotDraft,
): Promise<SavedSpot> {
  if (draft.savedSpot) {
    const { spotId, originalPhoto } = draft.savedSpot;
    await updateSpots(scope, [spotId], () => buildSpotFields(draft, originalPhoto));
    return draft.savedSpot;
  }
  const originalPhoto = await storeOriginalPhoto(scope, draft.sourceUri);
  const spot = await createSpot(scope, tripId, {
    ...buildSpotFields(draft, originalPhoto),
    libraryAssetId: draft.asset?.id ?? null,
  });
  return { spotId: spot.id, originalPhoto };
}

/** Commits each draft in its own transaction. One failure stops no other draft. */
export async function saveDrafts(
  scope: UserScope,
  tripId: string,
  drafts: SpotDraft[],
  { onSaved, ...options }: SaveOptions,
): Promise<ImportFailure[]> {
  const failures: ImportFailure[] = [];
  await processPhotos(scope, drafts, options, async (draft) => {
    try {
      onSaved(draft, await saveDraft(scope, tripId, draft));
    } catch (error) {
      if (!(error instanceof AppError)) scope.adapters.crashReporter.recordError(error);
      failures.push({ asset: draft.asset, thumbnailUri: draft.thumbnailUri, error });
    }
  });
  return failures;
}
