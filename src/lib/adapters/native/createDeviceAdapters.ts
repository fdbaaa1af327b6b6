import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { createNativeBackgroundTask } from './backgroundTask';
import { createNativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { createNativeDateTimePicker } from './dateTimePicker';
import { createNativeDeviceLocation } from './deviceLocation';
import { createNativeFileExporter } from './fileExporter';
import { createNativeFileStore } from './fileStore';
import { createNativeImageProcessor } from './imageProcessor';
import { createNativeMaps } from './maps';
import { createNativePasskeys } from './passkeys';
import { createNativePhotoLibrary } from './photoLibrary';
import { createNativeSecureStore } from './secureStore';
import { createNativeSharing } from './sharing';
import { createNativeSqlite } from './sqlite';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    fetch: (request, options) => fetch(request, options),
    getRandomBytes,
    openSettings,
    setColorScheme: Appearance.setColorScheme,
    backgroundTask: createNativeBackgroundTask(),
    camera: createNativeCamera(),
    connectivity: createNativeConnectivity(),
    dateTimePicker: createNativeDateTimePicker(),
    fileExporter: createNativeFileExporter(),
    files: createNativeFileStore(),
    imageProcessor: createNativeImageProcessor(),
    keyValueStore: AsyncStorage,
    location: createNativeDeviceLocation(),
    maps: createNativeMaps(),
    passkeys: createNativePasskeys(),
    photoLibrary: createNativePhotoLibrary(),
    secureStore: createNativeSecureStore(),
    sharing: createNativeSharing(),
    sqlite: createNativeSqlite(),
  };
}
