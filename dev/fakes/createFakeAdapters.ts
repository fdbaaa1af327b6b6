import type { SqlJsStatic } from 'sql.js';

import type { DeviceAdapters } from '@/lib/adapters/adapters';

import type { ServerAddresses } from '../testing/isolatedServer';
import { createFakeBackgroundTask, type FakeBackgroundTask } from './backgroundTask';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { createFakeVendorAdapters, type FakeVendorAdapters } from './createFakeVendorAdapters';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './dateTimePicker';
import { createFakeDeviceLocation, type FakeDeviceLocation } from './deviceLocation';
import { createFakeFileExporter, type FakeFileExporter } from './fileExporter';
import { createInMemoryFileStore, type InMemoryFileStore } from './fileStore';
import { createFakeImageProcessor } from './imageProcessor';
import { createInMemoryKeyValueStore } from './keyValueStore';
import { createFakeMaps, type FakeMaps } from './maps';
import { createFakePasskeys, type FakePasskeys } from './passkeys';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './photoLibrary';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createInMemorySqlite } from './sqlite';

/** One fake phone. Its storage outlives a restart of the app. */
export interface FakeAdapters extends DeviceAdapters, FakeVendorAdapters {
  apiUrl: string;
  backgroundTask: FakeBackgroundTask;
  camera: FakeCamera;
  connectivity: FakeConnectivity;
  dateTimePicker: FakeDateTimePicker;
  fileExporter: FakeFileExporter;
  files: InMemoryFileStore;
  location: FakeDeviceLocation;
  maps: FakeMaps;
  passkeys: FakePasskeys;
  photoLibrary: FakePhotoLibrary;
  sharing: FakeSharing;
}

interface FakeAdapterOptions extends ServerAddresses {
  sqlJs: SqlJsStatic;
  /** Fills the photo library with the fakes server's sample photos. */
  hasSampleLibrary?: boolean;
}

export function createFakeAdapters({
  apiUrl,
  fakesUrl,
  sqlJs,
  hasSampleLibrary,
}: FakeAdapterOptions): FakeAdapters {
  const connectivity = createFakeConnectivity();
  const files = createInMemoryFileStore(connectivity.fetch);
  const sharing = createFakeSharing();
  return {
    ...createFakeVendorAdapters(fakesUrl),
    apiUrl,
    fetch: connectivity.fetch,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    openSettings: () => sharing.openUrl('app-settings:'),
    setColorScheme: () => undefined,
    backgroundTask: createFakeBackgroundTask(),
    camera: createFakeCamera(),
    connectivity,
    dateTimePicker: createFakeDateTimePicker(),
    fileExporter: createFakeFileExporter(connectivity.fetch),
    files,
    imageProcessor: createFakeImageProcessor(files),
    keyValueStore: createInMemoryKeyValueStore(),
    location: createFakeDeviceLocation(),
    maps: createFakeMaps(),
    passkeys: createFakePasskeys(),
    photoLibrary: createFakePhotoLibrary(
      hasSampleLibrary ? `${fakesUrl}/photo-library` : undefined,
    ),
    secureStore: createInMemoryKeyValueStore(),
    sharing,
    sqlite: createInMemorySqlite(sqlJs),
  };
}
