import {
  acceptTokyoProposal,
  arrangeLibrary,
  buildHomePhotos,
  buildTokyoPhotos,
  suspendCalls,
  waitForTripMap,
} from '@dev/jest/findTripsScreen';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { readServerRecords } from '@dev/testing/journalRecords';
import { TOKYO } from '@dev/testing/positions';
import { buildLibraryPhoto } from '@dev/testing/testPhotos';
import { userEvent, waitFor } from 'expo-router/testing-library';

function recordRequests(phone) {
  const requests = [];
  phone.connectivity.setInterceptor((request, forward) => {
    requests.push(request);
    return forward();
  });
  return requests;
}

test.each([
  ['header', 0],
  ['empty state', 1],
])('from the %s of My Trips, 3 taps and the photo prompt reach a map', async (_, buttonIndex) => {
  const { phone } = await arrangeLibrary();
  phone.photoLibrary.permission.setStatus('undetermined');
  renderApp(phone);
  await screen.findByText('No trips yet');

  await userEvent.press(screen.getAllByRole('button', { name: 'Find my trips' })[buttonIndex]);
  await press(/^Tokyo/);
  await press('Create trip with 3 photos');

  expect(await screen.findByRole('button', { name: 'Show the whole route' })).toBeOnTheScreen();
});

test('accepting creates a private trip in the time zone of its photos', async () => {
  const { account, openFindTrips } = await arrangeLibrary();
  openFindTrips();

  await acceptTokyoProposal();

  await waitFor(async () => expect((await readServerRecords(account)).spots).toHaveLength(3));
  expect((await readServerRecords(account)).trips).toMatchObject([
    { title: 'Tokyo', visibility: 'private', timeZone: 'Asia/Tokyo' },
  ]);
});

test('the cover of the trip shows its most photographed moment', async () => {
  const retake = buildLibraryPhoto({
    takenAt: '2024-05-01T18:00:05+09:00',
    position: TOKYO,
  });
  const photos = [...buildTokyoPhotos(), retake];
  const { openFindTrips, readRecords } = await arrangeLibrary([...buildHomePhotos(), ...photos]);
  openFindTrips();

  await acceptTokyoProposal();

  await waitForTripMap();
  const { trips, spots } = await readRecords();
  expect(spots.find(({ id }) => id === trips[0].coverSpotId).libraryAssetId).toBe(retake.id);
});

describe('before accepting', () => {
  async function openReview() {
    const { phone, openFindTrips } = await arrangeLibrary();
    const requests = recordRequests(phone);
    const getAssetFileUri = jest.spyOn(phone.photoLibrary, 'getAssetFileUri');
    openFindTrips();
    await press(/^Tokyo/);
    await screen.findByRole('button', { name: 'Create trip with 3 photos' });
    return { requests, getAssetFileUri };
  }

  test('no photo is opened or uploaded', async () => {
    const { requests, getAssetFileUri } = await openReview();

    expect(getAssetFileUri).not.toHaveBeenCalled();
    const writeRequests = requests.filter(({ method }) => method !== 'GET');
    // The app registers its push token at every start.
    expect(writeRequests.map(({ url }) => new URL(url).pathname)).toEqual(['/push-tokens']);
  });

  test('the server gets only the rounded position of the night away', async () => {
    const { requests } = await openReview();

    const urls = requests.map(({ url }) => new URL(url));
    const geocodeUrls = urls.filter(({ pathname }) => pathname === '/geocode');
    expect(geocodeUrls.map(({ search }) => search)).toEqual(['?lat=35.69&lon=139.69']);
  });

  test('an empty selection cannot be accepted', async () => {
    await openReview();

    await press('Deselect day, 1 May 2024');
    await press('Deselect day, 2 May 2024');

    expect(screen.getByRole('button', { name: 'Choose at least one photo' })).toBeDisabled();
  });

  test('leaving a changed selection asks first', async () => {
    await openReview();
    await press('Deselect day, 1 May 2024');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('only the photos that stay selected are imported', async () => {
  const { openFindTrips, readRecords } = await arrangeLibrary();
  openFindTrips();
  await press(/^Tokyo/);

  await press('Deselect day, 1 May 2024');
  await press('Create trip with 1 photo');

  await waitForTripMap();
  expect((await readRecords()).spots).toMatchObject([{ takenAt: '2024-05-02T01:00:00.000Z' }]);
});

test('more than 50 photos are imported under one progress bar', async () => {
  const photos = Array.from({ length: 56 }, (_, index) =>
    buildLibraryPhoto({
      takenAt: `2024-05-0${1 + Math.floor(index / 8)}T${10 + (index % 8)}:00:00+09:00`,
      position: TOKYO,
    }),
  );
  const { phone, openFindTrips, readRecords } = await arrangeLibrary([
    ...buildHomePhotos(),
    ...photos,
  ]);
  const { resumeCalls } = suspendCalls(phone.photoLibrary, 'getAssetFileUri', 50);
  openFindTrips();

  await acceptTokyoProposal();
  await screen.findByText('50 of 56');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 89 });
  resumeCalls();

  await waitForTripMap();
  expect((await readRecords()).spots).toHaveLength(56);
});

describe('Stop', () => {
  test('keeps the photos that were being saved', async () => {
    const { phone, openFindTrips, readRecords } = await arrangeLibrary();
    const { spy, resumeCalls } = suspendCalls(phone.imageProcessor, 'decodeImage', 0);
    openFindTrips();
    await acceptTokyoProposal();
    await waitFor(() => expect(spy).toHaveBeenCalledTimes(2));

    await press('Stop');
    resumeCalls();

    await waitForTripMap();
    expect((await readRecords()).spots).toHaveLength(2);
  });

  test('before the first photo leaves no trip', async () => {
    const { phone, openFindTrips, readRecords } = await arrangeLibrary();
    const { resumeCalls } = suspendCalls(phone.photoLibrary, 'getAssetFileUri', 0);
    openFindTrips();
    await acceptTokyoProposal();

    await press('Stop');
    resumeCalls();

    await screen.findByRole('button', { name: 'Create trip with 3 photos' });
    expect((await readRecords()).trips).toEqual([]);
  });
});

test('retrying a failed photo adds it to the same trip', async () => {
  const [cloudPhoto, ...photos] = buildTokyoPhotos();
  const { phone, openFindTrips, readRecords } = await arrangeLibrary([
    ...buildHomePhotos(),
    ...photos,
    { ...cloudPhoto, isInCloud: true },
  ]);
  phone.photoLibrary.isCloudReachable = false;
  openFindTrips();
  await acceptTokyoProposal();
  await screen.findByText('1 photo couldn’t be added');

  phone.photoLibrary.isCloudReachable = true;
  await press('Try again');

  await waitForTripMap();
  const { trips, spots } = await readRecords();
  expect(trips).toHaveLength(1);
  expect(spots).toHaveLength(3);
});

test('a link to a proposal starts a scan', async () => {
  const { phone } = await arrangeLibrary();

  renderApp(phone, '/find-trips/0');

  expect(await screen.findByText('We found 1 trip')).toBeOnTheScreen();
});
