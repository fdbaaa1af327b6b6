import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  type Location,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { AppError } from '../../errors';
import type { PhotoLibrary } from '../photoLibrary';
import { createNativePermission } from './permission';

async function getAssetLocation(assetId: string): Promise<Location | null> {
  if (Platform.OS === 'ios') return new Asset(assetId).getLocation();
  // Only the legacy call asks MediaStore for the unredacted file. It takes the content URI's row id.
  const { location } = await getAssetInfoAsync(assetId.slice(assetId.lastIndexOf('/') + 1));
  return location ?? null;
}

async function getAssetFileUri(assetId: string): Promise<string> {
  const asset = new Asset(assetId);
  try {
    return await asset.getUri();
  } catch (error) {
    if (Platform.OS === 'ios' && (await asset.getIsInCloud())) {
      throw new AppError('photo_in_cloud', `iCloud download of asset ${assetId} failed`);
    }
    throw error;
  }
}

export function createNativePhotoLibrary(): PhotoLibrary {
  return {
    permission: createNativePermission({
      get: () => getPermissionsAsync(false, ['photo']),
      request: () => requestPermissionsAsync(false, ['photo']),
    }),
    async listAssets({ offset, limit }) {
      const assets = await new Query()
        .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
        .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
        .offset(offset)
        .limit(limit)
        .exeForMetadata();
      // An id is a ph:// URI on iOS and a content:// URI on Android. expo-image loads both.
      return assets.map(({ id, filename, creationTime }) => ({
        id,
        fileName: filename,
        createdAtMs: creationTime,
        thumbnailUri: id,
      }));
    },
    async getAssetPosition(assetId) {
      const location = await getAssetLocation(assetId);
      return location && { lat: location.latitude, lon: location.longitude };
    },
    getAssetFileUri,
    presentAccessPicker: () => presentPermissionsPicker(['photo']),
    subscribe(listener) {
      const subscription = addListener(listener);
      return () => subscription.remove();
    },
  };
}
