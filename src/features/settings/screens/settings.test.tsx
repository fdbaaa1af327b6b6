import { replaceResponse, signInByEmail, signOut } from '@dev/jest/accountFlows';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { LISBON_TRIP, waitUntil } from '@dev/jest/syncHarness';
import { createPhone, createSignedInPhone, testServer } from '@dev/jest/testPhone';
import { createServerTrip, uploadServerPhoto } from '@dev/testing/serverTrips';
import { generateEmail, signInTestAccount } from '@dev/testing/testAccount';
import { buildLibraryPhoto } from '@dev/testing/testPhotos';
import { addTinySpot } from '@dev/testing/tinyPhotos';

import { createTrip } from '@/lib/journal/tripEdits';

async function openSettings(path = '/settings') {
  const signedInPhone = await createSignedInPhone();
  renderApp(signedInPhone.phone, path);
  return signedInPhone;
}

/** The phone is offline, with one trip and one photo in its Outbox. */
async function openSettingsWithUnsyncedTrip(path = '/settings') {
  const { phone, account, scope } = await createSignedInPhone();
  phone.connectivity.setConnectionType('none');
  await addTinySpot(scope, (await createTrip(scope, LISBON_TRIP)).id);
  renderApp(phone, path);
  return { phone, account };
}

async function readProfile(account) {
  return (await account.api.GET('/me')).data;
}

async function readProfileStatus(account) {
  return (await account.api.GET('/me')).response.status;
}

