import { BELEM } from '@dev/testing/positions';
import { createServerTrip, type SpotFields, uploadServerPhoto } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';
import type { Page } from '@playwright/test';

import { getDistanceKm, hasPosition } from '@/lib/geometry';

import { suspendRequests } from './networkFaults';
import { type PreviewApp, test } from './previewApp';

const DESCRIPTION =
  'Warm custard tarts by the river at sunset. Come after six, when the coaches have gone. ';

interface SamplePhoto {
  id: string;
  width: number;
  height: number;
  lat: number | null;
  lon: number | null;
}

/** Returns the photo of the sample library that was taken nearest to Belém. */
async function downloadSamplePhoto(app: PreviewApp) {
  const libraryUrl = `${app.server.fakesUrl}/photo-library`;
  const photos = (await (await fetch(libraryUrl)).json()) as SamplePhoto[];
  const { id, width, height } = photos
    .filter(hasPosition)
    .sort((left, right) => getDistanceKm(left, BELEM) - getDistanceKm(right, BELEM))[0]!;
  const jpeg = new Uint8Array(await (await fetch(`${libraryUrl}/${id}`)).arrayBuffer());
  return { jpeg, width, height };
}

/** Opens the first spot of a new account's trip. The second spot has no location. */
async function openSpot(app: PreviewApp, fields: SpotFields = {}): Promise<void> {
  const account = await signInTestAccount(app.server);
  const { jpeg, ...size } = await downloadSamplePhoto(app);
  const media = { originalMediaKey: await uploadServerPhoto(account, jpeg), ...size };
  const trip = await createServerTrip(account, {
    spots: [{ ...media, ...BELEM, description: DESCRIPTION, ...fields }, media],
  });
  await app.open(`/trips/${trip.id}/spots/${trip.spots[0]!.id}`, account);
  await app.waitForText('1 of 2');
}

async function dragElement(page: Page, label: string | RegExp, x: number, y: number) {
  const box = (await page.getByLabel(label, { exact: true }).boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x + x, center.y + y, { steps: 8 });
  await page.mouse.up();
}

async function pinchOut(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (let radius = 30; radius <= 120; radius += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 220 + offset, y: 400 })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('spot detail', async ({ app, page }) => {
  await openSpot(app);
  await app.capture('spot-detail-default');

  await app.press('View full screen');
  await app.capture('spot-detail-full-screen');
  await pinchOut(page);
  await app.capture('spot-detail-zoomed');
  await app.press('Exit full screen');

  await app.press('More');
  await app.capture('spot-detail-menu');
  await app.press('Delete spot');
  await app.capture('spot-detail-delete');
  await app.press('Cancel');

  await app.press(/City name/);
  await app.capture('spot-detail-city');
  await app.press('Close');

  await page.evaluate(() => window.waypostFakes.location.permission.setStatus('denied'));
  await app.press(/38.6916° N/);
  await app.press('I’m here');
  await app.capture('spot-detail-location-denied');
  await app.press('Close');

  await dragElement(page, /^Photo:/, -260, 0);
  await app.waitForText('2 of 2');
  await app.capture('spot-detail-empty');
  await app.press('Add a location');
  await app.capture('spot-detail-location');
});

test('spot detail with the longest texts, edited offline', async ({ app }) => {
  await openSpot(app, {
    cityOverride:
      'Santa Maria de Belém e São Francisco Xavier, down by the river and the old tower',
    utcOffsetMinutes: 330,
  });
  await app.setConnectionType('none');

  await app.press(/1 May 2024/);
  await app.capture('spot-detail-time');
  await app.press('Close');

  await app.press(/Warm custard tarts/);
  await app.fillField('Description', DESCRIPTION.repeat(11));
  await app.capture('spot-detail-description');
  await app.press('Save');
  await app.capture('spot-detail-long-offline');
});

test('spot detail whose photo fails to load', async ({ app, page }) => {
  await page.route('**/media/*', (route) => route.abort());
  await openSpot(app);
  await app.capture('spot-detail-photo-failed');
});

test('spot detail of a deleted spot', async ({ app }) => {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account);
  await app.open(`/trips/${trip.id}/spots/${crypto.randomUUID()}`, account);
  await app.waitForText('Spot not found');
  await app.capture('spot-detail-missing');
});

test('editor', async ({ app, page }) => {
  await openSpot(app);
  await app.press('Edit photo');
  await app.press('Warm', 'radio');
  await app.capture('editor-filters');

  await app.press('Adjust', 'tab');
  await dragElement(page, 'Contrast', 30, 0);
  await app.capture('editor-adjust');

  await app.press('Crop', 'tab');
  await dragElement(page, 'Top left corner', 70, 50);
  await app.capture('editor-crop');
  await app.press('Rotate');
  await app.capture('editor-rotated');

  await app.press('Filters', 'tab');
  await app.press('Close');
  await app.capture('editor-discard');
  await app.press('Keep editing');
  await app.press('Apply');
  await app.press('View full screen');
  await app.capture('spot-detail-edited');
  await app.press('Exit full screen');

  await app.press('Edit photo');
  await app.waitForText('Restore last edit');
  await app.capture('editor-reopened');
  await app.press('Apply');
  await app.capture('editor-revert');
});

test('editor while the original downloads, then fails to', async ({ app, page }) => {
  await openSpot(app);
  await page.waitForLoadState('networkidle');
  const failRequests = await suspendRequests(page, '**/media/*');
  await app.press('Edit photo');
  await app.capture('editor-loading');

  failRequests();
  await app.waitForText('No connection');
  await app.capture('editor-offline');
});
