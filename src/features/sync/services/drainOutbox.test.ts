import {
  LISBON_TRIP,
  startSyncClient,
  startSyncClientWithTrip,
  waitUntil,
} from '@dev/jest/syncHarness';
import { readServerRecords } from '@dev/testing/journalRecords';
import { applyNetworkFault, buildServerResponse } from '@dev/testing/syncSimulation/networkFaults';
import { addTinySpot } from '@dev/testing/tinyPhotos';

import { deleteSpots, updateSpots } from '@/lib/journal/spotEdits';
import { createTrip, deleteTrip, updateTrip } from '@/lib/journal/tripEdits';
import { DAY_MS } from '@/lib/time/timeZones';

const UPLOAD = /^PUT \/media/;
const TRIP_UPSERT = /^PUT \/trips\/[^/]+$/;
const SPOT_UPSERT = /^PUT .*\/spots$/;

async function addSpots(scope, tripId, spotCount) {
  const spots = [];
  while (spots.length < spotCount) spots.push(await addTinySpot(scope, tripId));
  return spots;
}

describe('ordering', () => {
  test('a spot waits for the creation of its trip', async () => {
    const { scope, engine, network, listItems } = await startSyncClient();
    await addTinySpot(scope, (await createTrip(scope, LISBON_TRIP)).id);
    network.failRequests(TRIP_UPSERT, 'lostRequest');

    await engine.drain();

    expect(listItems().map((item) => item.kind)).toEqual(['upsertTrip', 'upsertSpot']);
    expect(network.listRequests(SPOT_UPSERT)).toEqual([]);
  });

  test('a failed photo holds up only its own spot', async () => {
    const { account, scope, engine, network, trip } = await startSyncClientWithTrip();
    const [failingSpot, otherSpot] = await addSpots(scope, trip.id, 2);
    network.failRequests(new RegExp(failingSpot.originalMediaKey), 'lostRequest');

    await engine.drain();

    expect((await readServerRecords(account)).spots).toMatchObject([{ id: otherSpot.id }]);
  });

  test('the three oldest photos upload first', async () => {
    const { scope, engine, network, trip } = await startSyncClientWithTrip();
    const spots = await addSpots(scope, trip.id, 5);
    const releaseUploads = network.holdResponses(UPLOAD);

    const drain = engine.drain();
    await waitUntil(() => expect(network.listRequests(UPLOAD)).toHaveLength(3));

    const expectedRequests = spots.slice(0, 3).map((spot) => `PUT /media/${spot.originalMediaKey}`);
    expect(network.listRequests(UPLOAD).sort()).toEqual(expectedRequests.sort());
    releaseUploads();
    await drain;
  });

  test('at most four requests are in flight', async () => {
    const { scope, engine, network } = await startSyncClient();
    for (let index = 0; index < 6; index += 1) await createTrip(scope, LISBON_TRIP);
    const releaseResponses = network.holdResponses(TRIP_UPSERT);

    const drains = [engine.drain(), engine.drain()];
    await waitUntil(() => expect(network.listRequests(TRIP_UPSERT)).not.toEqual([]));

    expect(network.listRequests(TRIP_UPSERT)).toHaveLength(4);
    releaseResponses();
    await Promise.all(drains);
  });

  test('going private does not wait behind photos', async () => {
    const { account, scope, engine, network, trip } = await startSyncClientWithTrip();
    await updateTrip(scope, trip.id, { visibility: 'unlisted' });
    await engine.drain();
    await addSpots(scope, trip.id, 5);
    const releaseUploads = network.holdResponses(UPLOAD);
    void engine.drain();
    await waitUntil(() => expect(network.listRequests(UPLOAD)).not.toEqual([]));

    await updateTrip(scope, trip.id, { visibility: 'private' });
    const drain = engine.drain();

    await waitUntil(async () =>
      expect((await readServerRecords(account)).trips).toMatchObject([{ visibility: 'private' }]),
    );
    releaseUploads();
    await drain;
  });

  test('ready spots of one trip share a request', async () => {
    const { scope, engine, network, trip } = await startSyncClientWithTrip();
    const spotIds = (await addSpots(scope, trip.id, 3)).map((spot) => spot.id);
    await engine.drain();
    const previousRequestCount = network.listRequests(SPOT_UPSERT).length;

    await updateSpots(scope, spotIds, () => ({ description: 'Edited' }));
    await engine.drain();

    expect(network.listRequests(SPOT_UPSERT)).toHaveLength(previousRequestCount + 1);
  });

  test('deleting a trip drops the items of the trip and its spots', async () => {
    const { scope, listItems } = await startSyncClient();
    const trip = await createTrip(scope, LISBON_TRIP);
    await addSpots(scope, trip.id, 2);

    await deleteTrip(scope, trip.id);

    expect(listItems()).toMatchObject([{ kind: 'deleteTrip', isBlocked: false }]);
  });

  test('deleting a spot drops its upload', async () => {
    const { scope, listItems, trip } = await startSyncClientWithTrip();
    const spot = await addTinySpot(scope, trip.id);

    await deleteSpots(scope, [spot.id]);

    expect(listItems()).toMatchObject([{ kind: 'deleteSpot', isBlocked: false }]);
  });
});