describe('profile', () => {
  test('Profile setup requires a name', async () => {
    renderApp(createPhone());
    await signInByEmail(generateEmail());

    await fillField('Display name', '  ');
    await press('Continue');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('Profile setup uploads the chosen avatar', async () => {
    const phone = createPhone();
    const email = generateEmail();
    phone.photoLibrary.addPhotos([buildLibraryPhoto({ takenAt: '2024-05-01T10:00:00+01:00' })]);
    renderApp(phone);
    await signInByEmail(email);

    await press('Add a photo');
    await press(/^Photo, /);
    await fillField('Display name', 'Ana');
    await press('Continue');

    await screen.findByText('No trips yet');
    const { user } = await signInTestAccount(testServer, { email });
    const response = await fetch(testServer.apiUrl + user.avatarUrl);
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('Settings shows a saved name and the normalized handle', async () => {
    const handle = `ana-${crypto.randomUUID().slice(0, 8)}`;
    await openSettings();
    await press(/Edit profile/);

    await fillField('Display name', 'Ana Costa');
    await fillField('Handle', ` @${handle.toUpperCase()} `);
    await press('Save');

    expect(await screen.findByText(`@${handle}`)).toBeOnTheScreen();
    expect(screen.getByText('Ana Costa')).toBeOnTheScreen();
  });

  test('the handle of another user gets a field error', async () => {
    const { user } = await signInTestAccount(testServer);
    await openSettings('/settings/profile');

    await fillField('Handle', user.handle);
    await press('Save');

    expect(await screen.findByText(/Another traveller has that handle/)).toBeOnTheScreen();
  });

  test('the avatar can be removed', async () => {
    const { phone, account } = await createSignedInPhone();
    await account.api.PATCH('/me', { body: { avatarMediaKey: await uploadServerPhoto(account) } });
    renderApp(phone, '/settings/profile');

    await press('Remove photo');
    await press('Save');

    await screen.findByText('No trips yet');
    expect(await readProfile(account)).toMatchObject({ avatarUrl: null });
  });

  test('leaving with unsaved changes asks first', async () => {
    await openSettings('/settings/profile');

    await fillField('Display name', 'Ana Costa');
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a change from another phone arrives on reconnect', async () => {
    const { phone, account } = await openSettingsWithUnsyncedTrip();
    await screen.findByText('Off');
    await account.api.PATCH('/me', { body: { homeArea: { lat: 38.7, lon: -9.1 } } });

    phone.connectivity.setConnectionType('wifi');

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('hands an archive with the trips to the share sheet', async () => {
    const { phone, account } = await openSettings('/settings/export');
    await createServerTrip(account, { title: 'Lisbon Week', spots: [{}] });

    await press('Export');

    await screen.findByText('Your export is ready');
    expect(phone.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
    expect(Buffer.concat(phone.fileExporter.chunks).toString()).toContain('Lisbon-Week/trip.json');
  });

  test('keeps no file if the archive exceeds the free space', async () => {
    const { phone } = await openSettings('/settings/export');
    phone.files.setAvailableBytes(10);

    await press('Export');

    await screen.findByText(/There isn’t enough space/);
    expect(phone.fileExporter.chunks).toEqual([]);
  });

  test('Cancel aborts the download', async () => {
    const { phone } = await openSettings('/settings/export');
    const downloadArchive = jest
      .spyOn(phone.fileExporter, 'downloadArchive')
      .mockImplementation((_url, { onProgress }) => {
        onProgress({ bytesWritten: 250e6, totalBytes: 1.5e9 });
        return new Promise(() => {});
      });
    await press('Export');
    await screen.findByText('250 MB of 1.5 GB');

    await press('Cancel');

    expect(downloadArchive.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('says what it omits because it is not synced', async () => {
    await openSettingsWithUnsyncedTrip('/settings/export');

    expect(await screen.findByText(/not in the export: 1 photo and 1 edit/)).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  test('revokes the token', async () => {
    const { account } = await openSettings();

    await signOut();

    await waitUntil(async () => expect(await readProfileStatus(account)).toBe(401));
  });

  test('says how much is not synced', async () => {
    await openSettingsWithUnsyncedTrip();

    await press('Sign out');

    expect(await screen.findByText(/1 photo and 1 edit still to sync/)).toBeOnTheScreen();
  });

  test('offline keeps a trip, which syncs after the next sign-in', async () => {
    const { phone, account } = await openSettingsWithUnsyncedTrip();
    await signOut();
    phone.connectivity.setConnectionType('wifi');

    await signInByEmail(account.email);

    await screen.findByText('Synced');
    const { data } = await account.api.GET('/sync/changes');
    expect(data.trips).toMatchObject([{ title: 'Lisbon Week' }]);
  });
});

describe('Delete account', () => {
  async function deleteAccount() {
    await press('Delete account');
    await press('Delete everything');
  }

  test('removes the account from the server', async () => {
    const { account } = await openSettings();

    await deleteAccount();

    await screen.findByText('Your account has been deleted');
    const newAccount = await signInTestAccount(testServer, { email: account.email });
    expect(newAccount.user.id).not.toBe(account.user.id);
  });

  test('removes the files, the keys and the database from the phone', async () => {
    const { phone, account } = await openSettingsWithUnsyncedTrip();
    const deleteDatabase = jest.spyOn(phone.sqlite, 'deleteDatabase');
    phone.connectivity.setConnectionType('wifi');

    await deleteAccount();

    await waitUntil(() => expect(deleteDatabase).toHaveBeenCalledWith(`${account.user.id}.db`));
    expect(phone.files.listPaths()).toEqual([]);
    expect((await phone.keyValueStore.getAllKeys()).join()).not.toContain(account.user.id);
  });

  test('offline removes nothing', async () => {
    const { phone } = await openSettingsWithUnsyncedTrip();
    const expectedPaths = phone.files.listPaths();

    await deleteAccount();

    await screen.findByText(/Check your connection and try again/);
    expect(phone.files.listPaths()).toEqual(expectedPaths);
  });
});

test('the chosen appearance applies to native controls', async () => {
  const { phone } = await createSignedInPhone();
  const setColorScheme = jest.spyOn(phone, 'setColorScheme');
  renderApp(phone, '/settings');

  await press(/Appearance/);
  await press('Dark');

  await waitUntil(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

test.each([
  ['Privacy', '/privacy'],
  ['Help and support', '/support'],
])('%s opens the page %s of the server', async (label, path) => {
  const { phone } = await openSettings();

  await press(label);

  expect(phone.sharing.openedUrls).toEqual([testServer.apiUrl + path]);
});

test('Data credits names a source with its licence', async () => {
  await openSettings();

  await press('Data credits');

  expect(await screen.findByRole('button', { name: /GeoNames/ })).toHaveTextContent(/CC BY 4\.0/);
});

describe('a render error', () => {
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  async function openCrashingScreen() {
    const { phone } = await createSignedInPhone();
    replaceResponse(phone, '/me/sign-in-methods', { items: [null] });
    renderApp(phone, '/settings/sign-in-methods');
    await screen.findByText('We took a wrong turn');
    return { phone };
  }

  test('is reported', async () => {
    const { phone } = await openCrashingScreen();

    await waitUntil(() =>
      expect(phone.crashReporter.recordedErrors).toEqual([expect.any(TypeError)]),
    );
  });

  test('offers a way back to My Trips', async () => {
    await openCrashingScreen();

    await press('Back to Waypost');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });
});
