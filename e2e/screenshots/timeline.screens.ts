import { createServerTrip } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';

import type { ApiSchemas } from '@/lib/api/types';

import { injectTripReadFault } from './databaseFaults';
import { type PreviewApp, test } from './previewApp';
import { LONG_TITLE } from './sampleTexts';

const LONG_PRESS_DURATION_MS = 900;
const ROW_NAME = /^\d\d:\d\d/;

async function openSeededTrip(app: PreviewApp): Promise<void> {
  await app.open('/');
  await app.press(/48 spots/);
  await app.waitForText('Day 1');
}

test('timeline', async ({ app, page }) => {
  await openSeededTrip(app);
  await app.capture('timeline-days');

  await app.press('More');
  await app.capture('timeline-menu');
  await app.press('Close');

  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 700);
  await app.capture('timeline-scrolled');
});

test('reordering offline', async ({ app, page }) => {
  await openSeededTrip(app);
  // Offline, the edits never reach the seeded traveller's shared trip.
  await app.setConnectionType('none');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 330);

  const secondRow = page.getByRole('button', { name: ROW_NAME }).nth(1);
  await secondRow.hover();
  const { x, y, width, height } = (await secondRow.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + width / 2, y - height * 0.3, { steps: 10 });
  await page.screenshot({ path: 'screenshots/timeline-dragging.png' });
  await page.mouse.up();

  await app.waitForText('Sort by time');
  await app.capture('timeline-reordered-offline');
});

test('selection', async ({ app }) => {
  await openSeededTrip(app);
  await app.press('More');
  await app.press(/Select spots/);
  await app.press('All of Day 1', 'checkbox');
  await app.press(ROW_NAME, 'checkbox');
  await app.capture('timeline-selection');

  await app.press('Shift time');
  await app.press('One hour later');
  await app.press('One hour later');
  await app.capture('timeline-shift-time');
  await app.press('Close');

  await app.press('Set location');
  await app.capture('timeline-set-location');
  await app.press('Close');

  await app.press('Delete');
  await app.capture('timeline-delete-spots');
});

test('empty trip', async ({ app }) => {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account);
  await app.open(`/trips/${trip.id}`, account);
  await app.waitForText('No spots yet');
  await app.capture('timeline-empty');
});

test('unpublished trip with long texts', async ({ app, page }) => {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account, {
    title: LONG_TITLE,
    summary: 'We set off with two rucksacks and no plan at all. '.repeat(10),
    visibility: 'public',
    spots: [
      {
        description: 'The night train was late, so we walked the length of the platform.\n'.repeat(
          14,
        ),
        cityOverride: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
        lat: 53.22,
        lon: -4.2,
        utcOffsetMinutes: 330,
      },
      { lat: 68.23, lon: 14.57 },
      {},
    ],
  });
  await page.route('**/sync/changes*', async (route) => {
    const response = await route.fetch();
    const changes = (await response.json()) as { trips: ApiSchemas['TripOutput'][] };
    for (const pulledTrip of changes.trips) pulledTrip.unpublishedAt = '2024-06-02T00:00:00.000Z';
    await route.fulfill({ response, json: changes });
  });
  await app.open(`/trips/${trip.id}`, account);
  await app.waitForText('has unpublished');
  await app.capture('timeline-unpublished');

  await page.getByText('No location').scrollIntoViewIfNeeded();
  await app.capture('timeline-long-text');
});

test('timeline of a deleted trip', async ({ app }) => {
  await app.open(`/trips/${crypto.randomUUID()}`);
  await app.waitForText('Trip not found');
  await app.capture('timeline-not-found');
});

test('timeline while loading', async ({ app, page }) => {
  await injectTripReadFault(page, 'hang');
  await app.open(`/trips/${crypto.randomUUID()}`);
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await app.capture('timeline-loading');
});

test('timeline after a failed read', async ({ app, page }) => {
  await injectTripReadFault(page, 'fail');
  await app.open(`/trips/${crypto.randomUUID()}`);
  await app.waitForText('That didn’t load');
  await app.capture('timeline-error');
});
