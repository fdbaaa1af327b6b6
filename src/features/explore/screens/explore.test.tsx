import { publishTrip } from '@dev/jest/publishedTrips';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone, testServer } from '@dev/jest/testPhone';
import { LISBON, PORTO, TOKYO } from '@dev/testing/positions';
import { createServerSpots, createServerTrip, deleteServerTrip } from '@dev/testing/serverTrips';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

const SEARCH_LABEL = 'Search a city or country';
const OFFLINE_BANNER = 'You’re offline, so this may be out of date.';
const PAGE_SIZE = 20;
const SAO_PAULO = { lat: -23.5475, lon: -46.6361 };

async function openApp(path, { savedTrips = [] } = {}) {
  const { phone, account } = await createSignedInPhone();
  for (const { shareSlug } of savedTrips) {
    await account.api.PUT('/saved-trips/{shareSlug}', { params: { path: { shareSlug } } });
  }
  const { stopApp } = renderApp(phone, path);

  async function restartApp(nextPath, connectionType) {
    await stopApp();
    phone.connectivity.setConnectionType(connectionType);
    renderApp(phone, nextPath);
  }

  return { phone, account, restartApp };
}

/** Publishes `count` trips in a city that no other test uses. */
async function publishTripsInOneCity(count) {
  const city = crypto.randomUUID();
  const spots = [{ ...LISBON, cityOverride: city }];
  const trips = [await publishTrip({ title: 'Trip 1', spots })];
  while (trips.length < count) {
    const title = `Trip ${trips.length + 1}`;
    trips.push(await createServerTrip(trips[0].author, { title, visibility: 'public', spots }));
  }
  return { city, trips };
}

function makeTripPrivate({ author, id, title, timeZone, updatedAtByGroup }) {
  const timestamps = { ...updatedAtByGroup, visibility: new Date().toISOString() };
  const body = { title, timeZone, visibility: 'private', updatedAtByGroup: timestamps };
  return author.api.PUT('/trips/{id}', { params: { path: { id } }, body });
}

function deleteTrip({ author, id }) {
  return deleteServerTrip(author, id);
}

function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

/** A virtualised list mounts only its first rows in Jest, so this reads its data. */
function getListedTitles() {
  return screen.UNSAFE_getByType(FlatList).props.data.map((trip) => trip.title);
}

