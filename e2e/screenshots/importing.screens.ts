import { createServerTrip, type TripFields } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';
import { buildLibraryPhoto } from '@dev/testing/testPhotos';

import { type PreviewApp, test } from './previewApp';

async function openEmptyTrip(app: PreviewApp, fields?: TripFields): Promise<void> {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account, { title: 'Portugal', ...fields });
  await app.open(`/trips/${trip.id}`, account);
}

test('library and Describe', async ({ app, page }) => {
  await openEmptyTrip(app);
  await app.press('Add Spot');
  await app.waitForText('Select day');
  await app.capture('library-grid');
  await app.press(/^Select day.*20 Jun/);
  await app.capture('library-selected');

  await app.press(/^Deselect day/);
  await app.press(/^Select day.*16 Jun/);
  await app.press(/^Select day.*18 Jun/);
  await app.press(/^Continue with/);
  await app.waitForText('Apply');
  await app.capture('editor-importing');
  await app.press('Apply');
  await app.waitForText('Sintra, Portugal');
  await app.press('Next photo');
  await app.press('Warm', 'radio');
  await app.press('Apply');
  await app.waitForText('Describe');
  await app.capture('describe-located');
  await app.press('Leave this photo out');
  await app.capture('describe-leave-out');
  await app.press('Cancel');

  await app.press('Photo 4');
  await app.fillField('Description', 'Lost in Sintra again, and glad of it.');
  await app.waitForText('Near Sintra');
  await app.capture('describe-no-location');
  await app.press('Photo 8');
  await app.capture('describe-no-date');
  await app.fillField('Description', 'Steps, tiles and one more custard tart. '.repeat(26));
  await app.capture('describe-too-long');
  await app.fillField('Description', '');
  await app.press('Back');
  await app.capture('describe-discard');
  await app.press('Keep editing');

  await app.press('Save all');
  await app.capture('describe-check-dates');
  await app.press('Use its neighbour’s time');
  await app.capture('describe-check-locations');
  await app.press('Use the nearest photo’s location');

  await app.press('Add Spot');
  await app.press(/Already added/, 'checkbox');
  await app.capture('library-add-again');
  await app.press('Add again');
  await page.getByText('17 Jun').last().scrollIntoViewIfNeeded();
  await app.capture('library-already-added');
});

test('time zone offer, progress and failures', async ({ app, page }) => {
  await openEmptyTrip(app, { timeZone: 'America/New_York' });
  const takenAt = '2025-06-20T22:00:00+01:00';
  const failingPhotos = [
    buildLibraryPhoto({ takenAt }, { fileName: 'IMG_4127.HEIC', isInCloud: true }),
    buildLibraryPhoto({ takenAt }, { fileName: 'DSC_0042.JPG', fileUri: 'data:,truncated' }),
  ];
  await page.evaluate((photos) => {
    window.waypostFakes.photoLibrary.addPhotos(photos);
    window.waypostFakes.photoLibrary.isCloudReachable = false;
  }, failingPhotos);
  await app.press('Add Spot');
  await app.press(/^Select day/);
  await app.press(/^Continue with/);
  await app.waitForText('Switch this trip');
  await app.capture('library-time-zone-offer');

  await app.press('Use Lisbon time');
  await app.press(/^Save all/);
  await app.waitForText('couldn’t be added');
  await app.capture('library-failures');

  await app.press('Done');
  await app.press('Add Spot');
  await app.press(/^Select day.*19 Jun/);
  await app.press(/^Continue with/);
  await app.waitForText('Apply');
  // The request for the last photo never ends, which holds the progress at 2 of 3.
  await page.route('**/photo-library/IMG_20250619_205500', () => undefined);
  await app.press(/^Save all/);
  await app.waitForText('2 of 3');
  await app.capture('library-saving');
});

test('photo access', async ({ app, page }) => {
  async function reopenLibrary(status: 'denied' | 'limited' | 'undetermined'): Promise<void> {
    await app.press('Camera', 'tab');
    await page.evaluate(
      (value) => window.waypostFakes.photoLibrary.permission.setStatus(value),
      status,
    );
    await app.press('Library', 'tab');
  }

  const listRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/photo-library', (route) => resolve(() => route.abort()), { times: 1 });
  });
  await openEmptyTrip(app);
  await app.press('Add Spot');
  await app.capture('library-loading');
  const abortListRequest = await listRequest;
  await abortListRequest();
  await app.capture('library-error');

  await reopenLibrary('undetermined');
  await app.capture('library-permission');
  await reopenLibrary('denied');
  await app.capture('library-denied');
  await reopenLibrary('limited');
  await app.waitForText('No photos here');
  await app.capture('library-empty');
  await app.press('Choose more');
  await app.waitForText('Select day');
  await app.capture('library-limited');
});

test('full trip', async ({ app }) => {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account, { spots: Array.from({ length: 1000 }, () => ({})) });
  await app.open(`/trips/${trip.id}/add`, account);
  await app.waitForText('This trip is full');
  await app.capture('library-trip-full');
});

test('camera', async ({ app, page }) => {
  await openEmptyTrip(app);
  await app.press('Add Spot');
  await app.press('Camera', 'tab');
  await app.capture('camera-permission');
  await page.evaluate(() => (window.waypostFakes.camera.isAvailable = false));
  await app.press('Allow camera access');
  await app.capture('camera-error');

  await page.evaluate(() => (window.waypostFakes.camera.isAvailable = true));
  await app.press('Try again');
  await app.capture('camera-viewfinder');
  await app.press('Flip camera');
  await app.press('Take photo');
  await app.capture('camera-captured');

  await page.evaluate(() => window.waypostFakes.camera.permission.setStatus('denied'));
  await app.press('Retake');
  await app.capture('camera-denied');
});

test('questions before unsaved work is dropped', async ({ app, page }) => {
  await openEmptyTrip(app);
  await app.press('Add Spot');
  await app.press('Camera', 'tab');
  await app.press('Allow camera access');
  await app.press('Take photo');
  await app.waitForText('Use photo');
  await app.press('Library', 'tab');
  await app.press(/^Select day.*19 Jun/);
  await app.press(/^Continue with/);
  await app.capture('library-discard-capture');

  await app.press('Discard and continue');
  await app.press('Warm', 'radio');
  await app.capture('editor-importing-edited');
  await app.press('Apply');
  await app.press(/^Edit$/);
  await app.press('Apply');
  await app.capture('editor-importing-revert');

  await app.press('Cancel');
  await page.evaluate(() => (window.waypostFakes.files.getAvailableBytes = () => 0));
  await app.press(/^Save all/);
  await app.press('Done');
  await app.capture('library-failures-discard');
});
