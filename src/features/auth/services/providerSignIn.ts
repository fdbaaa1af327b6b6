import type { Adapters } from '@/lib/adapters/adapters';
import type { FacebookCredential } from '@/lib/adapters/facebookLogin';
import { createApiClient, readData } from '@/lib/api/client';
import type { Session } from '@/lib/session/sessionStore';

// Each function resolves with null if the user cancels the provider's dialog.

export function requestFacebookCredential(adapters: Adapters): Promise<FacebookCredential | null> {
  const api = createApiClient(adapters);
  return adapters.facebookLogin.logIn(
    async () => (await readData(api.POST('/auth/facebook/nonce'))).nonce,
  );
}

export async function signInWithFacebook(adapters: Adapters): Promise<Session | null> {
  const body = await requestFacebookCredential(adapters);
  return body && readData(createApiClient(adapters).POST('/auth/facebook', { body }));
}

export async function signInWithPasskey(adapters: Adapters): Promise<Session | null> {
  const api = createApiClient(adapters);
  const options = await readData(api.POST('/auth/passkey/assert/options'));
  const body = await adapters.passkeys.getAssertion(options);
  return body && readData(api.POST('/auth/passkey/assert', { body }));
}

export async function signUpWithPasskey(adapters: Adapters): Promise<Session | null> {
  const api = createApiClient(adapters);
  const options = await readData(api.POST('/auth/passkey/register/options'));
  const body = await adapters.passkeys.createCredential(options);
  return body && readData(api.POST('/auth/passkey/register', { body }));
}
