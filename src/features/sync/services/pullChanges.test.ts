import { startSyncClient, startSyncClientWithTrip } from '@dev/jest/syncHarness';
import { createServerTrip } from '@dev/testing/serverTrips';
import { applyNetworkFault, buildServerResponse } from '@dev/testing/syncSimulation/networkFaults';

import { getCheckpoint } from '@/lib/database/checkpointRepository';
import { deleteTrip, updateTrip } from '@/lib/journal/tripEdits';

const PULL = /^GET \/sync\/changes/;

test('edits of different groups on two phones are both kept', async () => {
  const { account, scope, engine, trip } = await startSyncClientWithTrip();
  const otherClient = await startSyncClient(account);
  await otherClient.engine.pull();
  await updateTrip(otherClient.scope, trip.id, { visibility: 'unlisted' });
  await updateTrip(scope, trip.id, { title: 'Porto Week' });
  await engine.drain();

  await otherClient.engine.pull();

  expect((await otherClient.readRecords()).trips).toMatchObject([
    { title: 'Porto Week', visibility: 'unlisted', isUnsynced: true },
  ]);
});

test('a pull does not restore a trip whose deletion is unsent', async () => {
  const { scope, engine, trip, readRecords } = await startSyncClientWithTrip();
  await deleteTrip(scope, trip.id);

  await engine.pull();

  expect((await readRecords()).trips).toEqual([]);
});

test('an interrupted pull keeps its committed page, with a spot whose trip has not arrived', async () => {
  const { account, scope, engine, network, readRecords } = await startSyncClient();
  const { spots } = await createServerTrip(account, { spots: [{}] });
  network.handleRequests(PULL, async (request, forward) =>
    request.url.endsWith('cursor=0')
      ? buildServerResponse(200, { trips: [], spots, cursor: 2, hasMore: true })
      : applyNetworkFault('lostRequest', request, forward),
  );

  await engine.pull();

  expect(await readRecords()).toMatchObject({ trips: [], spots: [{ id: spots[0].id }] });
  expect(await scope.database.read(getCheckpoint)).toEqual({ cursor: 2, pulledAtMs: null });
});

test('a page that does not advance the cursor fails the pull', async () => {
  const { engine, network } = await startSyncClient();
  network.handleRequests(PULL, async () =>
    buildServerResponse(200, { trips: [], spots: [], cursor: 0, hasMore: true }),
  );

  await engine.pull();

  expect(engine.statusStore.getState().pullStatus).toBe('failed');
});
