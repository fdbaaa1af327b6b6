import type { BackgroundTask } from './backgroundTask';
import type { Camera } from './camera';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLocation } from './deviceLocation';
import type { FacebookLogin } from './facebookLogin';
import type { FileExporter } from './fileExporter';
import type { FileStore } from './fileStore';
import type { ImageProcessor } from './imageProcessor';
import type { KeyValueStore, SecureStore } from './keyValueStore';
import type { Maps } from './maps';
import type { Passkeys } from './passkeys';
import type { PhotoLibrary } from './photoLibrary';
import type { PushGateway } from './pushGateway';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';

/** Whatever needs a phone. */
export interface DeviceAdapters {
  fetch(request: Request, options: { signal: AbortSignal }): Promise<Response>;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Overrides the appearance of what the system draws. `unspecified` removes the override. */
  setColorScheme(this: void, scheme: 'light' | 'dark' | 'unspecified'): void;
  backgroundTask: BackgroundTask;
  camera: Camera;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  fileExporter: FileExporter;
  files: FileStore;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  location: DeviceLocation;
  maps: Maps;
  passkeys: Passkeys;
  photoLibrary: PhotoLibrary;
  secureStore: SecureStore;
  sharing: Sharing;
  sqlite: Sqlite;
}

/** Whatever needs a vendor's keys or service. */
export interface VendorAdapters {
  crashReporter: CrashReporter;
  facebookLogin: FacebookLogin;
  pushGateway: PushGateway;
}

/** What an entry point hands to `registerApp`. */
export interface Adapters extends DeviceAdapters, VendorAdapters {
  apiUrl: string;
}
