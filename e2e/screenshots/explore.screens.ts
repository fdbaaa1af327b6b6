import { createServerTrip } from '@dev/testing/serverTrips';
import { signInTestAccount } from '@dev/testing/testAccount';

import { suspendRequests } from './networkFaults';
import { type PreviewApp, test } from './previewApp';
import { LONG_TITLE } from './sampleTexts';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de Sá';

async function createLongTextTrip(app: PreviewApp) {
  const author = await signInTestAccount(app.server, { displayName: LONG_NAME });
  const trip = await createServerTrip(author, { title: LONG_TITLE, visibility: 'unlisted' });
  return { author, trip };
}

for (const [name, path, apiPath] of [
  ['explore', '/explore', '/explore*'],
  ['saved', '/saved', '/saved-trips*'],
  ['public-trip', '/t/any', '/*-trips/any'],
  ['settings-blocked', '/settings/blocked', '/blocks'],
] as const) {
  test(`${name} while its request is pending, then failed`, async ({ app, page }) => {
    const failRequests = await suspendRequests(page, app.server.apiUrl + apiPath);
    await app.open(path);
    await page.getByLabel('Loading').filter({ visible: true }).first().waitFor();
    await app.capture(`${name}-loading`);

    failRequests();
    await app.waitForText('No connection');
    await app.capture(`${name}-error`);
  });
}

test('explore', async ({ app }) => {
  await app.open('/explore');
  await app.waitForText('Paris to the Aegean');
  await app.press('Most saved');
  await app.capture('explore-list');

  await app.fillField('Search a city or country', 'Atlantis');
  await app.waitForText('No trips found');
  await app.capture('explore-no-results');

  await app.setConnectionType('none');
  await app.fillField('Search a city or country', 'portu');
  await app.waitForText('My Portugal');
  await app.capture('explore-offline');
});

test('public trip', async ({ app, page }) => {
  await app.open('/explore');
  await app.press(/Up the Red Centre/, 'link');
  await app.waitForText('See their trips');
  await app.capture('public-trip-timeline');

  await app.press(/See their trips/, 'link');
  await app.waitForText('Traveller');
  await app.capture('explore-author');
  await app.press('Back');

  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 520);
  await app.capture('public-trip-days');
  await app.press(/, Australia/);
  await app.waitForText('Open in Maps');
  await app.capture('public-trip-spot');
  await app.press('Show on the map');
  await app.capture('public-trip-map');
});

test('saving', async ({ app, page }) => {
  await app.open('/saved', await signInTestAccount(app.server));
  await app.waitForText('Save trips from Explore');
  await app.capture('saved-empty');

  await app.press('Go to Explore');
  await app.press('Save Paris to the Aegean');
  await app.press('Save Autumn in Japan');
  await app.press('Saved', 'tab');
  await app.capture('saved-list');
  await app.press('Remove Paris to the Aegean from Saved');
  await app.capture('saved-undo');
  await page.getByText('Removed from Saved').waitFor({ state: 'hidden' });

  await app.press(/Autumn in Japan/, 'link');
  await app.waitForText('See their trips');
  await app.setConnectionType('none');
  await app.capture('public-trip-offline');
  await app.press('Back');
  await app.capture('saved-offline');
});

test('reporting and blocking, with the longest texts', async ({ app }) => {
  const { trip } = await createLongTextTrip(app);
  const reader = await signInTestAccount(app.server);
  await reader.api.PUT('/saved-trips/{shareSlug}', { params: { path: trip } });
  await app.open('/saved', reader);
  await app.waitForText(LONG_TITLE);
  await app.capture('saved-long-title');
  await app.press(/Three weeks/, 'link');
  await app.waitForText('See their trips');
  await app.capture('public-trip-empty');

  await app.press('More');
  await app.capture('public-trip-menu');
  await app.press('Report this trip');
  await app.capture('public-trip-report-reason');
  await app.press('Spam or advertising');
  await app.capture('public-trip-report-details');
  await app.press('Close');

  await app.press('More');
  await app.press(`Block ${LONG_NAME}`);
  await app.capture('public-trip-block');
  await app.press('Block');
  await app.waitForText('Save trips from Explore');

  await app.open('/settings/blocked', reader);
  await app.waitForText(LONG_NAME);
  await app.capture('settings-blocked-list');
  await app.press(`Unblock ${LONG_NAME}`);
  await app.waitForText('You haven’t blocked anyone');
  await app.capture('settings-blocked-empty');
});

test('a blocked author', async ({ app }) => {
  const { author } = await createLongTextTrip(app);
  const reader = await signInTestAccount(app.server);
  await reader.api.PUT('/blocks/{userId}', { params: { path: { userId: author.user.id } } });
  await app.open(`/u/${author.user.handle}`, reader);
  await app.waitForText('You’ve blocked this traveller');
  await app.capture('explore-author-blocked');
});

test('an own link and a closed link', async ({ app }) => {
  const { author, trip } = await createLongTextTrip(app);
  await app.open(`/t/${trip.shareSlug}`, author);
  await app.waitForText('This is your trip');
  await app.capture('public-trip-own');

  await app.open('/t/closed', author);
  await app.waitForText('This trip isn’t available');
  await app.capture('public-trip-unavailable');
  await app.press('Go to Explore');
  await app.waitForText('Most saved');
});
