import { File, Paths } from 'expo-file-system';
import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '../keyValueStore';

/** iOS keeps keychain items after an uninstall. This file marks `key` as this installation's. */
function getMarkerFile(key: string): File {
  return new File(Paths.document, `${key}.marker`);
}

export function createNativeSecureStore(): SecureStore {
  // The background task reads the session while the phone is locked.
  const options = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: async (key) =>
      getMarkerFile(key).exists ? ExpoSecureStore.getItemAsync(key, options) : null,
    async setItem(key, value) {
      await ExpoSecureStore.setItemAsync(key, value, options);
      getMarkerFile(key).write('');
    },
    removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, options),
  };
}
