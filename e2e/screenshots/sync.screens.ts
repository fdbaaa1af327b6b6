import { createServerTrip } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';
import type { Page } from '@playwright/test';

import { test } from './previewApp';
import { LONG_TITLE } from './sampleTexts';

type UploadOutcome = 'accepted' | 'pending' | 'lost' | 'invalid_photo' | 'media_quota_exceeded';

/** Gives the next uploads `outcomes` in order. The last one repeats. */
function setUploadOutcomes(page: Page, outcomes: UploadOutcome[]): Promise<void> {
  return page.evaluate((queue) => {
    const { connectivity } = window.waypostFakes;
    connectivity.setInterceptor(async (request, forward) => {
      if (request.method !== 'PUT' || !request.url.includes('/media/')) return forward();
      const outcome = queue.length > 1 ? queue.shift() : queue[0];
      if (outcome === 'accepted') return forward();
      if (outcome === 'pending') await new Promise(connectivity.subscribe);
      if (outcome === 'pending' || outcome === 'lost')
        throw new TypeError('Network request failed');
      const headers = { 'X-Server-Time': String(Date.now()) };
      return Response.json({ code: outcome }, { status: 422, headers });
    });
  }, outcomes);
}

test('sync status', async ({ app, page }) => {
  const account = await signInTestAccount(app.server);
  await createServerTrip(account, { title: LONG_TITLE });
  await app.open('/', account);
  await app.press(/^Three weeks/);
  await app.setConnectionType('none');
  await app.press('Add Spot');
  await app.press(/^Select day.*20 Jun/);
  await app.press(/^Select day.*19 Jun/);
  await app.press(/^Continue with/);
  await app.press(/^Save all/);
  await app.waitForText('Day 2');
  await app.press('Back');
  await app.press('Profile', 'tab');
  await app.press('Settings');
  await app.waitForText('photos to upload');
  await app.capture('settings-sync-offline');

  await app.press('Upload photos on Wi-Fi only', 'switch');
  await app.setConnectionType('cellular');
  await app.capture('settings-sync-waiting-for-wifi');

  await setUploadOutcomes(page, ['lost']);
  await app.press('Upload photos on Wi-Fi only', 'switch');
  await app.waitForText('will try again');
  await app.capture('settings-sync-retrying');

  await setUploadOutcomes(page, ['invalid_photo', 'media_quota_exceeded']);
  await app.press('Retry now');
  await app.waitForText(/and \d+ more/);
  await app.capture('settings-sync-failed');
  await app.press(/and \d+ more/);
  await app.capture('settings-sync-failed-all');
  await app.press('Close');

  await setUploadOutcomes(page, ['accepted', 'accepted', 'accepted', 'invalid_photo', 'pending']);
  await app.press('Retry now');
  await app.waitForText('1 photo couldn’t be uploaded');
  await app.capture('settings-sync-uploading');

  await app.setConnectionType('none');
  await setUploadOutcomes(page, ['accepted']);
  await app.setConnectionType('wifi');
  await app.press('Retry now');
  await app.waitForText('Everything is synced');
  await app.capture('settings-sync-synced');

  await page.route('**/sync/changes*', (route) => route.abort());
  await app.press('Sync now');
  await app.waitForText('Nothing to upload');
  await app.capture('settings-sync-unreachable');
});
