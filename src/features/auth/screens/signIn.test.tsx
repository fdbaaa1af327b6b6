import {
  enterCode,
  replaceResponse,
  requestCode,
  signInByEmail,
  signOut,
} from '@dev/jest/accountFlows';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import {
  completeProfileSetup,
  pressPasskeyOption,
  findIdleEmailButton,
} from '@dev/jest/signInScreens';
import { createPhone, createSignedInPhone, testServer } from '@dev/jest/testPhone';
import { createDeferred } from '@dev/testing/createDeferred';
import { generateEmail, readSignInCode, signInTestAccount } from '@dev/testing/testAccount';
import { router } from 'expo-router';

async function signOutFromMyTrips() {
  await screen.findByText('No trips yet');
  router.push('/settings');
  await signOut();
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('e-mail', () => {
  async function openCodeScreen() {
    const phone = createPhone();
    const email = generateEmail();
    renderApp(phone, '/sign-in/email');
    const code = await requestCode(email);
    return { phone, email, code, wrongCode: code === '000000' ? '111111' : '000000' };
  }

  test('signs a returning user in, whatever the case and spacing of the address', async () => {
    const { email } = await signInTestAccount(testServer);
    renderApp(createPhone());

    await signInByEmail(` ${email.toUpperCase()} `);

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  test('accepts a code that is pasted with a space', async () => {
    const { code } = await openCodeScreen();

    await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
  });

  test('accepts the right code after it has refused a wrong one', async () => {
    const { code, wrongCode } = await openCodeScreen();
    await enterCode(wrongCode);
    await screen.findByText(/That code isn’t right/);

    await enterCode(code);

    expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
  });

  test('refuses a sixth guess, even the right one', async () => {
    const { email, code, wrongCode } = await openCodeScreen();
    const { api } = await signInTestAccount(testServer);
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await api.POST('/auth/email/verify', { body: { email, code: wrongCode } });
    }

    await enterCode(code);

    expect(await screen.findByText(/Too many wrong codes/)).toBeOnTheScreen();
  });

  test('says when the code has expired', async () => {
    const { phone, code } = await openCodeScreen();
    replaceResponse(phone, '/auth/email/verify', { code: 'code_expired', message: '' }, 400);

    await enterCode(code);

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  test('offers no new code during the countdown', async () => {
    await openCodeScreen();

    expect(screen.getByText(/You can ask for a new code in \d+ seconds/)).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).toBeNull();
  });

  test('signs in with a code that was resent after the countdown', async () => {
    const { email } = await openCodeScreen();
    const getRealTimeMs = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + 30_000);
    await press('Send a new code');
    await screen.findByText('We’ve sent a new code.');

    await enterCode(await readSignInCode(testServer, email));

    expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
  });
});

describe('Facebook', () => {
  function renderWithFacebook({ grant = {}, ...options }) {
    const phone = createPhone();
    Object.assign(phone.facebookLogin, options, {
      grant: { userId: crypto.randomUUID(), ...grant },
    });
    renderApp(phone);
  }

  test.each([
    ['an access token', false],
    ['a Limited Login token', true],
  ])('signs a new user in, and later back in, with %s', async (_, isLimitedLogin) => {
    renderWithFacebook({ isLimitedLogin });
    await press('Continue with Facebook');
    await completeProfileSetup();
    await signOutFromMyTrips();

    await press('Continue with Facebook');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  test.each([
    ['the token of another app', { appId: '42' }],
    ['an expired token', { expiresInSeconds: -3600 }],
  ])('shows a message for %s', async (_, grant) => {
    renderWithFacebook({ grant });

    await press('Continue with Facebook');

    expect(await screen.findByText(/Facebook couldn’t confirm/)).toBeOnTheScreen();
  });

  test('shows no error when the dialog is cancelled', async () => {
    renderWithFacebook({ shouldCancel: true });

    await press('Continue with Facebook');

    await findIdleEmailButton();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is not offered by a build without its keys', async () => {
    renderWithFacebook({ isAvailable: false });

    await screen.findByText('Use a passkey');

    expect(screen.queryByText('Continue with Facebook')).toBeNull();
  });
});

describe('passkey', () => {
  function renderWithPasskeys(options = {}) {
    const phone = createPhone();
    Object.assign(phone.passkeys, options);
    renderApp(phone);
  }

  test('signs a new user in, and later back in', async () => {
    renderWithPasskeys();
    await pressPasskeyOption('Create a new account');
    await completeProfileSetup();
    await signOutFromMyTrips();

    await pressPasskeyOption('Sign in with my passkey');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  test('shows a message for a wrong origin', async () => {
    renderWithPasskeys({ origin: 'https://example.com' });

    await pressPasskeyOption('Create a new account');

    expect(await screen.findByText(/We couldn’t verify that passkey/)).toBeOnTheScreen();
  });

  test('says when the phone has none', async () => {
    renderWithPasskeys();

    await pressPasskeyOption('Sign in with my passkey');

    expect(await screen.findByText(/There’s no Waypost passkey/)).toBeOnTheScreen();
  });

  test('shows no error when the sheet is cancelled', async () => {
    renderWithPasskeys({ shouldCancel: true });

    await pressPasskeyOption('Sign in with my passkey');

    await findIdleEmailButton();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is not offered by a server without its settings', async () => {
    const phone = createPhone();
    replaceResponse(phone, '/auth/methods', { email: true, facebook: true, passkey: false });
    renderApp(phone);

    await screen.findByText('Continue with Facebook');

    expect(screen.queryByText('Use a passkey')).toBeNull();
  });
});

test('offers the providers if an expired session closes while they load', async () => {
  const { phone, account } = await createSignedInPhone();
  await account.api.POST('/auth/logout');
  const providersRequest = createDeferred();
  const { openDatabase } = phone.sqlite;
  phone.sqlite.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    return { ...connection, close: () => providersRequest.promise.then(connection.close) };
  };
  phone.connectivity.setInterceptor(async (request, forward) => {
    if (request.url.endsWith('/auth/methods')) providersRequest.resolve();
    return forward();
  });
  renderApp(phone);

  await screen.findByText(/Please sign in again/);

  expect(await screen.findByText('Continue with Facebook')).toBeOnTheScreen();
});