describe('faults', () => {
  test('a lost response leaves one spot with one photo', async () => {
    const { account, scope, engine, network, trip, listItems } = await startSyncClientWithTrip();
    const { id, originalMediaKey } = await addTinySpot(scope, trip.id);

    for (const pattern of [UPLOAD, SPOT_UPSERT]) {
      const removeFault = network.failRequests(pattern, 'lostResponse');
      await engine.syncNow();
      removeFault();
    }
    await engine.syncNow();

    expect((await readServerRecords(account)).spots).toMatchObject([{ id, originalMediaKey }]);
    expect(new Set(network.listRequests(UPLOAD)).size).toBe(1);
    expect(listItems()).toEqual([]);
  });

  test('a Wi-Fi portal that answers 200 with HTML leaves the item queued', async () => {
    const { scope, engine, network, trip, listItems } = await startSyncClientWithTrip();
    await addTinySpot(scope, trip.id);
    network.failRequests(/./, 'captivePortal');

    await engine.drain();

    expect(listItems()).toMatchObject([
      { kind: 'uploadMedia', attempts: 1, isErrorPermanent: false },
      { kind: 'upsertSpot', attempts: 0 },
    ]);
  });

  test('the server gets the final state of what was created, edited and reordered offline', async () => {
    const { account, phone, scope, engine } = await startSyncClient();
    phone.connectivity.setConnectionType('none');
    const trip = await createTrip(scope, LISBON_TRIP);
    const [first, second] = await addSpots(scope, trip.id, 2);
    await updateTrip(scope, trip.id, { title: 'Porto Week' });
    await updateSpots(scope, [first.id], () => ({ description: 'Ribeira' }));
    await updateSpots(scope, [first.id, second.id], ({ id }) => ({
      manualOrder: true,
      orderDate: '2024-05-01',
      orderInDay: id === first.id ? 1 : 0,
    }));
    await engine.syncNow();

    phone.connectivity.setConnectionType('wifi');
    await engine.syncNow();

    const { trips, spots } = await readServerRecords(account);
    expect(trips).toMatchObject([{ title: 'Porto Week' }]);
    expect(spots.sort((left, right) => left.orderInDay - right.orderInDay)).toMatchObject([
      { id: second.id, manualOrder: true },
      { id: first.id, manualOrder: true, description: 'Ribeira' },
    ]);
  });

  test('losing the connection during a request costs no attempt', async () => {
    const { phone, scope, engine, network, listItems } = await startSyncClient();
    await createTrip(scope, LISBON_TRIP);
    network.handleRequests(TRIP_UPSERT, (...args) => {
      phone.connectivity.setConnectionType('none');
      return applyNetworkFault('lostRequest', ...args);
    });

    await engine.drain();

    expect(listItems()).toMatchObject([{ attempts: 0 }]);
  });

  test('a response does not overwrite an edit made during its request', async () => {
    const { account, scope, engine, network } = await startSyncClient();
    const trip = await createTrip(scope, LISBON_TRIP);
    const releaseResponse = network.holdResponses(TRIP_UPSERT);
    const drain = engine.drain();
    await waitUntil(() => expect(network.listRequests(TRIP_UPSERT)).toHaveLength(1));

    await updateTrip(scope, trip.id, { title: 'Porto Week' });
    releaseResponse();
    await drain;

    expect((await readServerRecords(account)).trips).toMatchObject([{ title: 'Porto Week' }]);
  });

  test('edits stamped a day ahead are restamped and accepted in one drain', async () => {
    const { scope, engine, listItems } = await startSyncClient();
    await scope.clock.setServerTime(Date.now() + DAY_MS);
    await addTinySpot(scope, (await createTrip(scope, LISBON_TRIP)).id);

    await engine.drain();

    expect(listItems()).toEqual([]);
  });

  test('a photo that the server reports missing is uploaded again', async () => {
    const { account, scope, engine, network, trip } = await startSyncClientWithTrip();
    await addTinySpot(scope, trip.id);
    const removeHandler = network.handleRequests(UPLOAD, async () => {
      removeHandler();
      return buildServerResponse(200, {});
    });

    await engine.drain();

    expect((await readServerRecords(account)).spots).toHaveLength(1);
  });

  test('an invalid spot becomes an error without failing the others', async () => {
    const { scope, engine, trip, listItems } = await startSyncClientWithTrip();
    const invalidSpot = await addTinySpot(scope, trip.id, { description: 'x'.repeat(1001) });
    await addTinySpot(scope, trip.id);

    await engine.drain();

    expect(listItems()).toMatchObject([
      { payload: { spotId: invalidSpot.id }, lastError: 'validation_failed', nextAttemptAt: null },
    ]);
  });

  const buildRejection = (code) => (id) =>
    buildServerResponse(200, { spots: [], rejected: [{ id, code }] });

  test.each([
    ['clock_skew', buildRejection('clock_skew')],
    ['media_missing', buildRejection('media_missing')],
    ['trip_full', buildRejection('trip_full')],
    ['not_found', buildRejection('not_found')],
    ['without the spot', () => buildServerResponse(200, { spots: [], rejected: [] })],
    ['404', () => buildServerResponse(404, { code: 'not_found' })],
    ['410', () => buildServerResponse(410, { code: 'trip_deleted' })],
  ])(
    'a server that always answers %s gets two requests, then a backoff',
    async (_, buildResponse) => {
      const { scope, engine, network, trip, listItems } = await startSyncClientWithTrip();
      const spot = await addTinySpot(scope, trip.id);
      network.handleRequests(SPOT_UPSERT, async () => buildResponse(spot.id));

      await engine.drain();

      expect(network.listRequests(SPOT_UPSERT)).toHaveLength(2);
      expect(listItems()[0].nextAttemptAt).toBeGreaterThan(Date.now());
    },
  );
});
