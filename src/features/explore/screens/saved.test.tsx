import {
  PAGE_SIZE,
  openApp,
  publishTripsInOneCity,
  makeTripPrivate,
  getListedTitles,
} from '@dev/jest/exploreScreens';
import { publishTrip } from '@dev/jest/publishedTrips';
import { press, screen } from '@dev/jest/renderApp';
import { createServerSpots, deleteServerTrip } from '@dev/testing/serverTrips';
import { waitFor } from '@testing-library/react-native';

function deleteTrip({ author, id }) {
  return deleteServerTrip(author, id);
}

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
