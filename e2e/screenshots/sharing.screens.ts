import { createServerTrip } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';

import { test } from './previewApp';

test('sharing a private trip', async ({ app, page }) => {
  const account = await signInTestAccount(app.server);
  await createServerTrip(account);
  await app.open('/', account);
  await app.press(/Lisbon Week/);
  await app.press('Share');
  await app.capture('share-private');

  await app.setConnectionType('none');
  await app.capture('share-offline');

  await page.evaluate(() => {
    const { connectivity } = window.waypostFakes;
    connectivity.setInterceptor(() => Promise.reject(new TypeError('connection reset')));
    connectivity.setConnectionType('wifi');
  });
  await app.press('Make unlisted and share');
  await app.waitForText('We couldn’t reach Waypost');
  await app.capture('share-error');

  await page.evaluate(() =>
    window.waypostFakes.connectivity.setInterceptor(async (_request, forward) => {
      await new Promise((resolve) => window.addEventListener('online', resolve));
      return forward();
    }),
  );
  await app.press('Try again');
  await app.capture('share-pending');

  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await app.waitForText('Copy link');
  await app.capture('share-options');
  await app.press(/Replace link/);
  await app.capture('share-replace-link');
});

test('home area', async ({ app, page }) => {
  await app.open('/settings/home-area', await signInTestAccount(app.server));
  await app.waitForText('Keep home off the map');
  await app.capture('settings-home-area-off');

  await app.press('I’m here');
  await app.waitForText('Home area hidden');
  await page.getByText('Home area hidden').waitFor({ state: 'hidden' });
  await app.capture('settings-home-area-on');

  await app.press('Stop hiding my home area');
  await app.capture('settings-home-area-removal');
  await app.press('Cancel');
  await app.setConnectionType('none');
  await app.capture('settings-home-area-offline');
});
