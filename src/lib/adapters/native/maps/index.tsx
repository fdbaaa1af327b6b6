import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Maps } from '../../maps';
import { NativeMapView } from './NativeMapView';
import { appleProvider, googleProvider } from './providers';

export function createNativeMaps(): Maps {
  const hasGoogleKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  const provider = hasGoogleKey ? googleProvider : appleProvider;
  return {
    // Android has no other provider, and Google Maps terminates the app if it has no key.
    isAvailable: hasGoogleKey || Platform.OS === 'ios',
    minZoom: Platform.OS === 'android' ? 3 : 2,
    MapView: (props) => <NativeMapView provider={provider} {...props} />,
  };
}
