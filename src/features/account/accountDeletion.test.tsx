import { press, renderApp, screen } from '@dev/jest/renderApp';
import { LISBON_TRIP, waitUntil } from '@dev/jest/syncHarness';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { addTinySpot } from '@dev/testing/tinyPhotos';

import { createTrip } from '@/lib/journal/tripEdits';

import { revokeToken } from './services/revokeToken';

async function openSettingsOfflineWithPhoto() {
  const { phone, scope } = await createSignedInPhone();
  phone.connectivity.setConnectionType('none');
  await addTinySpot(scope, (await createTrip(scope, LISBON_TRIP)).id);
  return { phone, scope, ...renderApp(phone, '/settings') };
}

/** Connects `phone`. The server applies `DELETE /me`, but the response does not arrive. */
function dropDeletionResponse({ connectivity }, nextConnectionType) {
  connectivity.setInterceptor(async (request, forward) => {
    const response = await forward();
    if (request.method !== 'DELETE' || !request.url.endsWith('/me')) return response;
    connectivity.setConnectionType(nextConnectionType);
    throw new TypeError('Network request failed');
  });
  connectivity.setConnectionType('wifi');
}

async function deleteAccount() {
  await press('Delete account');
  await press('Delete everything');
}

test('a deletion whose response is lost still removes the local data', async () => {
  const { phone } = await openSettingsOfflineWithPhoto();
  dropDeletionResponse(phone, 'wifi');

  await deleteAccount();

  await screen.findByText('Your account has been deleted');
  expect(phone.files.listPaths()).toEqual([]);
});

test('a deletion that a disconnection leaves unconfirmed completes after a restart', async () => {
  const { phone, stopApp } = await openSettingsOfflineWithPhoto();
  dropDeletionResponse(phone, 'none');
  await deleteAccount();
  await screen.findByText(/Check your connection and try again/);
  await stopApp();

  phone.connectivity.setConnectionType('wifi');
  renderApp(phone);

  await waitUntil(() => expect(phone.files.listPaths()).toEqual([]));
});

test('a 401 after a deletion that never reached the server keeps the unsynced photo', async () => {
  const { phone, scope } = await openSettingsOfflineWithPhoto();
  const expectedPaths = phone.files.listPaths();
  await deleteAccount();
  await screen.findByText(/Check your connection and try again/);
  const { phone: otherPhone } = await createSignedInPhone();
  await revokeToken(otherPhone, scope.session.token);

  phone.connectivity.setConnectionType('wifi');

  await waitUntil(async () =>
    expect(await phone.keyValueStore.getItem(`pendingDeletions/${scope.userId}`)).toBeNull(),
  );
  expect(phone.files.listPaths()).toEqual(expectedPaths);
});
