import { signInTestAccount } from '@dev/testing/testAccount';

import { test } from './previewApp';

test('my trips', async ({ app }) => {
  await app.open('/');
  await app.waitForText('48 spots');
  await app.capture('my-trips-list');
});

test('my trips while the first sync is pending, then failed', async ({ app, page }) => {
  const pullRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/sync/changes*', (route) => resolve(() => route.abort()));
  });
  await app.open('/');
  await app.waitForText('My Trips');
  await app.capture('my-trips-loading');

  const abortPull = await pullRequest;
  await abortPull();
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

  await app.fillField(
    'Title',
    'Three weeks of trains, ferries and very long walks from Lisbon to the Lofoten',
  );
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
