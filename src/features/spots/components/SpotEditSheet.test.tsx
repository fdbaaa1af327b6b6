import { fillField, press, screen } from '@dev/jest/renderApp';
import { expectSyncedSpot, openSpotDetail, readServerChanges } from '@dev/jest/spotDetail';
import { testServer } from '@dev/jest/testPhone';
import { LISBON, PORTO } from '@dev/testing/positions';
import { signInTestAccount } from '@dev/testing/testAccount';
import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from 'expo-router/testing-library';

async function saveField(rowName, label, text) {
  await press(rowName);
  await fillField(label, text);
  await press('Save');
}

describe('description', () => {
  test('syncs without surrounding whitespace', async () => {
    const { account } = await openSpotDetail();

    await saveField('Add a description', 'Description', ' Tarts & <b>coffee</b>\n');

    await expectSyncedSpot(account, { description: 'Tarts & <b>coffee</b>' });
  });

  test('1,001 characters show a field error', async () => {
    await openSpotDetail();

    await saveField('Add a description', 'Description', 'a'.repeat(1001));

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 1,000 characters or fewer.');
  });

  test('closing with typed text asks first', async () => {
    await openSpotDetail();
    await press('Add a description');
    await fillField('Description', 'Tarts');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Tarts');
  });
});

describe('time', () => {
  test('is read on the local clock of the spot, not of the phone', async () => {
    const { account } = await openSpotDetail([{ utcOffsetMinutes: 540 }]);

    await saveField(/1 May 2024/, 'Time', '20:30');

    await expectSyncedSpot(account, { takenAt: '2024-05-01T11:30:00.000Z', utcOffsetMinutes: 540 });
  });

  test('takes the winter offset of the trip zone on a winter date', async () => {
    const { account } = await openSpotDetail();

    await saveField(/1 May 2024/, 'Date', '2024-01-15');

    await expectSyncedSpot(account, { takenAt: '2024-01-15T10:00:00.000Z', utcOffsetMinutes: 0 });
  });

  test('a floating time stays floating', async () => {
    const { account } = await openSpotDetail([{ utcOffsetMinutes: null }]);

    await saveField(/1 May 2024/, 'Time', '20:30');

    await expectSyncedSpot(account, {
      takenAt: '2024-05-01T20:30:00.000Z',
      utcOffsetMinutes: null,
    });
  });

  test('moving a time into the trip zone keeps its clock time', async () => {
    await openSpotDetail([{ utcOffsetMinutes: -240 }]);

    await press('Wed 1 May 2024, 05:00 (UTC−4)');
    await press('Lisbon time', 'radio');
    await press('Save');

    expect(await screen.findByText('Wed 1 May 2024, 05:00')).toBeOnTheScreen();
  });

  test('the screen follows a spot that moves to another day', async () => {
    await openSpotDetail([{ description: 'Custard tarts' }, {}]);

    await saveField(/1 May 2024/, 'Date', '2024-05-03');

    expect(await screen.findByText('Day 3')).toBeOnTheScreen();
    expect(screen.getByText('Custard tarts')).toBeOnTheScreen();
  });
});

describe('location', () => {
  async function denyLocationPrompt() {
    const { phone } = await openSpotDetail();
    phone.location.permission.setPromptResponse('denied');
    await press('Add a location');
    await press('I’m here');
    await screen.findByText(/Allow location access/);
    return phone;
  }

  test('takes the position of the spot nearest in time', async () => {
    const { account, spots } = await openSpotDetail([{}, PORTO]);

    await press('Add a location');
    await press('Near Porto');

    await expectSyncedSpot(account, { id: spots[0].id, ...PORTO });
  });

  test('takes the position of the phone', async () => {
    await openSpotDetail();

    await press('Add a location');
    await press('I’m here');

    expect(await screen.findByRole('heading', { name: 'Lisbon, Portugal' })).toBeOnTheScreen();
  });

  test('takes a point on the map', async () => {
    const { account, phone } = await openSpotDetail();
    await press('Add a location');
    await press('Pick on map');

    act(() => phone.maps.getView().onPress(PORTO));
    await press('Use this location');

    await expectSyncedSpot(account, PORTO);
  });

  test('a denied permission links to the settings', async () => {
    const phone = await denyLocationPrompt();

    await press('Open Settings');

    expect(phone.sharing.openedUrls).toEqual(['app-settings:']);
  });

  test('the permission is checked again on returning to the app', async () => {
    const phone = await denyLocationPrompt();

    focusManager.setFocused(false);
    phone.location.permission.setStatus('granted');
    focusManager.setFocused(true);

    await waitFor(() => expect(screen.queryByText(/Allow location access/)).not.toBeOnTheScreen());
  });

  test('a phone without a fix explains what to do', async () => {
    const { phone } = await openSpotDetail();
    phone.location.setPosition(null);

    await press('Add a location');
    await press('I’m here');

    expect(await screen.findByRole('alert')).toHaveTextContent(/location services are on/);
  });

  test('removal also clears the place names', async () => {
    const { account } = await openSpotDetail([{ ...LISBON, cityOverride: 'Alfama' }]);

    await press(/38.7139° N/);
    await press('Remove location');

    await expectSyncedSpot(account, { lat: null, lon: null, city: null, cityOverride: null });
  });

  test('a move to another city drops the corrected name', async () => {
    await openSpotDetail([{ ...PORTO, cityOverride: 'Ribeira' }]);

    await press(/41.1496° N/);
    await press('I’m here');

    expect(await screen.findByRole('heading', { name: 'Lisbon, Portugal' })).toBeOnTheScreen();
  });

  test('a small adjustment keeps the corrected name', async () => {
    const { account } = await openSpotDetail([{ lat: 38.712, lon: -9.13, cityOverride: 'Alfama' }]);

    await press(/38.7120° N/);
    await press('I’m here');

    await expectSyncedSpot(account, { ...LISBON, cityOverride: 'Alfama' });
  });
});

describe('city name', () => {
  async function syncCorrectedCity() {
    const { account } = await openSpotDetail([LISBON], { visibility: 'public' });
    await saveField(/City name/, 'City name', 'Graça');
    await expectSyncedSpot(account, { cityOverride: 'Graça', city: 'Lisbon' });
    return (await readServerChanges(account)).trips[0];
  }

  test('a correction survives sync and geocoding', async () => {
    await syncCorrectedCity();

    expect(await screen.findByRole('heading', { name: 'Graça, Portugal' })).toBeOnTheScreen();
  });

  test('a correction shows on the web page', async () => {
    const trip = await syncCorrectedCity();

    const response = await fetch(`${testServer.apiUrl}/t/${trip.shareSlug}`);

    expect(await response.text()).toContain('Graça, Portugal');
  });

  test('another traveller finds the trip by the corrected name', async () => {
    const trip = await syncCorrectedCity();
    const reader = await signInTestAccount(testServer);

    const { data } = await reader.api.GET('/explore', { params: { query: { q: 'graca' } } });

    expect(data.items.map((item) => item.shareSlug)).toContain(trip.shareSlug);
  });

  test('an empty name restores the geocoded one', async () => {
    await openSpotDetail([{ ...LISBON, cityOverride: 'Alfama' }]);

    await saveField(/City name/, 'City name', '  ');

    expect(await screen.findByRole('heading', { name: 'Lisbon, Portugal' })).toBeOnTheScreen();
  });
});
