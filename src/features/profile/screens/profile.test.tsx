import { press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { createServerTrip } from '@dev/testing/serverTrips';

import { getSyncEngine } from '@/features/sync';
import { deleteTrip, updateTrip } from '@/lib/journal/tripEdits';

import * as travelSummaryService from '../services/loadTravelSummary';
import * as travelSummary from '../utils/travelSummary';

const PORTUGAL_STAMP = 'Portugal, first visited May 2024';

/** Opens the Profile offline, on a phone that has pulled a trip to Portugal and one to Japan. */
async function openProfile() {
  const { phone, account, scope: setupScope } = await createSignedInPhone();
  await createServerTrip(account, {
    spots: [
      { lat: 38.7139, lon: -9.1394, description: 'Tram 28' },
      { lat: 41.1496, lon: -8.611, takenAt: '2024-05-03T12:00:00Z' },
    ],
  });
  const japanTrip = await createServerTrip(account, {
    title: 'Autumn in Japan',
    spots: [{ lat: 35.0116, lon: 135.7681, takenAt: '2023-11-04T03:00:00Z' }],
  });
  await getSyncEngine(setupScope).pull();
  phone.connectivity.setConnectionType('none');
  const { runtime } = renderApp(phone, '/profile');
  await screen.findByText('Test Traveller');
  return { phone, account, japanTrip, scope: runtime.sessionStore.getState().scope };
}

async function renameTripOnTripsTab(scope, tripId) {
  await press('Trips', 'tab');
  await updateTrip(scope, tripId, { title: 'Kyoto' });
  await screen.findByText('Kyoto');
}

test('totals the countries, cities, days and distance of all trips', async () => {
  await openProfile();

  const figures = await screen.findAllByLabelText(/^\d+ \w+$/);

  expect(figures.map((figure) => figure.props['aria-label'])).toEqual([
    '2 countries',
    '3 cities',
    '4 days',
    '275 km',
  ]);
});

test('the world map names the visited countries', async () => {
  await openProfile();

  expect(await screen.findByLabelText('World map showing Portugal, Japan')).toBeOnTheScreen();
});

test("a stamp leads to its country's trips", async () => {
  await openProfile();

  await press(PORTUGAL_STAMP);
  await press('Lisbon Week');

  expect(await screen.findByText('Tram 28')).toBeOnTheScreen();
});

test('the portfolio link opens the web page', async () => {
  const { phone, account } = await openProfile();

  await press('View web portfolio', 'link');

  expect(phone.sharing.openedUrls).toEqual([account.user.portfolioUrl]);
});

test('a user without spots sees the empty state', async () => {
  const { phone } = await createSignedInPhone();

  renderApp(phone, '/profile');

  expect(await screen.findByText('No stamps yet')).toBeOnTheScreen();
});

test('a new phone without a connection says that trips may be missing', async () => {
  const { phone } = await createSignedInPhone();
  phone.connectivity.setConnectionType('none');

  renderApp(phone, '/profile');

  expect(await screen.findByText(/couldn’t check for trips/)).toBeOnTheScreen();
});

test('"Try again" recovers from a failed read', async () => {
  jest
    .spyOn(travelSummaryService, 'loadTravelSummary')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await openProfile();

  await press('Try again');

  expect(await screen.findByLabelText(PORTUGAL_STAMP)).toBeOnTheScreen();
});

test('a commit recomputes nothing while the tab is hidden', async () => {
  const { scope, japanTrip } = await openProfile();
  await screen.findByLabelText(PORTUGAL_STAMP);
  const loadTravelSummary = jest.spyOn(travelSummaryService, 'loadTravelSummary').mockClear();

  await renameTripOnTripsTab(scope, japanTrip.id);

  expect(loadTravelSummary.mock.calls.length).toBe(0);
});

test('returning to the tab recomputes only the trip that changed', async () => {
  const { scope, japanTrip } = await openProfile();
  await screen.findByLabelText(PORTUGAL_STAMP);
  const summarizeTrip = jest.spyOn(travelSummary, 'summarizeTrip');
  await renameTripOnTripsTab(scope, japanTrip.id);

  await press('Profile', 'tab');
  await press(/^Japan/);

  await screen.findByText('Kyoto');
  expect(summarizeTrip.mock.calls.map(([journal]) => journal.trip.id)).toEqual([japanTrip.id]);
});

test("deleting a country's only trip removes the country", async () => {
  const { scope, japanTrip } = await openProfile();
  await screen.findByLabelText('2 countries');

  await deleteTrip(scope, japanTrip.id);

  expect(await screen.findByLabelText('1 country')).toBeOnTheScreen();
});
