import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AppError } from '../../errors';
import type { FacebookCredential, FacebookLogin } from '../facebookLogin';

type FacebookSdk = typeof import('react-native-fbsdk-next');

/** Loading the package initializes its Android modules, which throw without an app id. */
function loadSdk(): FacebookSdk {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-fbsdk-next') as FacebookSdk;
}

async function readCredential(sdk: FacebookSdk): Promise<FacebookCredential> {
  if (Platform.OS === 'ios') {
    const token = await sdk.AuthenticationToken.getAuthenticationTokenIOS();
    if (token) return { authenticationToken: token.authenticationToken };
  } else {
    const token = await sdk.AccessToken.getCurrentAccessToken();
    if (token) return { accessToken: token.accessToken };
  }
  throw new Error('the SDK holds no token');
}

export function createNativeFacebookLogin(): FacebookLogin {
  return {
    isAvailable: Constants.expoConfig?.extra?.isFacebookConfigured === true,
    async logIn(requestNonce) {
      // Without the tracking permission iOS has only Limited Login. Android has none.
      const nonce = Platform.OS === 'ios' ? await requestNonce() : undefined;
      const sdk = loadSdk();
      sdk.Settings.initializeSDK();
      try {
        const result = await sdk.LoginManager.logInWithPermissions(
          ['public_profile'],
          'limited',
          nonce,
        );
        return result.isCancelled ? null : await readCredential(sdk);
      } catch (error) {
        throw new AppError('facebook_unavailable', `Facebook login failed: ${String(error)}`);
      } finally {
        // This deletes only the SDK's stored copy. The token stays valid for the server.
        sdk.LoginManager.logOut();
      }
    },
  };
}