describe('Explore', () => {
  test.each([
    ['sao paulo', SAO_PAULO],
    [' PORTUGAL ', LISBON],
    ['lisb', LISBON],
    ['100%', { ...LISBON, cityOverride: '100% Beach' }],
    ['lis\0bon\uD800', LISBON],
  ])('the search %j finds only its place', async (searchText, spot) => {
    const trip = await publishTrip({ spots: [spot] });
    const otherTrip = await publishTrip({ spots: [{ ...TOKYO, cityOverride: '1000 Islands' }] });
    await openApp('/explore');
    await screen.findByText(otherTrip.title);

    await fillField(SEARCH_LABEL, searchText);

    await waitUntilAbsent(otherTrip.title);
    expect(screen.getByText(trip.title)).toBeOnTheScreen();
  });

  test('a search without results names what was typed', async () => {
    await openApp('/explore');

    await fillField(SEARCH_LABEL, 'Atlantis ');

    expect(await screen.findByText('No trips found for “Atlantis”')).toBeOnTheScreen();
  });

  test('"Most saved" puts an older trip with a save first', async () => {
    const { city, trips } = await publishTripsInOneCity(2);
    await openApp('/explore', { savedTrips: [trips[0]] });
    await fillField(SEARCH_LABEL, city);
    await waitFor(() => expect(getListedTitles()).toEqual(['Trip 2', 'Trip 1']));

    await press('Most saved');

    await waitFor(() => expect(getListedTitles()).toEqual(['Trip 1', 'Trip 2']));
  });

  test('the end of the list loads the next page without repeats', async () => {
    const { city, trips } = await publishTripsInOneCity(PAGE_SIZE + 1);
    const expectedTitles = trips.map((trip) => trip.title).reverse();
    await publishTrip();
    await openApp('/explore');
    await fillField(SEARCH_LABEL, city);
    await waitFor(() => expect(getListedTitles()).toEqual(expectedTitles.slice(0, PAGE_SIZE)));

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    await waitFor(() => expect(getListedTitles()).toEqual(expectedTitles));
  });

  test('cached results show with a banner after an offline restart', async () => {
    const trip = await publishTrip();
    const { restartApp } = await openApp('/explore');
    await screen.findByText(trip.title);

    await restartApp('/explore', 'none');

    expect(await screen.findByText(trip.title)).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('a new search offline filters the loaded trips', async () => {
    const trip = await publishTrip({ spots: [SAO_PAULO] });
    const otherTrip = await publishTrip();
    const { phone } = await openApp('/explore');
    await screen.findByText(otherTrip.title);
    phone.connectivity.setConnectionType('none');

    await fillField(SEARCH_LABEL, 'sao paulo, BRA');

    await waitUntilAbsent(otherTrip.title);
    expect(screen.getByText(trip.title)).toBeOnTheScreen();
  });

  test('offline without a cache it says so, and loads on reconnect', async () => {
    const trip = await publishTrip();
    const { phone } = await createSignedInPhone();
    phone.connectivity.setConnectionType('none');
    renderApp(phone, '/explore');
    await screen.findByText('No connection');

    phone.connectivity.setConnectionType('wifi');

    expect(await screen.findByText(trip.title)).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('an empty list points to Explore', async () => {
    await openApp('/saved');

    expect(await screen.findByText('Save trips from Explore')).toBeOnTheScreen();
  });

  test('a save shows before the server answers', async () => {
    const trip = await publishTrip();
    const { phone } = await openApp(`/t/${trip.shareSlug}`);
    await screen.findByText('Tram 28');
    phone.connectivity.setInterceptor(() => new Promise(() => {}));

    await press('Save');

    expect(await screen.findByText('1 save')).toBeOnTheScreen();
  });

  test('a slow refresh does not overwrite a later save', async () => {
    const trip = await publishTrip();
    const { phone, restartApp } = await openApp(`/t/${trip.shareSlug}`);
    await screen.findByText('Tram 28');
    const heldResponses = [];
    phone.connectivity.setInterceptor(async (request, forward) => {
      const response = await forward();
      if (!request.url.includes('/shared-trips/')) return response;
      return new Promise((resolve) => heldResponses.push(() => resolve(response)));
    });
    await createServerSpots(trip.author, trip.id, [{ description: 'Added later' }]);
    await restartApp(`/t/${trip.shareSlug}`, 'wifi');
    await waitFor(() => expect(heldResponses).toHaveLength(1));

    await press('Save');
    await waitFor(() => expect(heldResponses).toHaveLength(2));
    heldResponses.reverse().forEach((releaseResponse) => releaseResponse());

    await screen.findByText('Added later');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('a failed save is rolled back with a message', async () => {
    const trip = await publishTrip();
    const { phone } = await openApp('/explore');
    await screen.findByText(trip.title);
    phone.connectivity.setConnectionType('none');

    await press(`Save ${trip.title}`);

    await screen.findByText(/We couldn’t reach Waypost/);
    expect(await screen.findByLabelText(`Save ${trip.title}`)).toHaveTextContent('0');
  });

  test('Undo restores a removed trip', async () => {
    const trip = await publishTrip();
    const { account } = await openApp('/saved', { savedTrips: [trip] });
    const countSaves = async () => (await account.api.GET('/saved-trips')).data.items.length;
    await press(`Remove ${trip.title} from Saved`);
    await waitFor(async () => expect(await countSaves()).toBe(0));

    await press('Undo');

    expect(await screen.findByText(trip.title)).toBeOnTheScreen();
    await waitFor(async () => expect(await countSaves()).toBe(1));
  });

  test('a trip that was opened and saved reads after an offline restart', async () => {
    const trip = await publishTrip();
    const { restartApp } = await openApp(`/t/${trip.shareSlug}`);
    await press('Save');
    await press('Back');
    await press('Saved', 'tab');
    await screen.findByRole('link', { name: trip.title });

    await restartApp('/saved', 'none');
    await press(trip.title, 'link');

    expect(await screen.findByText('Tram 28')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('more than one page of saved trips is listed offline', async () => {
    const { trips } = await publishTripsInOneCity(PAGE_SIZE + 1);
    const { restartApp } = await openApp('/saved', { savedTrips: trips });
    await screen.findByText(trips.at(-1).title);

    await restartApp('/saved', 'none');

    await waitFor(() => expect(getListedTitles()).toHaveLength(trips.length));
  });

  test.each([
    ['went private', makeTripPrivate],
    ['was deleted', deleteTrip],
  ])('a trip that %s drops out', async (_case, closeTrip) => {
    const trip = await publishTrip();
    const { restartApp } = await openApp('/saved', { savedTrips: [trip] });
    await screen.findByText(trip.title);

    await closeTrip(trip);
    await restartApp('/saved', 'wifi');

    expect(await screen.findByText('Save trips from Explore')).toBeOnTheScreen();
  });
});

describe('Public Trip View', () => {
  test('a day names its places in order, with the distance', async () => {
    const trip = await publishTrip({ spots: [LISBON, PORTO] });

    await openApp(`/t/${trip.shareSlug}`);

    expect(await screen.findByText('Lisbon → Porto · 275 km')).toBeOnTheScreen();
  });

  test('a spot opens in the maps app', async () => {
    const trip = await publishTrip();
    const { phone } = await openApp(`/t/${trip.shareSlug}`);

    await press('Tram 28');
    await press('Open in Maps');

    expect(phone.sharing.openedUrls).toEqual([
      'https://maps.apple.com/?ll=38.714,-9.139&q=Lisbon%2C%20Portugal',
    ]);
  });

  test('the author leads to their other trips', async () => {
    const { author, shareSlug } = await publishTrip();
    await createServerTrip(author, { title: 'Douro', visibility: 'public', spots: [PORTO] });
    await openApp(`/t/${shareSlug}`);

    await press('Ana Author', 'link');

    expect(await screen.findByText('Douro')).toBeOnTheScreen();
  });

  test('the owner gets no Save button', async () => {
    const trip = await publishTrip();
    const { phone } = await createSignedInPhone(trip.author);

    renderApp(phone, `/t/${trip.shareSlug}`);

    await screen.findByText('This is your trip as others see it.');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a closed link replaces the cached trip', async () => {
    const trip = await publishTrip();
    const { phone, restartApp } = await openApp(`/t/${trip.shareSlug}`);
    await screen.findByText('Tram 28');

    await makeTripPrivate(trip);
    await restartApp(`/t/${trip.shareSlug}`, 'wifi');

    expect(await screen.findByText('This trip isn’t available')).toBeOnTheScreen();
    expect((await phone.keyValueStore.getAllKeys()).join()).not.toContain(trip.shareSlug);
  });
});

describe('moderation', () => {
  async function fillReport(trip, details) {
    await openApp(`/t/${trip.shareSlug}`);
    await press('More');
    await press('Report this trip');
    await press('Spam or advertising');
    await fillField('Anything we should know? (optional)', details);
  }

  test('a report reaches the operator', async () => {
    const details = `Sells watches ${crypto.randomUUID()}`;
    await fillReport(await publishTrip(), details);

    await press('Send report');

    await waitFor(async () => {
      const response = await fetch(`${testServer.fakesUrl}/messages?to=support@example.com`);
      expect(await response.json()).toContainEqual(
        expect.objectContaining({
          subject: 'Trip reported: spam',
          text: expect.stringContaining(details),
        }),
      );
    });
  });

  test('closing a report with typed details asks first', async () => {
    await fillReport(await publishTrip(), 'Sells watches');

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('blocking an author removes their trips from Explore', async () => {
    const otherTrip = await publishTrip();
    const trip = await publishTrip();
    await openApp('/explore');
    await press(trip.title, 'link');

    await press('More');
    await press('Block Ana Author');
    await press('Block');

    await screen.findByText(otherTrip.title);
    expect(screen.queryByText(trip.title)).toBeNull();
  });

  test('Settings unblocks a traveller', async () => {
    const { author } = await publishTrip();
    const { phone, account } = await createSignedInPhone();
    await account.api.PUT('/blocks/{userId}', { params: { path: { userId: author.user.id } } });
    renderApp(phone, '/settings/blocked');

    await press('Unblock Ana Author');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});
