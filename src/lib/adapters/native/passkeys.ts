import { create, get, isSupported } from 'react-native-passkeys';

import { AppError } from '../../errors';
import type { Passkeys } from '../passkeys';

// The library names the cause in the error's code on iOS, and in its message on Android.
const CANCELLED_PATTERN = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;
const NO_CREDENTIAL_PATTERN = /NoCredentials/;
// 1006 is ASAuthorizationError.matchedExcludedCredential.
const EXCLUDED_CREDENTIAL_PATTERN = /InvalidStateError|\b1006\b/;

/** Returns null for a cancellation, and throws an AppError otherwise. */
function handleRejection({ code, message }: Error & { code?: string }): null {
  const description = `${code}: ${message}`;
  if (CANCELLED_PATTERN.test(description)) return null;
  if (NO_CREDENTIAL_PATTERN.test(description)) throw new AppError('passkey_missing', description);
  if (EXCLUDED_CREDENTIAL_PATTERN.test(description)) {
    throw new AppError('passkey_exists', description);
  }
  throw new AppError('passkey_unavailable', description);
}

export function createNativePasskeys(): Passkeys {
  return {
    isAvailable: isSupported(),
    createCredential: (options) => create(options).catch(handleRejection),
    getAssertion: (options) => get(options).catch(handleRejection),
  };
}
