import { press, renderApp, screen } from '@dev/jest/renderApp';
import {
  expectSyncedSpot,
  openSpotDetail,
  readDisplayedPhoto,
  readServerChanges,
} from '@dev/jest/spotDetail';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { LISBON } from '@dev/testing/positions';
import { createServerTrip } from '@dev/testing/serverTrips';
import { Image } from 'expo-image';
import { fireEvent, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

function swipeLeft() {
  const layout = { width: 390, height: 400 };
  fireEvent(screen.getByTestId('root'), 'layout', { nativeEvent: { layout } });
  fireGestureHandler(getByGestureTestId('pan'), [
    { translationX: 0, absoluteX: 350, velocityX: -900 },
    { translationX: -150, absoluteX: 200, velocityX: -900 },
    { translationX: -300, absoluteX: 50, velocityX: -900 },
  ]);
}

test('shows the place, description, local time and coordinates', async () => {
  await openSpotDetail([{ ...LISBON, description: 'Custard tarts' }]);

  expect(await screen.findByRole('heading', { name: 'Lisbon, Portugal' })).toBeOnTheScreen();
  expect(screen.getByText('Custard tarts')).toBeOnTheScreen();
  expect(screen.getByText('Wed 1 May 2024, 10:00')).toBeOnTheScreen();
  expect(screen.getByText('38.7139° N, 9.1394° W')).toBeOnTheScreen();
});

test('the next button shows the next spot', async () => {
  await openSpotDetail([{}, { description: 'Second stop' }]);

  await press('Next spot');

  expect(await screen.findByText('Second stop')).toBeOnTheScreen();
});

test('a swipe continues from the spot that a button selected', async () => {
  await openSpotDetail([{}, {}, { description: 'Third stop' }]);
  await press('Next spot');

  swipeLeft();

  expect(await screen.findByText('Third stop')).toBeOnTheScreen();
});

test('mounts 3 photos of a trip with 1,000 spots', async () => {
  const { phone, account } = await createSignedInPhone();
  const trip = await createServerTrip(account, { spots: Array(1000).fill({}) });

  renderApp(phone, `/trips/${trip.id}/spots/${trip.spots[499].id}`);

  await screen.findByText('500 of 1,000');
  expect(screen.getByRole('img', { name: /^Photo:/ }).findAllByType(Image)).toHaveLength(3);
});

test('a photo that fails to load can be requested again', async () => {
  const { phone, account } = await createSignedInPhone();
  const trip = await createServerTrip(account, { spots: [{}] });
  renderApp(phone, `/trips/${trip.id}/spots/${trip.spots[0].id}`);
  const gallery = await screen.findByRole('img', { name: /^Photo:/ });
  fireEvent(gallery.findByType(Image), 'error');
  expect(await readDisplayedPhoto()).toMatchObject({ width: 480 });

  await press('Try again');

  expect(await readDisplayedPhoto()).toMatchObject({ width: 640 });
});

test('Back leaves full screen before it leaves the spot', async () => {
  await openSpotDetail([{ description: 'Custard tarts' }]);
  await press('View full screen');
  expect(screen.queryByText('Custard tarts')).not.toBeOnTheScreen();

  await press('Back');

  expect(screen.getByText('Custard tarts')).toBeOnTheScreen();
});

test('"Set as trip cover" syncs the displayed spot as the cover', async () => {
  const { account, spots } = await openSpotDetail([{}, {}]);
  await press('Next spot');

  await press('More');
  await press('Set as trip cover');

  await waitFor(async () => {
    expect((await readServerChanges(account)).trips).toMatchObject([{ coverSpotId: spots[1].id }]);
  });
});

test('"Show on the map" opens the Map tab', async () => {
  await openSpotDetail([LISBON]);

  await press('More');
  await press('Show on the map');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('"Send as a postcard" opens the composer with the photo chosen', async () => {
  const { account, spots } = await openSpotDetail();
  await expectSyncedSpot(account, { id: spots[0].id });

  await press('Send as a postcard');

  expect(await screen.findByRole('radio', { name: 'Full-bleed' })).toBeOnTheScreen();
});

test('a confirmed deletion syncs', async () => {
  const { account, spots } = await openSpotDetail();

  await press('More');
  await press('Delete spot');
  await press('Delete');

  await expectSyncedSpot(account, { id: spots[0].id, deletedAt: expect.any(String) });
});

test('a cancelled deletion keeps the spot', async () => {
  await openSpotDetail([{ description: 'Custard tarts' }]);

  await press('More');
  await press('Delete spot');
  await press('Cancel');

  expect(await screen.findByText('Custard tarts')).toBeOnTheScreen();
});

test('an unknown spot id shows "Spot not found"', async () => {
  const { phone, account } = await createSignedInPhone();
  const trip = await createServerTrip(account);

  renderApp(phone, `/trips/${trip.id}/spots/${crypto.randomUUID()}`);

  expect(await screen.findByText('Spot not found')).toBeOnTheScreen();
});
