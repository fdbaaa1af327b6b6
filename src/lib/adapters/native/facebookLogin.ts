import type { FacebookLogin } from '../facebookLogin';

export function createNativeFacebookLogin(): FacebookLogin {
  return {};
}
