import type { FacebookLogin } from '@/lib/adapters/facebookLogin';

export type FakeFacebookLogin = FacebookLogin;

export function createFakeFacebookLogin(_fakesUrl: string): FakeFacebookLogin {
  return {};
}
