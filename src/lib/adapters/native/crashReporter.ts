import Constants from 'expo-constants';

import { redactError } from '../../redactError';
import type { CrashReporter } from '../crashReporter';

type CrashlyticsSdk = typeof import('@react-native-firebase/crashlytics');

/** Calls `action` with the SDK, which is never loaded in a build without Firebase's files. */
function callCrashlytics(action: (sdk: CrashlyticsSdk) => void): void {
  if (!Constants.expoConfig?.extra?.isFirebaseConfigured) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    action(require('@react-native-firebase/crashlytics') as CrashlyticsSdk);
  } catch {
    // A failure to report must not become a second error.
  }
}

function reportUncaughtErrors(sdk: CrashlyticsSdk): void {
  // The first call installs Firebase's global handler, which sends each message verbatim.
  sdk.getCrashlytics();
  const firebaseHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => firebaseHandler(redactError(error), isFatal));
}

export function createNativeCrashReporter(): CrashReporter {
  callCrashlytics(reportUncaughtErrors);
  return {
    recordError: (error) =>
      callCrashlytics((sdk) => sdk.recordError(sdk.getCrashlytics(), redactError(error))),
  };
}
