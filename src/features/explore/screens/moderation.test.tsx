import { openApp } from '@dev/jest/exploreScreens';
import { publishTrip } from '@dev/jest/publishedTrips';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone, testServer } from '@dev/jest/testPhone';
import { waitFor } from '@testing-library/react-native';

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
