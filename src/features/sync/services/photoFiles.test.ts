import {
  LISBON_TRIP,
  startSyncClient,
  startSyncClientWithTrip,
  waitUntil,
} from '@dev/jest/syncHarness';
import { createServerTrip } from '@dev/testing/serverTrips';
import { addTinySpot, storeTinyPhoto } from '@dev/testing/tinyPhotos';

import { deleteSpots, updateSpots } from '@/lib/journal/spotEdits';
import { createTrip } from '@/lib/journal/tripEdits';
import { getUserDirectory } from '@/lib/session/userScope';

const DOWNLOAD = /^GET \/media/;

function listStoredKeys({ adapters, userId }) {
  const prefix = `${getUserDirectory(userId)}/photos/`;
  const paths = adapters.files.listPaths().filter((path) => path.startsWith(prefix));
  return [...new Set(paths.map((path) => path.slice(prefix.length).split('/')[0]))];
}

describe('deleteUnusedFiles', () => {
  test('deletes the files of a trip that another phone deleted', async () => {
    const { account, scope, engine, trip } = await startSyncClientWithTrip();
    await addTinySpot(scope, trip.id);
    await engine.drain();
    await account.api.DELETE('/trips/{id}', { params: { path: { id: trip.id } } });
    await engine.pull();

    await engine.deleteUnusedFiles();

    expect(listStoredKeys(scope)).toEqual([]);
  });

  test('deletes a replaced edit, and keeps the original and the new edit', async () => {
    const { scope, engine, trip } = await startSyncClientWithTrip();
    const spot = await addTinySpot(scope, trip.id, { editedMediaKey: await storeTinyPhoto(scope) });
    const editedMediaKey = await storeTinyPhoto(scope);
    await updateSpots(scope, [spot.id], () => ({ editedMediaKey }));

    await engine.deleteUnusedFiles();

    expect(listStoredKeys(scope)).toEqual([spot.originalMediaKey, editedMediaKey]);
  });

  test('keeps a photo that another spot still references', async () => {
    const { scope, engine, trip } = await startSyncClientWithTrip();
    const { id, originalMediaKey } = await addTinySpot(scope, trip.id);
    await addTinySpot(scope, trip.id, { originalMediaKey });
    await deleteSpots(scope, [id]);

    await engine.deleteUnusedFiles();

    expect(listStoredKeys(scope)).toContain(originalMediaKey);
  });

  test('keeps a stored photo that no row references yet', async () => {
    const { scope, engine } = await startSyncClient();
    const mediaKey = await storeTinyPhoto(scope);

    await engine.deleteUnusedFiles();

    expect(listStoredKeys(scope)).toEqual([mediaKey]);
  });

  test('after a restart, deletes only the stored photos that never became a spot', async () => {
    const { account, phone, scope, trip } = await startSyncClientWithTrip();
    await storeTinyPhoto(scope);
    const spot = await addTinySpot(scope, trip.id);
    await scope.close();
    const restarted = await startSyncClient(account, phone);

    await restarted.engine.deleteUnusedFiles();

    expect(listStoredKeys(scope)).toEqual([spot.originalMediaKey]);
  });
});

describe('downloadThumbnails', () => {
  async function startClientWithPulledSpot() {
    const client = await startSyncClient();
    const { spots } = await createServerTrip(client.account, { spots: [{}] });
    await client.engine.pull();
    return { ...client, spot: spots[0] };
  }

  test('retries a failed download in its next run', async () => {
    const { scope, engine, network, spot } = await startClientWithPulledSpot();
    const removeFault = network.failRequests(DOWNLOAD, 'captivePortal');
    await engine.downloadThumbnails();
    expect(listStoredKeys(scope)).toEqual([]);
    removeFault();

    await engine.downloadThumbnails();

    expect(listStoredKeys(scope)).toEqual([spot.originalMediaKey]);
  });

  test('stores nothing from a body that is shorter than its Content-Length', async () => {
    const { scope, engine, network } = await startClientWithPulledSpot();
    network.handleRequests(DOWNLOAD, async (_request, forward) => {
      const response = await forward();
      const body = await response.arrayBuffer();
      return new Response(body.slice(0, -1), { headers: response.headers });
    });

    await engine.downloadThumbnails();

    expect(network.listRequests(DOWNLOAD)).toHaveLength(1);
    expect(listStoredKeys(scope)).toEqual([]);
  });

  test('does not hold up a drain', async () => {
    const { scope, engine, network, listItems } = await startClientWithPulledSpot();
    const releaseDownload = network.holdResponses(DOWNLOAD);
    const download = engine.downloadThumbnails();
    await createTrip(scope, LISBON_TRIP);

    await engine.syncNow();

    expect(listItems()).toEqual([]);
    releaseDownload();
    await download;
  });

  test('waits for Wi-Fi when uploads do', async () => {
    const { phone, scope, engine, network } = await startClientWithPulledSpot();
    scope.preferenceStore.setState({ isWifiOnlyUpload: true });
    phone.connectivity.setConnectionType('cellular');

    await engine.downloadThumbnails();

    expect(network.listRequests(DOWNLOAD)).toEqual([]);
  });

  test('leaves no file for a spot that is deleted during its download', async () => {
    const { scope, engine, network, spot } = await startClientWithPulledSpot();
    const releaseDownload = network.holdResponses(DOWNLOAD);
    const download = engine.downloadThumbnails();
    await waitUntil(() => expect(network.listRequests(DOWNLOAD)).toHaveLength(1));
    await deleteSpots(scope, [spot.id]);
    await engine.deleteUnusedFiles();

    releaseDownload();
    await download;
    await engine.deleteUnusedFiles();

    expect(listStoredKeys(scope)).toEqual([]);
  });
});
