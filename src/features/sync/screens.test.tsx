import { press, renderApp, screen } from '@dev/jest/renderApp';
import { startSyncClient, startSyncClientWithTrip } from '@dev/jest/syncHarness';
import { createServerTrip } from '@dev/testing/serverTrips';
import { buildServerResponse } from '@dev/testing/syncSimulation/networkFaults';
import { addTinySpot } from '@dev/testing/tinyPhotos';
import { Image } from 'expo-image';
import { fireEvent } from 'expo-router/testing-library';

import { updateTrip } from '@/lib/journal/tripEdits';

const STORAGE_FULL_REASON = 'Your Waypost storage is full. Delete some photos to make room.';

/** Returns the function that makes the server accept photos again. */
async function openSettingsWithRefusedPhotos(photoCount) {
  const { phone, scope, network, trip } = await startSyncClientWithTrip();
  for (let index = 0; index < photoCount; index += 1) await addTinySpot(scope, trip.id);
  const acceptPhotos = network.handleRequests(/^PUT \/media/, async () =>
    buildServerResponse(413, { code: 'media_quota_exceeded' }),
  );
  renderApp(phone, '/settings');
  return acceptPhotos;
}

test('counts the photos and edits that wait offline', async () => {
  const { phone, scope, engine, trip } = await startSyncClientWithTrip();
  await engine.pull();
  await addTinySpot(scope, trip.id);
  await addTinySpot(scope, trip.id);
  await updateTrip(scope, trip.id, { title: 'Porto Week' });
  phone.connectivity.setConnectionType('none');

  renderApp(phone, '/settings');

  expect(await screen.findByText(/^1 edit waiting · last synced /)).toBeOnTheScreen();
  expect(screen.getByText('2 photos to upload')).toBeOnTheScreen();
});

test('lists the first failed items with their reason, and counts the rest', async () => {
  await openSettingsWithRefusedPhotos(6);

  await screen.findByText('6 photos couldn’t be uploaded');

  expect(screen.getAllByText(STORAGE_FULL_REASON)).toHaveLength(3);
  expect(screen.getByText('and 3 more')).toBeOnTheScreen();
});

test('the count of further failures opens the list of all of them', async () => {
  await openSettingsWithRefusedPhotos(6);

  await press('and 3 more');

  const cardRowCount = 3;
  expect(
    await screen.findAllByText(STORAGE_FULL_REASON, { includeHiddenElements: true }),
  ).toHaveLength(cardRowCount + 6);
});

test('"Retry now" resends an item after a permanent error', async () => {
  const acceptPhotos = await openSettingsWithRefusedPhotos(1);
  await screen.findByText('Photo · Lisbon Week');
  acceptPhotos();

  await press('Retry now');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('with "Upload photos on Wi-Fi only", photos wait on cellular', async () => {
  const { phone, scope, trip } = await startSyncClientWithTrip();
  await addTinySpot(scope, trip.id);
  phone.connectivity.setConnectionType('none');
  renderApp(phone, '/settings');

  const wifiSwitch = await screen.findByRole('switch', {
    name: 'Upload photos on Wi-Fi only',
    checked: false,
  });
  fireEvent(wifiSwitch, 'valueChange', true);
  phone.connectivity.setConnectionType('cellular');

  expect(
    await screen.findByText('Your photos will upload when you’re on Wi-Fi.'),
  ).toBeOnTheScreen();
});

test('does not claim that everything is synced when the pull fails', async () => {
  const { phone, network } = await startSyncClient();
  network.failRequests(/^GET \/sync/, 'lostRequest');

  renderApp(phone, '/settings');

  expect(await screen.findByText('Nothing to upload')).toBeOnTheScreen();
});

test('a cold start in airplane mode shows pulled trips with their thumbnails', async () => {
  const { account, phone, scope, engine } = await startSyncClient();
  await createServerTrip(account, { spots: [{}] });
  await engine.pull();
  await engine.downloadThumbnails();
  await scope.close();
  phone.connectivity.setConnectionType('none');

  renderApp(phone);

  await screen.findByText(/1 spot/);
  const [thumbnailPath] = phone.files.listPaths();
  const cover = screen.getByRole('button', { name: /^Lisbon Week/ }).findByType(Image);
  expect(cover.props.placeholder).toEqual({ uri: phone.files.getUri(thumbnailPath) });
});

test('an expired session leads to Sign in', async () => {
  const { account, phone } = await startSyncClientWithTrip();
  await account.api.POST('/auth/logout');

  renderApp(phone);

  expect(await screen.findByRole('button', { name: /e-mail/ })).toBeOnTheScreen();
});
