import { readAssetPosition } from '@/features/library';
import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { generateId } from '@/lib/ids';
import type { UserScope } from '@/lib/session/userScope';
import type { SpotTime } from '@/lib/time/spotTime';
import { getDeviceTimeZone, getOffsetMinutes } from '@/lib/time/timeZones';

import type { CameraCapture, ImportFailure, ProgressOptions, SpotDraft } from '../types';
import { getPhotoTime, type PhotoMetadata, readPhotoMetadata } from '../utils/photoMetadata';
import { classifyPhotoError } from './photoErrors';
import { processPhotos } from './processPhotos';

export interface ReadResult {
  drafts: SpotDraft[];
  failures: ImportFailure[];
}

type PhotoFields = Pick<
  SpotDraft,
  'asset' | 'sourceUri' | 'thumbnailUri' | 'time' | 'timeSource' | 'position'
>;

function buildDraft(scope: UserScope, fields: PhotoFields): SpotDraft {
  return {
    id: generateId(scope.adapters),
    description: '',
    isLocationSkipped: false,
    edit: null,
    hasOpenedDescribe: false,
    savedSpot: null,
    isSaved: false,
    ...fields,
  };
}

function buildDeviceTime(instantMs: number): SpotTime {
  return {
    takenAt: new Date(instantMs).toISOString(),
    utcOffsetMinutes: getOffsetMinutes(instantMs, getDeviceTimeZone()),
  };
}

async function readFileMetadata(scope: UserScope, uri: string): Promise<PhotoMetadata> {
  const { files, imageProcessor } = scope.adapters;
  const bytes = await files.readUri(uri);
  try {
    return readPhotoMetadata(bytes);
  } catch {
    // The phone decodes more formats than the EXIF reader parses. This throws for a non-image.
    const image = await imageProcessor.decodeImage(uri);
    image.release();
    return { clockTimeMs: null, utcOffsetMinutes: null, position: null };
  }
}

async function readAssetDraft(scope: UserScope, asset: LibraryAsset): Promise<SpotDraft> {
  const sourceUri = await scope.adapters.photoLibrary.getAssetFileUri(asset.id);
  const metadata = await readFileMetadata(scope, sourceUri);
  // The library also has a position that Android redacts from the file, or that the user added.
  const position = metadata.position ?? (await readAssetPosition(scope, asset.id));
  const exifTime = getPhotoTime({ ...metadata, position });
  return buildDraft(scope, {
    asset,
    sourceUri,
    thumbnailUri: asset.thumbnailUri,
    time: exifTime ?? buildDeviceTime(Date.now()),
    timeSource: exifTime ? 'exif' : 'import',
    position,
  });
}

/** Reads a draft from each asset, in the order of `assets`. One failure stops no other asset. */
export async function readAssetDrafts(
  scope: UserScope,
  assets: LibraryAsset[],
  options: ProgressOptions,
): Promise<ReadResult> {
  const draftsByAssetId = new Map<string, SpotDraft>();
  const failures: ImportFailure[] = [];
  await processPhotos(scope, assets, options, async (asset) => {
    try {
      draftsByAssetId.set(asset.id, await readAssetDraft(scope, asset));
    } catch (error) {
      const { thumbnailUri } = asset;
      failures.push({ asset, thumbnailUri, error: classifyPhotoError(scope, error) });
    }
  });
  return { drafts: assets.flatMap(({ id }) => draftsByAssetId.get(id) ?? []), failures };
}

export async function readCaptureDraft(
  scope: UserScope,
  { uri, takenAtMs, positionPromise }: CameraCapture,
): Promise<SpotDraft> {
  return buildDraft(scope, {
    asset: null,
    sourceUri: uri,
    thumbnailUri: uri,
    time: buildDeviceTime(takenAtMs),
    timeSource: 'confirmed',
    position: await positionPromise,
  });
}
