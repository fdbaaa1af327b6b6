import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '../adapters/keyValueStore';

/** Choices that apply to the phone, whoever is signed in. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  isWifiOnlyUpload: boolean;
}

export type PreferenceStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

export function createPreferenceStore(keyValueStore: KeyValueStore): PreferenceStore {
  return createStore<Preferences>()(
    persist((): Preferences => ({ appearance: 'system', isWifiOnlyUpload: false }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
