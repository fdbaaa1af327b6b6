import {
  acceptTokyoProposal,
  arrangeLibrary,
  buildHomePhotos,
  buildTokyoPhotos,
  suspendCalls,
  waitForTripMap,
} from '@dev/jest/findTripsScreen';
import { press, screen } from '@dev/jest/renderApp';
import { createServerTrip } from '@dev/testing/serverTrips';

test('a proposal shows a title from its places, its local dates and its photo count', async () => {
  const { openFindTrips } = await arrangeLibrary();

  openFindTrips();

  const card = await screen.findByRole('button', { name: /^Tokyo/ });
  expect(card).toHaveTextContent(/1–2 May 2024 · 3 photos/);
});

test('the scan shows its progress', async () => {
  const { phone, openFindTrips } = await arrangeLibrary();
  suspendCalls(phone.photoLibrary, 'getAssetPosition', 16);

  openFindTrips();

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  expect(screen.getByText('Going through 23 photos…')).toBeOnTheScreen();
});

test('Cancel stops the scan and returns to My Trips', async () => {
  const { phone, openFindTrips } = await arrangeLibrary();
  const { spy, resumeCalls } = suspendCalls(phone.photoLibrary, 'getAssetPosition', 0);
  openFindTrips();
  await screen.findByText('Going through 23 photos…');

  await press('Cancel');
  spy.mockClear();
  resumeCalls();

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  expect(spy).not.toHaveBeenCalled();
});

describe('offline', () => {
  async function openOffline() {
    const arrangement = await arrangeLibrary();
    arrangement.phone.connectivity.setConnectionType('none');
    arrangement.openFindTrips();
    return arrangement;
  }

  test('a trip is created with its month as the title', async () => {
    const { readRecords } = await openOffline();

    await press(/^Trip in May 2024/);
    await press('Create trip with 3 photos');

    await waitForTripMap();
    expect((await readRecords()).trips).toMatchObject([{ title: 'Trip in May 2024' }]);
  });

  test('reconnecting gives a proposal the title from its places', async () => {
    const { phone } = await openOffline();
    await screen.findByText(/^You’re offline, so trips are named by date/);

    phone.connectivity.setConnectionType('wifi');

    expect(await screen.findByText('Tokyo')).toBeOnTheScreen();
  });
});

describe('an existing trip', () => {
  test('is not proposed again after it has been accepted', async () => {
    const { openFindTrips } = await arrangeLibrary();
    openFindTrips();
    await acceptTokyoProposal();
    await waitForTripMap();

    await press('Back');

    expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
  });

  test('from another phone is linked in place of its proposal', async () => {
    const { account, openFindTrips } = await arrangeLibrary();
    const spot = { takenAt: '2024-04-30T22:00:00.000Z', utcOffsetMinutes: 540 };
    await createServerTrip(account, { title: 'Golden Week', spots: [spot] });
    openFindTrips();
    await screen.findByText('You’re up to date');

    await press(/^Golden Week/);

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });

  test('on other dates hides no proposal', async () => {
    const { account, openFindTrips } = await arrangeLibrary();
    await createServerTrip(account, { spots: [{ takenAt: '2024-05-03T09:00:00.000Z' }] });

    openFindTrips();

    expect(await screen.findByText('We found 1 trip')).toBeOnTheScreen();
  });
});

test.each([
  ['no photos', [], 'No photos to look through'],
  ['only photos from home', buildHomePhotos(), 'No trips found'],
  [
    'no GPS',
    buildTokyoPhotos().map((photo) => ({ ...photo, position: null })),
    'Your photos don’t say where',
  ],
])('a library with %s explains why there is no proposal', async (_, photos, expectedTitle) => {
  const { openFindTrips } = await arrangeLibrary(photos);

  openFindTrips();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('denied photo access shows an explanation and a settings link', async () => {
  const { phone, openFindTrips } = await arrangeLibrary();
  phone.photoLibrary.permission.setStatus('undetermined');
  phone.photoLibrary.permission.setPromptResponse('denied');

  openFindTrips();

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('choosing more photos under limited access scans again', async () => {
  const { phone, openFindTrips } = await arrangeLibrary();
  phone.photoLibrary.permission.setStatus('limited');
  openFindTrips();
  await screen.findByText('No photos to look through');

  await press('Choose more');

  expect(await screen.findByText('We found 1 trip')).toBeOnTheScreen();
});

test('a failed scan can be retried', async () => {
  const { phone, openFindTrips } = await arrangeLibrary();
  jest.spyOn(phone.photoLibrary, 'listAssets').mockRejectedValueOnce(new Error('query failed'));
  openFindTrips();

  await press('Try again');

  expect(await screen.findByText('We found 1 trip')).toBeOnTheScreen();
});
