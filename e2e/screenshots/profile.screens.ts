import { createServerTrip } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';

import { injectTripReadFault } from './databaseFaults';
import { test } from './previewApp';

const WORLD_TOUR = [
  { lat: 43.8563, lon: 18.4131 },
  { lat: 25.2048, lon: 55.2708 },
  { lat: 1.2903, lon: 103.852 },
  { lat: -41.2866, lon: 174.7756 },
  { lat: -13.8333, lon: -171.7667 },
  { lat: 37.7749, lon: -122.4194 },
  { lat: 13.1587, lon: -61.2248 },
  { lat: -34.6131, lon: -58.3772 },
];

test('profile', async ({ app }) => {
  await app.open('/profile');
  await app.waitForText(/^Stamps$/);
  await app.capture('profile-stamps');

  await app.press(/^Portugal/);
  await app.capture('profile-country');
});

test('profile with long names and small countries', async ({ app }) => {
  const displayName = 'Maria da Conceição Featherstonehaugh-Cholmondeley';
  const account = await signInTestAccount(app.server, { displayName });
  const spots = WORLD_TOUR.map((position, index) => ({
    ...position,
    takenAt: new Date(Date.UTC(2023, index, 15)).toISOString(),
  }));
  await createServerTrip(account, { title: 'Around the world', spots });
  await app.open('/profile', account);
  await app.waitForText(/^Stamps$/);
  await app.capture('profile-long-text');
});

test('empty profile', async ({ app }) => {
  await app.open('/profile', await signInTestAccount(app.server));
  await app.waitForText('No stamps yet');
  await app.capture('profile-empty');
});

test('profile while loading', async ({ app, page }) => {
  await injectTripReadFault(page, 'hang');
  await app.open('/profile');
  await app.waitForText('View web portfolio');
  await app.capture('profile-loading');
});

test('profile after a failed read', async ({ app, page }) => {
  await injectTripReadFault(page, 'fail');
  await app.open('/profile');
  await app.waitForText('That didn’t load');
  await app.capture('profile-error');
});
