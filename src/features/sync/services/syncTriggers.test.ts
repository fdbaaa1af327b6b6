import {
  LISBON_TRIP,
  startSyncClient,
  startSyncClientWithTrip,
  waitUntil,
} from '@dev/jest/syncHarness';
import { createServerTrip } from '@dev/testing/serverTrips';
import { addTinySpot } from '@dev/testing/tinyPhotos';
import { AppState } from 'react-native';

import { deleteSpots } from '@/lib/journal/spotEdits';
import { createTrip, updateTrip } from '@/lib/journal/tripEdits';
import { getPhotoPath } from '@/lib/photos/photoFiles';
import { DAY_MS } from '@/lib/time/timeZones';

import { startSyncTriggers } from './syncTriggers';

let stopClient;

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

afterEach(async () => {
  await stopClient();
  jest.restoreAllMocks();
});

async function startTriggers(client) {
  const stopTriggers = startSyncTriggers(client.scope);
  stopClient = () => {
    stopTriggers();
    return client.scope.close();
  };
  await client.engine.syncNow();
  return client;
}

/** Returns a client whose one item has failed once, on a network that works again. */
async function startClientInBackoff() {
  const client = await startTriggers(await startSyncClient());
  const removeFault = client.network.failRequests(/^PUT/, 'lostRequest');
  await createTrip(client.scope, LISBON_TRIP);
  await client.engine.drain();
  removeFault();
  expect(client.listItems()).toMatchObject([{ attempts: 1 }]);
  return client;
}

test('a write starts a drain', async () => {
  const { scope, listItems } = await startTriggers(await startSyncClient());

  await createTrip(scope, LISBON_TRIP);

  await waitUntil(() => expect(listItems()).toEqual([]));
});

test('reconnecting drains without waiting for the backoff', async () => {
  const { phone, listItems } = await startClientInBackoff();

  phone.connectivity.setConnectionType('none');
  phone.connectivity.setConnectionType('wifi');

  await waitUntil(() => expect(listItems()).toEqual([]));
});

test('foregrounding drains without waiting for the backoff', async () => {
  const { listItems } = await startClientInBackoff();
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleAppStateChange('active');

  await waitUntil(() => expect(listItems()).toEqual([]));
});

test.each([
  ['runs normally', 30_000],
  ['has been set back a day', -DAY_MS],
])('the end of a backoff starts a drain when the clock %s', async (_, clockChangeMs) => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const { listItems } = await startClientInBackoff();
  const [fireTimer] = setTimeoutSpy.mock.calls.findLast(
    ([, delayMs]) => delayMs > 25_000 && delayMs <= 30_000,
  );

  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + clockChangeMs);
  fireTimer();

  await waitUntil(() => expect(listItems()).toEqual([]));
});

test('a spot gets its place names while its photo is still uploading', async () => {
  const { scope, network, trip, readRecords } = await startTriggers(
    await startSyncClientWithTrip(),
  );
  network.holdResponses(/^PUT \/media/);

  await addTinySpot(scope, trip.id, { lat: 38.7139, lon: -9.1394 });

  await waitUntil(async () =>
    expect((await readRecords()).spots).toMatchObject([
      { city: 'Lisbon', country: 'Portugal', geocodeState: 'done', isUnsynced: true },
    ]),
  );
});

test('a pull is followed by the download of thumbnails', async () => {
  const client = await startSyncClient();
  const { spots } = await createServerTrip(client.account, { spots: [{}] });

  await startTriggers(client);

  const thumbnailPath = getPhotoPath(client.scope.userId, spots[0].originalMediaKey, 'small');
  await waitUntil(() => expect(client.phone.files.hasFile(thumbnailPath)).toBe(true));
});

test('deleting a spot deletes its files, offline too', async () => {
  const { phone, scope, trip } = await startTriggers(await startSyncClientWithTrip());
  phone.connectivity.setConnectionType('none');
  const spot = await addTinySpot(scope, trip.id);

  await deleteSpots(scope, [spot.id]);

  await waitUntil(() => expect(phone.files.listPaths()).toEqual([]));
});

describe('Wi-Fi only', () => {
  async function addPhotoOnCellular() {
    const client = await startTriggers(await startSyncClientWithTrip());
    client.scope.preferenceStore.setState({ isWifiOnlyUpload: true });
    client.phone.connectivity.setConnectionType('cellular');
    await addTinySpot(client.scope, client.trip.id);
    await client.engine.syncNow();
    return client;
  }

  test('edits are sent on cellular while photos wait without using attempts', async () => {
    const { scope, engine, trip, listItems } = await addPhotoOnCellular();

    await updateTrip(scope, trip.id, { title: 'Porto Week' });
    await engine.drain();

    expect(listItems()).toMatchObject([
      { kind: 'uploadMedia', attempts: 0 },
      { kind: 'upsertSpot', attempts: 0 },
    ]);
  });

  test('joining Wi-Fi uploads the waiting photos', async () => {
    const { phone, listItems } = await addPhotoOnCellular();

    phone.connectivity.setConnectionType('wifi');

    await waitUntil(() => expect(listItems()).toEqual([]));
  });

  test('switching it off uploads the waiting photos', async () => {
    const { scope, listItems } = await addPhotoOnCellular();

    scope.preferenceStore.setState({ isWifiOnlyUpload: false });

    await waitUntil(() => expect(listItems()).toEqual([]));
  });
});
