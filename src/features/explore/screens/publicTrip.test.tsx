import { openApp, makeTripPrivate } from '@dev/jest/exploreScreens';
import { publishTrip } from '@dev/jest/publishedTrips';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { LISBON, PORTO } from '@dev/testing/positions';
import { createServerTrip } from '@dev/testing/serverTrips';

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
