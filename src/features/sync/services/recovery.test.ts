import { backUpAccount } from '@dev/jest/serverBackup';
import { LISBON_TRIP, startSyncClient, startSyncClientWithTrip } from '@dev/jest/syncHarness';
import { readServerRecords } from '@dev/testing/journalRecords';
import { createServerSpots, deleteServerTrip } from '@dev/testing/serverTrips';
import { addTinySpot } from '@dev/testing/tinyPhotos';

import { deleteSpots } from '@/lib/journal/spotEdits';
import { createTrip, updateTrip } from '@/lib/journal/tripEdits';
import { MAX_SPOTS_PER_TRIP } from '@/lib/limits';

describe('Recovered photos', () => {
  test('takes only the never-synced spots of a trip that another phone deleted', async () => {
    const { account, scope, engine, trip } = await startSyncClientWithTrip();
    await addTinySpot(scope, trip.id);
    await engine.drain();
    const neverSyncedSpot = await addTinySpot(scope, trip.id);
    await deleteServerTrip(account, trip.id);

    await engine.drain();

    const { trips, spots } = await readServerRecords(account);
    expect(trips).toMatchObject([{ title: 'Recovered photos', visibility: 'private' }]);
    expect(spots).toMatchObject([{ id: neverSyncedSpot.id, tripId: trips[0].id }]);
  });

  test('is not created for a spot that synced although its response was lost', async () => {
    const { account, scope, engine, network, trip, readRecords } = await startSyncClientWithTrip();
    await addTinySpot(scope, trip.id);
    const removeFault = network.failRequests(/spots$/, 'lostResponse');
    await engine.drain();
    removeFault();
    await deleteServerTrip(account, trip.id);

    await engine.syncNow();

    expect(await readRecords()).toEqual({ trips: [], spots: [] });
  });

  test('takes the spots of a trip that another phone has filled', async () => {
    const { account, scope, engine, trip } = await startSyncClientWithTrip();
    await addTinySpot(scope, trip.id);
    await addTinySpot(scope, trip.id);
    await createServerSpots(account, trip.id, Array(MAX_SPOTS_PER_TRIP).fill({}));

    await engine.drain();

    const { trips, spots } = await readServerRecords(account);
    expect(trips).toMatchObject([{ id: trip.id }, { title: 'Recovered photos' }]);
    expect(spots.filter((spot) => spot.tripId === trips[1].id)).toHaveLength(2);
  });
});

describe('after the server is restored from an older backup', () => {
  test('the phone sends the trips, spots and photos that the backup lacks', async () => {
    const { account, scope, engine } = await startSyncClient();
    const restoreBackup = await backUpAccount(account);
    const { id, originalMediaKey } = await addTinySpot(
      scope,
      (await createTrip(scope, LISBON_TRIP)).id,
    );
    await engine.syncNow();
    await restoreBackup();

    await engine.syncNow();

    expect((await readServerRecords(account)).spots).toMatchObject([{ id, originalMediaKey }]);
  });

  test('the phone repeats its deletions and its switch to private', async () => {
    const { account, scope, engine, trip } = await startSyncClientWithTrip();
    const spot = await addTinySpot(scope, trip.id);
    await updateTrip(scope, trip.id, { visibility: 'unlisted' });
    await engine.syncNow();
    const restoreBackup = await backUpAccount(account);
    await deleteSpots(scope, [spot.id]);
    await updateTrip(scope, trip.id, { visibility: 'private' });
    await engine.syncNow();
    await restoreBackup();

    await engine.syncNow();

    expect(await readServerRecords(account)).toMatchObject({
      trips: [{ visibility: 'private' }],
      spots: [],
    });
  });

  test('a phone without the photo keeps the spot until the other phone has sent it', async () => {
    const { account, scope, engine, trip } = await startSyncClientWithTrip();
    const restoreBackup = await backUpAccount(account);
    const { id } = await addTinySpot(scope, trip.id);
    await engine.syncNow();
    const otherClient = await startSyncClient(account);
    await otherClient.engine.syncNow();
    await restoreBackup();

    await otherClient.engine.syncNow();
    await engine.syncNow();
    await otherClient.engine.syncNow();

    expect((await otherClient.readRecords()).spots).toMatchObject([{ id, isUnsynced: false }]);
    expect(otherClient.listItems()).toEqual([]);
  });
});
