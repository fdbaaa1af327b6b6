import { readSignInCode, signInTestAccount } from '@dev/testing/testAccount';

import { test } from './previewApp';

test('sign in by e-mail and set up a profile', async ({ app, page }) => {
  const email = 'ana.costa@example.com';
  await app.open('/', null);
  await app.waitForText('Continue with Facebook');
  await app.capture('sign-in-start');
  await app.press('Continue with e-mail');
  await app.capture('sign-in-email');
  await app.fillField('E-mail address', email);
  await app.press('Send code');
  await app.fillField('Six-digit code', '481');
  await app.capture('sign-in-code');
  await app.fillField('Six-digit code', '000000');
  await app.waitForText('That code isn’t right');
  await app.capture('sign-in-code-wrong');
  await app.fillField('Six-digit code', await readSignInCode(app.server, email));
  await app.waitForText('Welcome aboard');
  await app.capture('profile-setup-empty');
  await app.press('Continue');
  await app.capture('profile-setup-error');
  await app.fillField('Display name', 'Ana Costa');
  await app.press('Add a photo');
  await app.press(/^Photo, /);
  await page
    .getByLabel('Change photo')
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.decode());
  await app.capture('profile-setup-filled');
});

test('sign in with a provider', async ({ app }) => {
  await app.open('/', null);
  await app.press('Use a passkey');
  await app.capture('sign-in-passkey');
  await app.press('Sign in with my passkey');
  await app.waitForText('There’s no Waypost passkey');
  await app.capture('sign-in-refused');
  await app.press('Continue with Facebook');
  await app.waitForText('Portugal by Train');
});

test('sign in without a connection', async ({ app, page }) => {
  await page.route('**/auth/methods', (route) => route.abort());
  await app.open('/', null);
  await app.waitForText('We couldn’t reach Waypost');
  await app.capture('sign-in-offline');
});

test('sign in after the session has expired', async ({ app }) => {
  const account = await signInTestAccount(app.server);
  await account.api.POST('/auth/logout');
  await app.open('/', account);
  await app.waitForText('Continue with Facebook');
  await app.capture('sign-in-expired');
});
