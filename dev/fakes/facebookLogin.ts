import type { FacebookCredential, FacebookLogin } from '@/lib/adapters/facebookLogin';
import { AppError } from '@/lib/errors';

export interface FakeFacebookLogin extends FacebookLogin {
  /** Overrides for the next tokens. The default user is linked to the seeded traveller. */
  grant: { userId?: string; name?: string; appId?: string; expiresInSeconds?: number };
  /** Issues iOS's OIDC token in place of an access token. */
  isLimitedLogin: boolean;
  shouldCancel: boolean;
}

export function createFakeFacebookLogin(fakesUrl: string): FakeFacebookLogin {
  const fake: FakeFacebookLogin = {
    isAvailable: true,
    grant: {},
    isLimitedLogin: false,
    shouldCancel: false,
    async logIn(requestNonce) {
      if (fake.shouldCancel) return null;
      const nonce = fake.isLimitedLogin ? await requestNonce() : undefined;
      const response = await fetch(`${fakesUrl}/facebook/tokens`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...fake.grant, nonce }),
      });
      if (!response.ok) {
        throw new AppError('facebook_unavailable', `token route returned ${response.status}`);
      }
      return (await response.json()) as FacebookCredential;
    },
  };
  return fake;
}
