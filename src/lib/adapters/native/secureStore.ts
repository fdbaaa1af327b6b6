import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '../keyValueStore';

export function createNativeSecureStore(): SecureStore {
  // The background task reads the session while the phone is locked.
  const options = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK };
  return {
    getItem: (key) => ExpoSecureStore.getItemAsync(key, options),
    setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, options),
    removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, options),
  };
}
