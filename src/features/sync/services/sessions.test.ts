import { startSyncClient, startSyncClientWithTrip, waitUntil } from '@dev/jest/syncHarness';
import { testServer } from '@dev/jest/testPhone';
import { readServerRecords } from '@dev/testing/journalRecords';
import { signInTestAccount } from '@dev/testing/testAccount';
import { addTinySpot } from '@dev/testing/tinyPhotos';

import { createRuntime } from '@/lib/runtime';
import { runBackgroundTask } from '@/runBackgroundTask';

const NO_RECORDS = { trips: [], spots: [] };

async function expireSessionWithUnsyncedSpot() {
  const client = await startSyncClientWithTrip();
  const spot = await addTinySpot(client.scope, client.trip.id);
  await client.account.api.POST('/auth/logout');
  await client.engine.drain();
  await waitUntil(() => expect(client.sessionStore.getState().status).toBe('expired'));
  return { ...client, spot };
}

test('a 401 costs no attempts', async () => {
  const { account, phone } = await expireSessionWithUnsyncedSpot();

  const { listItems } = await startSyncClient(account, phone);

  expect(listItems()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
});

test('the same user resumes after an expired session', async () => {
  const { account, phone, spot } = await expireSessionWithUnsyncedSpot();
  const renewedAccount = await signInTestAccount(testServer, { email: account.email });
  const { engine } = await startSyncClient(renewedAccount, phone);

  await engine.syncNow();

  expect((await readServerRecords(renewedAccount)).spots).toMatchObject([{ id: spot.id }]);
});

test('another user neither sees nor sends the data of an expired session', async () => {
  const { phone } = await expireSessionWithUnsyncedSpot();
  const { engine, network, readRecords } = await startSyncClient(
    await signInTestAccount(testServer),
    phone,
  );

  await engine.syncNow();

  expect(await readRecords()).toEqual(NO_RECORDS);
  expect(network.listRequests(/^PUT/)).toEqual([]);
});

test('the next session does not see a query result that arrived after the previous one ended', async () => {
  const { scope, sessionStore } = await startSyncClient();
  await sessionStore.getState().endSession(scope);
  scope.queryClient.setQueryData(['lateResult'], 'of the previous user');

  await sessionStore.getState().startSession(await signInTestAccount(testServer));

  expect(scope.queryClient.getQueryData(['lateResult'])).toBeUndefined();
});

test('a delayed 401 does not end the next session', async () => {
  const { account, sessionStore, scope, network } = await startSyncClient();
  await account.api.POST('/auth/logout');
  const nextAccount = await signInTestAccount(testServer);
  network.handleRequests(/^GET \/me$/, (_, forward) =>
    forward()
      .then(async (response) => new Response(await response.text(), response))
      .finally(() => sessionStore.getState().startSession(nextAccount)),
  );

  await expect(scope.api.GET('/me')).rejects.toMatchObject({ status: 401 });
  // The store applies its changes in order, so this call waits for the reaction to the 401.
  await sessionStore.getState().restoreSession();

  expect(sessionStore.getState().user).toEqual(nextAccount.user);
});

test('nothing crosses accounts when another user signs in during an upload', async () => {
  const { phone, sessionStore, scope, engine, network, trip } = await startSyncClientWithTrip();
  const { originalMediaKey: key } = await addTinySpot(scope, trip.id);
  const releaseUpload = network.holdResponses(/^PUT \/media/);
  const drain = engine.drain();
  await waitUntil(() => expect(network.listRequests(/^PUT \/media/)).toHaveLength(1));

  await sessionStore.getState().endSession(scope);
  const nextClient = await startSyncClient(await signInTestAccount(testServer), phone);
  releaseUpload();
  await Promise.all([drain, nextClient.engine.syncNow()]);

  const { response } = await nextClient.account.api.GET('/media/{key}', {
    params: { path: { key } },
  });
  expect(response.status).toBe(404);
  expect(nextClient.network.listRequests(/^PUT/)).toEqual([]);
  expect(await nextClient.readRecords()).toEqual(NO_RECORDS);
});

test('the background task restores the stored session and drains', async () => {
  const { account, phone, scope, trip } = await startSyncClientWithTrip();
  const { id } = await addTinySpot(scope, trip.id);
  await scope.close();

  await runBackgroundTask(createRuntime(phone));

  expect((await readServerRecords(account)).spots).toMatchObject([{ id }]);
});
