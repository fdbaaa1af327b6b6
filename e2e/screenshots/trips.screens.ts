import { signInTestAccount } from '@dev/testing/testAccount';

import { suspendRequests } from './networkFaults';
import { test } from './previewApp';
import { LONG_TITLE } from './sampleTexts';

test('my trips', async ({ app }) => {
  await app.open('/');
  await app.waitForText('48 spots');
  await app.capture('my-trips-list');
});

test('my trips while the first sync is pending, then failed', async ({ app, page }) => {
  const failRequests = await suspendRequests(page, '**/sync/changes*');
  await app.open('/');
  await app.waitForText('My Trips');
  await app.capture('my-trips-loading');

  failRequests();
  await app.waitForText('We couldn’t check');
  await app.capture('my-trips-offline');
});

test('first trip', async ({ app }) => {
  await app.open('/', await signInTestAccount(app.server));
  await app.waitForText('No trips yet');
  await app.capture('my-trips-empty');

  await app.press('Create a trip');
  await app.capture('trip-form-new');
  await app.press('Save trip');
  await app.capture('trip-form-error');

  await app.fillField('Title', LONG_TITLE);
  await app.press(/London time/);
  await app.fillField('Search a city or country', 'port');
  await app.capture('trip-form-time-zone');
  await app.press(/Lisbon, Portugal/);

  await app.press('Close');
  await app.capture('trip-form-discard');
  await app.press('Keep editing');
  await app.press('Save trip');
  await app.waitForText('Synced');
  await app.capture('my-trips-long-title');
});

test('editing a trip', async ({ app }) => {
  await app.open('/');
  await app.press(/48 spots/);
  await app.press('More');
  await app.press('Edit trip');
  await app.capture('trip-form-edit');

  await app.press('Delete trip');
  await app.capture('trip-form-delete');
});
