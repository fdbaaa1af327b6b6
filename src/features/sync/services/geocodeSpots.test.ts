import { startSyncClientWithTrip, waitUntil } from '@dev/jest/syncHarness';
import { LISBON, PORTO } from '@dev/testing/positions';
import { addTinySpot } from '@dev/testing/tinyPhotos';

import { updateSpots } from '@/lib/journal/spotEdits';

const LOOKUP = /^GET \/geocode/;

async function startClientWithPendingSpot() {
  const client = await startSyncClientWithTrip();
  return { ...client, spot: await addTinySpot(client.scope, client.trip.id, LISBON) };
}

test('positions that are equal to 3 decimals share one lookup', async () => {
  const { scope, engine, network, trip, readRecords } = await startClientWithPendingSpot();
  await addTinySpot(scope, trip.id, { lat: 38.7141, lon: -9.1391 });

  await engine.geocodePendingSpots();

  expect((await readRecords()).spots).toMatchObject([{ city: 'Lisbon' }, { city: 'Lisbon' }]);
  expect(network.listRequests(LOOKUP)).toHaveLength(1);
});

test('a spot stays pending offline', async () => {
  const { phone, engine, readRecords } = await startClientWithPendingSpot();
  phone.connectivity.setConnectionType('none');

  await engine.geocodePendingSpots();

  expect((await readRecords()).spots).toMatchObject([
    { geocodeState: 'pending', geocodeAttemptCount: 0 },
  ]);
});

test('a failed lookup is retried 3 times', async () => {
  const { engine, network, readRecords } = await startClientWithPendingSpot();
  network.failRequests(LOOKUP, 'serverErrorBeforeCommit');

  await engine.geocodePendingSpots();
  for (let runCount = 0; runCount < 5; runCount += 1) await engine.geocodeFailedSpots();

  expect(network.listRequests(LOOKUP)).toHaveLength(1 + 3);
  expect((await readRecords()).spots).toMatchObject([{ geocodeState: 'failed' }]);
});

test('a retry that succeeds fills in the place names', async () => {
  const { engine, network, readRecords } = await startClientWithPendingSpot();
  const removeFault = network.failRequests(LOOKUP, 'serverErrorBeforeCommit');
  await engine.geocodePendingSpots();
  removeFault();

  await engine.geocodeFailedSpots();

  expect((await readRecords()).spots).toMatchObject([{ geocodeState: 'done', city: 'Lisbon' }]);
});

test('a spot whose lookups fail gets its place names when it syncs', async () => {
  const { engine, network, readRecords } = await startClientWithPendingSpot();
  network.failRequests(LOOKUP, 'serverErrorBeforeCommit');

  await engine.syncNow();

  expect((await readRecords()).spots).toMatchObject([{ geocodeState: 'done', city: 'Lisbon' }]);
});

test('a spot that is moved during its lookup gets the names of its new position', async () => {
  const { scope, engine, network, spot, readRecords } = await startClientWithPendingSpot();
  const releaseLookup = network.holdResponses(LOOKUP);
  const geocoding = engine.geocodePendingSpots();
  await waitUntil(() => expect(network.listRequests(LOOKUP)).toHaveLength(1));

  await updateSpots(scope, [spot.id], () => PORTO);
  releaseLookup();
  await geocoding;

  expect((await readRecords()).spots).toMatchObject([{ city: 'Porto' }]);
});
