import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../crashReporter';

export function createNativeCrashReporter(): CrashReporter {
  return {
    recordError(error) {
      try {
        recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)));
      } catch {
        // Firebase throws in a build without its configuration files.
      }
    },
  };
}
