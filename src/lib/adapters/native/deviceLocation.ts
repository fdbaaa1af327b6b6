import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { DeviceLocation } from '../deviceLocation';
import { createNativePermission } from './permission';

const MAX_CACHED_FIX_AGE_MS = 30_000;
const MAX_CACHED_FIX_ERROR_METERS = 100;

export function createNativeDeviceLocation(): DeviceLocation {
  return {
    permission: createNativePermission({
      get: getForegroundPermissionsAsync,
      request: requestForegroundPermissionsAsync,
    }),
    async getCurrentPosition() {
      const cachedFix = await getLastKnownPositionAsync({
        maxAge: MAX_CACHED_FIX_AGE_MS,
        requiredAccuracy: MAX_CACHED_FIX_ERROR_METERS,
      });
      // At a lower accuracy Android relies on network positioning, which fails offline.
      const { coords } = cachedFix ?? (await getCurrentPositionAsync({ accuracy: Accuracy.High }));
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
