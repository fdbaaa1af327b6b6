import { readData } from '@/lib/api/client';
import type { UserScope } from '@/lib/session/userScope';

import type { SignInMethod } from '../types';
import { requestFacebookCredential } from './providerSignIn';

// Each function resolves with null if the user cancels the provider's dialog.

export async function addFacebookMethod({
  adapters,
  api,
}: UserScope): Promise<SignInMethod | null> {
  const body = await requestFacebookCredential(adapters);
  return body && readData(api.POST('/me/sign-in-methods/facebook', { body }));
}

export async function addPasskeyMethod({ adapters, api }: UserScope): Promise<SignInMethod | null> {
  const options = await readData(api.POST('/me/sign-in-methods/passkey/options'));
  const body = await adapters.passkeys.createCredential(options);
  return body && readData(api.POST('/me/sign-in-methods/passkey', { body }));
}
