import { TOKYO } from '@dev/testing/positions';
import { createServerTrip } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';

import { test } from './previewApp';

const MADRID = { lat: 40.4168, lon: -3.7038 };
const HONOLULU = { lat: 21.3069, lon: -157.8583, description: 'Shave ice after the long flight.' };

test('route, day and replay', async ({ app, page }) => {
  await app.open('/');
  await app.press(/Portugal by Train/);
  await app.press('Map', 'tab');
  await app.waitForText('All days');
  await app.capture('map-route');

  await app.press(/^Lisbon, Portugal, \d+ spots/);
  await app.capture('map-cluster-expanded');
  await app.press('Day 3');
  await app.capture('map-day');

  await app.press('All days');
  await app.press('Replay the route');
  await app.press('Pause');
  await app.press('Next stop');
  await app.press('Next stop');
  await app.capture('replay-paused');
  const nextCityMarker = page.getByRole('button', { name: 'Nazaré, Portugal, 1 spot' });
  while (!(await nextCityMarker.isVisible())) await app.press('Next stop');
  await app.capture('replay-long-leg');

  await app.press('Close replay');
  await app.setConnectionType('none');
  await page.mouse.move(340, 300);
  await page.mouse.wheel(0, 300);
  await page.mouse.down();
  await page.mouse.move(280, 320);
  await page.mouse.up();
  await app.capture('map-offline');
});

test('across the Pacific', async ({ app }) => {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account, {
    title: 'Three weeks of trains, ferries and very long flights from Tokyo to the islands',
    spots: [TOKYO, HONOLULU, HONOLULU, HONOLULU, {}],
  });
  await app.open(`/trips/${trip.id}?view=map&spotId=${trip.spots[1]!.id}`, account);
  await app.waitForText('without location');
  await app.capture('map-focused-spot');
  await app.press('Show the whole route');
  await app.capture('map-pacific');
  await app.press(/^Honolulu.*3 spots/);
  await app.capture('map-cluster-list');
});

test('no located spot', async ({ app }) => {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account, { spots: [{}] });
  await app.open(`/trips/${trip.id}?view=map`, account);
  await app.waitForText('No route yet');
  await app.capture('map-empty');
});

test('position picker', async ({ app, page }) => {
  const account = await signInTestAccount(app.server);
  const trip = await createServerTrip(account, { spots: [{}] });
  await app.open(`/trips/${trip.id}/spots/${trip.spots[0]!.id}`, account);
  await app.press('Add a location');
  await app.press('Pick on map');
  await app.capture('map-picker-world');

  await page.evaluate((position) => window.waypostFakes.maps.getView().onPress?.(position), MADRID);
  await app.press('Zoom in');
  await app.press('Zoom in');
  await app.waitForText('Spain');
  await app.capture('map-picker-place');
});

test('failed map', async ({ app, page }) => {
  await app.open('/');
  await page.evaluate(() => {
    window.waypostFakes.maps.renderError = new Error('map view failed');
  });
  await app.press(/Portugal by Train/);
  await app.press('Map', 'tab');
  await app.capture('map-error');
});
