import Constants from 'expo-constants';
import * as passkeySdk from 'react-native-passkeys';

import { createNativeCrashReporter } from './crashReporter';
import { createNativeFacebookLogin } from './facebookLogin';
import { createNativePasskeys } from './passkeys';

const mockLoadSdk = jest.fn((sdk) => sdk);
const mockCrashlytics = { getCrashlytics: jest.fn(), recordError: jest.fn() };
const mockFacebook = {
  Settings: { initializeSDK: jest.fn() },
  LoginManager: { logInWithPermissions: jest.fn(), logOut: jest.fn() },
  AuthenticationToken: { getAuthenticationTokenIOS: async () => ({ authenticationToken: 'jwt' }) },
};

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => mockLoadSdk(mockCrashlytics));
jest.mock('react-native-fbsdk-next', () => mockLoadSdk(mockFacebook));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  Constants.expoConfig.extra = { isFacebookConfigured: true, isFirebaseConfigured: true };
});

test('a build without keys loads neither Facebook nor Firebase', () => {
  Constants.expoConfig.extra = {};

  createNativeFacebookLogin();
  createNativeCrashReporter().recordError(new Error());

  expect(mockLoadSdk).not.toHaveBeenCalled();
});

describe('crash reporter', () => {
  test('redacts a recorded error', () => {
    createNativeCrashReporter().recordError(new TypeError('ana@example.com'));

    expect(mockCrashlytics.recordError.mock.lastCall[1].message).toBe('TypeError');
  });

  test('redacts an uncaught error', () => {
    const firebaseHandler = jest.fn();
    mockCrashlytics.getCrashlytics.mockImplementationOnce(() =>
      ErrorUtils.setGlobalHandler(firebaseHandler),
    );
    createNativeCrashReporter();

    ErrorUtils.getGlobalHandler()(new TypeError('ana@example.com'), true);

    expect(firebaseHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  test('ignores a failure of the SDK', () => {
    mockCrashlytics.recordError.mockImplementationOnce(() => {
      throw new Error('no Firebase app');
    });

    expect(() => createNativeCrashReporter().recordError(new Error())).not.toThrow();
  });
});

describe('Facebook on iOS', () => {
  const { logInWithPermissions } = mockFacebook.LoginManager;
  const logIn = () => createNativeFacebookLogin().logIn(async () => 'nonce');

  test('returns the token of a Limited Login with the nonce', async () => {
    logInWithPermissions.mockResolvedValueOnce({ isCancelled: false });

    expect(await logIn()).toEqual({ authenticationToken: 'jwt' });
    expect(logInWithPermissions).toHaveBeenCalledWith(['public_profile'], 'limited', 'nonce');
  });

  test('returns null for a cancelled dialog', async () => {
    logInWithPermissions.mockResolvedValueOnce({ isCancelled: true });

    expect(await logIn()).toBeNull();
  });
});

describe('passkeys', () => {
  test.each([
    ['iOS', { code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed.' }],
    ['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
  ])('returns null for a cancellation on %s', async (_, error) => {
    passkeySdk.get.mockRejectedValueOnce(error);

    expect(await createNativePasskeys().getAssertion({})).toBeNull();
  });

  test.each([
    ['NoCredentials', 'passkey_missing'],
    ['DomError: InvalidStateError - excluded', 'passkey_exists'],
    ['NotConfigured', 'passkey_unavailable'],
  ])('translates %j to %s', async (message, code) => {
    passkeySdk.get.mockRejectedValueOnce({ code: 'Passkey Get', message });

    await expect(createNativePasskeys().getAssertion({})).rejects.toMatchObject({ code });
  });
});
