import Constants from 'expo-constants';
import { z } from 'zod';

import type { Adapters } from '../adapters';
import { createNativeCrashReporter } from './crashReporter';
import { createDeviceAdapters } from './createDeviceAdapters';
import { createNativeFacebookLogin } from './facebookLogin';
import { createNativePushGateway } from './pushGateway';

const apiUrlSchema = z.url('API_URL must be set when the app is built');

export function createNativeAdapters(): Adapters {
  return {
    ...createDeviceAdapters(),
    apiUrl: apiUrlSchema.parse(Constants.expoConfig?.extra?.apiUrl),
    crashReporter: createNativeCrashReporter(),
    facebookLogin: createNativeFacebookLogin(),
    pushGateway: createNativePushGateway(),
  };
}
