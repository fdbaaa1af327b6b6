import { signInTestAccount } from '@dev/testing/testAccount';

import { suspendRequests } from './networkFaults';
import { test } from './previewApp';

const METHODS_URL = '**/me/sign-in-methods';

test('settings and its sheets', async ({ app, page }) => {
  await app.open('/settings');
  await app.waitForText('Everything is synced');
  await app.capture('settings-top');
  await page.getByText(/^Waypost \d/).scrollIntoViewIfNeeded();
  await app.capture('settings-bottom');
  await app.press(/^Appearance/);
  await app.capture('settings-appearance');
  await app.press('Close');
  await app.press('Sign out');
  await app.capture('settings-sign-out');
  await app.press('Cancel');
  await app.press('Delete account');
  await app.capture('settings-delete-account');
  await app.press('Keep my account');
  await app.press('Data credits');
  await app.capture('settings-credits');
});

test('edit the profile', async ({ app }) => {
  await app.open('/settings/profile');
  await app.waitForText('Remove photo');
  await app.capture('settings-profile');
  await app.fillField('Display name', 'Maya Wilhelmina Lindqvist-Featherstonehaugh Junior');
  await app.fillField('Handle', 'maya lindqvist');
  await app.press('Save');
  await app.capture('settings-profile-error');
});

test('sign-in methods', async ({ app }) => {
  await app.open('/settings/sign-in-methods', await signInTestAccount(app.server));
  await app.press('Add a passkey');
  await app.waitForText(/^Added /);
  await app.capture('settings-methods');
  await app.press(/^Remove E-mail/);
  await app.capture('settings-methods-remove');
});

test('sign-in methods that load, fail and crash', async ({ app, page }) => {
  const failRequests = await suspendRequests(page, METHODS_URL);
  await app.open('/settings/sign-in-methods');
  await app.waitForText('Add a passkey');
  await app.capture('settings-methods-loading');
  failRequests();
  await app.waitForText('No connection');
  await app.capture('settings-methods-offline');
  await page.route(METHODS_URL, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );
  await app.press('Try again');
  await app.waitForText('We took a wrong turn');
  await app.capture('settings-crash');
  await app.press('Back to Waypost');
  await app.waitForText('My Trips');
});

test('export', async ({ app, page }) => {
  await app.open('/settings/export');
  await app.waitForText('Take it all with you');
  await app.capture('settings-export');
  await app.setConnectionType('none');
  await app.capture('settings-export-offline');
  await page.evaluate(() => {
    window.waypostFakes.connectivity.setConnectionType('wifi');
    window.waypostFakes.files.setAvailableBytes(1);
  });
  await app.press('Export');
  await app.waitForText('There isn’t enough space');
  await app.capture('settings-export-error');
  await page.evaluate(() => window.waypostFakes.files.setAvailableBytes(1e12));
  await app.press('Try again');
  await app.waitForText('Your export is ready');
  await app.capture('settings-export-ready');
});

test('export in progress', async ({ app, page }) => {
  await app.open('/settings/export');
  await page.evaluate(() => {
    window.waypostFakes.fileExporter.downloadArchive = (_url, { onProgress }) =>
      new Promise(() => onProgress({ bytesWritten: 540e6, totalBytes: 1.4e9 }));
  });
  await app.press('Export');
  await app.waitForText('540 MB');
  await app.capture('settings-export-progress');
});
