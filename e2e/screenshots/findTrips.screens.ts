import { createServerTrip } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';

import { type PreviewApp, test } from './previewApp';

async function openWithNewAccount(app: PreviewApp): Promise<void> {
  await app.open('/', await signInTestAccount(app.server));
  await app.waitForText('No trips yet');
}

test('from the proposals to a mapped trip', async ({ app, page }) => {
  await openWithNewAccount(app);
  await app.capture('find-trips-entry');
  await app.press('Find my trips');
  await app.waitForText('Amsterdam & Copenhagen');
  await app.capture('find-trips-proposals');

  await app.press(/Amsterdam & Copenhagen/);
  await app.waitForText('Choose photos');
  await app.capture('find-trips-review');

  await page.evaluate(() => {
    const { imageProcessor } = window.waypostFakes;
    const { decodeImage } = imageProcessor;
    const resumed = new Promise((resolve) => window.addEventListener('resume-import', resolve));
    let callCount = 0;
    imageProcessor.decodeImage = async (...parameters) => {
      callCount += 1;
      if (callCount > 4) await resumed;
      return decodeImage(...parameters);
    };
  });
  await app.press(/^Create trip/);
  await app.waitForText(/^[1-9] of 9/);
  await app.capture('find-trips-importing');

  await page.evaluate(() => window.dispatchEvent(new Event('resume-import')));
  await app.waitForText('All days');
  await app.capture('find-trips-created');
  await app.press('Back');
  await app.waitForText('Already in My Trips');
  await app.capture('find-trips-existing');
});

test('scan in progress', async ({ app, page }) => {
  await openWithNewAccount(app);
  await page.evaluate(() => {
    const { photoLibrary } = window.waypostFakes;
    const { getAssetPosition } = photoLibrary;
    photoLibrary.getAssetPosition = (assetId) =>
      assetId.startsWith('IMG_20250620') ? new Promise(() => undefined) : getAssetPosition(assetId);
  });
  await app.press('Find my trips');
  await app.waitForText('Going through');
  await app.capture('find-trips-scanning');
});

test('offline, with photos that cannot be read', async ({ app, page }) => {
  await openWithNewAccount(app);
  await page.evaluate(() => {
    const { connectivity, photoLibrary } = window.waypostFakes;
    connectivity.setConnectionType('none');
    photoLibrary.getAssetFileUri = () => Promise.reject(new Error('asset file is missing'));
  });
  await app.press('Find my trips');
  await app.waitForText('Trip in Jun 2025');
  await app.capture('find-trips-offline');

  await app.press(/Trip in Oct 2024/);
  await app.press(/^Create trip/);
  await app.waitForText('couldn’t be added');
  await app.capture('find-trips-import-failed');
});

test('every trip exists', async ({ app }) => {
  const account = await signInTestAccount(app.server);
  await createServerTrip(account, {
    title: 'Up the Atlantic coast from Lisbon to Porto by slow train, bus and borrowed bike',
    spots: [{ takenAt: '2025-06-15T10:00:00.000Z' }],
  });
  await createServerTrip(account, {
    title: 'Canals and harbours',
    spots: [{ takenAt: '2024-10-19T10:00:00.000Z' }],
  });
  await app.open('/find-trips', account);
  await app.waitForText('You’re up to date');
  await app.capture('find-trips-up-to-date');
});

test('states without proposals', async ({ app, page }) => {
  async function captureScan(name: string, expectedText: string): Promise<void> {
    await app.press('Find my trips');
    await app.waitForText(expectedText);
    await app.capture(name);
    await app.press('Back');
  }

  await openWithNewAccount(app);
  await page.evaluate(() => {
    window.waypostFakes.photoLibrary.getAssetPosition = async () => ({ lat: 51.45, lon: -2.59 });
  });
  await captureScan('find-trips-empty', 'No trips found');

  await page.evaluate(() => {
    window.waypostFakes.photoLibrary.getAssetPosition = async () => null;
  });
  await captureScan('find-trips-no-locations', 'Your photos don’t say where');

  await page.evaluate(() => window.waypostFakes.photoLibrary.permission.setStatus('limited'));
  await captureScan('find-trips-limited', 'No photos to look through');

  await page.evaluate(() => window.waypostFakes.photoLibrary.permission.setStatus('denied'));
  await captureScan('find-trips-denied', 'Photo access is off');

  await page.evaluate(() => {
    const { photoLibrary } = window.waypostFakes;
    photoLibrary.permission.setStatus('granted');
    photoLibrary.listAssets = () => Promise.reject(new Error('library is unavailable'));
  });
  await captureScan('find-trips-error', 'That didn’t load');
});
