import type { LibraryAsset, PhotoLibrary } from '@/lib/adapters/photoLibrary';
import { AppError } from '@/lib/errors';
import type { Position } from '@/lib/geometry';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeLibraryPhoto extends LibraryAsset {
  fileUri: string;
  position: Position | null;
  /** The original is in iCloud only. */
  isInCloud?: boolean;
  /** The app sees the photo with `limited` access too. */
  isInLimitedSelection?: boolean;
}

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Starts as `granted`. */
  permission: FakePermission;
  /** Build the photos with `buildLibraryPhoto` of dev/testing/testPhotos. */
  addPhotos(photos: FakeLibraryPhoto[]): void;
  isCloudReachable: boolean;
}

interface SamplePhoto {
  id: string;
  createdAtMs: number;
  lat: number | null;
  lon: number | null;
}

async function fetchSamplePhotos(libraryUrl: string): Promise<FakeLibraryPhoto[]> {
  const samples = (await (await fetch(libraryUrl)).json()) as SamplePhoto[];
  return samples.map(({ id, createdAtMs, lat, lon }) => ({
    id,
    createdAtMs,
    fileName: `${id}.jpg`,
    thumbnailUri: `${libraryUrl}/${id}?maxEdgePx=480`,
    fileUri: `${libraryUrl}/${id}`,
    position: lat === null || lon === null ? null : { lat, lon },
  }));
}

export function createFakePhotoLibrary(sampleLibraryUrl?: string): FakePhotoLibrary {
  const permission = createFakePermission('granted');
  const listeners = new Set<() => void>();
  const photosById = new Map<string, FakeLibraryPhoto>();
  let pendingSampleUrl = sampleLibraryUrl;

  function storePhotos(photos: FakeLibraryPhoto[]): void {
    for (const photo of photos) photosById.set(photo.id, photo);
  }

  async function listPhotos(): Promise<FakeLibraryPhoto[]> {
    if (pendingSampleUrl) storePhotos(await fetchSamplePhotos(pendingSampleUrl));
    pendingSampleUrl = undefined;
    return [...photosById.values()];
  }

  function requirePhoto(assetId: string): FakeLibraryPhoto {
    const photo = photosById.get(assetId);
    if (!photo) throw new Error(`asset ${assetId} is not in the library`);
    return photo;
  }

  const library: FakePhotoLibrary = {
    permission,
    isCloudReachable: true,
    async listAssets({ offset, limit }) {
      const status = await permission.get();
      if (status !== 'granted' && status !== 'limited') {
        throw new Error(`photo library permission is ${status}`);
      }
      return (await listPhotos())
        .filter((photo) => status === 'granted' || photo.isInLimitedSelection)
        .sort((left, right) => (right.createdAtMs ?? 0) - (left.createdAtMs ?? 0))
        .slice(offset, offset + limit);
    },
    getAssetPosition: async (assetId) => requirePhoto(assetId).position,
    async getAssetFileUri(assetId) {
      const { isInCloud, fileUri } = requirePhoto(assetId);
      if (isInCloud && !library.isCloudReachable) {
        throw new AppError('photo_in_cloud', `iCloud download of asset ${assetId} failed`);
      }
      return fileUri;
    },
    /** The user adds every photo to the limited selection. */
    async presentAccessPicker() {
      const photos = await listPhotos();
      library.addPhotos(photos.map((photo) => ({ ...photo, isInLimitedSelection: true })));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    addPhotos(photos) {
      storePhotos(photos);
      listeners.forEach((listener) => listener());
    },
  };
  return library;
}
