import { press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { LISBON } from '@dev/testing/positions';
import { createServerTrip } from '@dev/testing/serverTrips';
import { buildExifJpegUri } from '@dev/testing/testPhotos';
import { waitFor } from '@testing-library/react-native';

import { createSpot } from '@/lib/journal/spotEdits';
import { storePhoto } from '@/lib/photos/photoFiles';

const OFFLINE_MESSAGE = 'You’re offline. Connect to the internet to get a link to this trip.';

async function openShareSheet(fields = { visibility: 'unlisted' }) {
  const { phone, account } = await createSignedInPhone();
  const trip = await createServerTrip(account, fields);
  const { runtime, stopApp } = renderApp(phone);
  await press(trip.title);
  await press('Share');
  return { phone, account, trip, runtime, stopApp };
}

async function addLocalSpot(scope, tripId) {
  const { mediaKey, ...size } = await storePhoto(scope, buildExifJpegUri({}));
  const time = { takenAt: '2024-05-01T09:00:00.000Z', utcOffsetMinutes: 60 };
  await createSpot(scope, tripId, { originalMediaKey: mediaKey, ...size, ...time });
}

function getSharedTrip(account, shareSlug) {
  return account.api.GET('/shared-trips/{shareSlug}', { params: { path: { shareSlug } } });
}

describe('a private trip', () => {
  test('gives no link until the server has the change', async () => {
    const { phone, trip } = await openShareSheet({ visibility: 'private' });
    phone.connectivity.setInterceptor(() => Promise.reject(new TypeError('connection reset')));
    await press('Make unlisted and share');
    await screen.findByText(/We couldn’t reach Waypost/);
    expect(phone.sharing.sharedLinks).toEqual([]);

    phone.connectivity.setInterceptor(null);
    await press('Try again');

    await waitFor(() => expect(phone.sharing.sharedLinks).toMatchObject([{ url: trip.shareUrl }]));
  });

  test('is shared while a photo upload is stalled', async () => {
    const { phone, trip, runtime } = await openShareSheet({ visibility: 'private' });
    phone.connectivity.setInterceptor((request, forward) =>
      request.url.includes('/media/') ? new Promise(() => {}) : forward(),
    );
    await addLocalSpot(runtime.sessionStore.getState().scope, trip.id);

    await press('Make unlisted and share');

    await waitFor(() => expect(phone.sharing.sharedLinks).toHaveLength(1));
    expect(screen.getByText(/Some photos are still to upload/)).toBeOnTheScreen();
  });

  test('cannot be shared offline', async () => {
    const { phone } = await openShareSheet({ visibility: 'private' });

    phone.connectivity.setConnectionType('none');

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make unlisted and share' })).toBeDisabled();
  });
});

describe('an unlisted trip', () => {
  const title = 'Fish & chips #1 <script>';

  test.each([
    ['Facebook', (url) => ({ u: url })],
    ['Twitter', (url) => ({ text: title, url })],
    ['E-mail', (url) => ({ subject: title, body: `Here’s my trip, “${title}”: ${url}` })],
  ])('opens in %s with its text intact', async (target, buildExpectedParameters) => {
    const { phone, trip } = await openShareSheet({ title, visibility: 'unlisted' });

    await press(target);

    await waitFor(() => expect(phone.sharing.openedUrls).toHaveLength(1));
    const parameters = Object.fromEntries(new URL(phone.sharing.openedUrls[0]).searchParams);
    expect(parameters).toEqual(buildExpectedParameters(trip.shareUrl));
  });

  test('opens the system sheet if the chosen app is missing', async () => {
    const { phone, trip } = await openShareSheet();
    phone.sharing.openUrl = () => Promise.reject(new Error('no app handles the URL'));

    await press('E-mail');

    await waitFor(() => expect(phone.sharing.sharedLinks).toMatchObject([{ url: trip.shareUrl }]));
  });

  test('has a link to copy offline', async () => {
    const { phone, trip } = await openShareSheet();
    phone.connectivity.setConnectionType('none');

    await press('Copy link');

    await screen.findByText('Link copied');
    expect(phone.sharing.copiedTexts).toEqual([trip.shareUrl]);
  });

  test('gets a new link that closes the old one', async () => {
    const { phone, account, trip } = await openShareSheet();

    await press('Replace link');
    await press('Replace');
    await press('Copy link');

    await screen.findByText('Link copied');
    const newSlug = phone.sharing.copiedTexts[0].split('/').at(-1);
    expect((await getSharedTrip(account, newSlug)).response.status).toBe(200);
    expect((await getSharedTrip(account, trip.shareSlug)).response.status).toBe(404);
  });
});

describe('Hide my home area', () => {
  test('accepting the offer hides the position of a spot at home', async () => {
    const { account, trip } = await openShareSheet({ visibility: 'unlisted', spots: [LISBON] });

    await press('Set it up');
    await press('I’m here');

    await screen.findByText('Your home area is hidden');
    const { data } = await getSharedTrip(account, trip.shareSlug);
    expect(data.cover).toMatchObject({ lat: null, lon: null });
  });

  test.each(['No thanks', 'Other apps'])('is not offered again after "%s"', async (label) => {
    const { phone, trip, stopApp } = await openShareSheet();
    await screen.findByText('Hide my home area');
    await press(label);
    await waitFor(() => expect(screen.queryByText('Hide my home area')).not.toBeOnTheScreen());

    await stopApp();
    renderApp(phone, `/trips/${trip.id}`);
    await press('Share');
    await press('Replace link');
    await press('Cancel');

    await screen.findByText('Copy link');
    expect(screen.queryByText('Hide my home area')).toBeNull();
  });

  test('asks before it replaces an existing home area', async () => {
    const { phone } = await createSignedInPhone();
    renderApp(phone, '/settings/home-area');
    await press('I’m here');
    await screen.findByText('Your home area is hidden');

    await press('I’m here');

    expect(await screen.findByText('Move your home area?')).toBeOnTheScreen();
  });

  test('can be turned off in Settings', async () => {
    const { phone, account } = await createSignedInPhone();
    renderApp(phone, '/settings/home-area');
    await press('I’m here');

    await press('Stop hiding my home area');
    await press('Stop hiding');

    await screen.findByText('Keep home off the map');
    expect((await account.api.GET('/me')).data.hasHomeArea).toBe(false);
  });
});
