import {
  PAGE_SIZE,
  openApp,
  publishTripsInOneCity,
  getListedTitles,
} from '@dev/jest/exploreScreens';
import { publishTrip } from '@dev/jest/publishedTrips';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { LISBON, TOKYO } from '@dev/testing/positions';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

const SEARCH_LABEL = 'Search a city or country';
const OFFLINE_BANNER = 'You’re offline, so this may be out of date.';
const SAO_PAULO = { lat: -23.5475, lon: -46.6361 };

function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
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
