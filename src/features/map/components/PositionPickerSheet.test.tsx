import { press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { LISBON } from '@dev/testing/positions';
import { createServerTrip } from '@dev/testing/serverTrips';
import { act } from 'expo-router/testing-library';

async function openPicker() {
  const { phone, account } = await createSignedInPhone();
  const trip = await createServerTrip(account, { spots: [{}] });
  renderApp(phone, `/trips/${trip.id}/spots/${trip.spots[0].id}`);
  await press('Add a location');
  await press('Pick on map');
  return phone.maps;
}

async function openPickerAtLisbon() {
  const maps = await openPicker();
  act(() => maps.getView().onCameraChange({ center: LISBON, zoom: 12 }));
  return maps;
}

test('the world view cannot be confirmed before it is moved', async () => {
  await openPicker();

  expect(screen.getByRole('button', { name: 'Use this location' })).toBeDisabled();
});

test('the place under the pin is named', async () => {
  await openPickerAtLisbon();

  expect(await screen.findByText('Lisbon, Portugal')).toBeVisible();
});

test.each([
  { direction: 'north', axis: 'lat', expectedSign: 1 },
  { direction: 'south', axis: 'lat', expectedSign: -1 },
  { direction: 'east', axis: 'lon', expectedSign: 1 },
  { direction: 'west', axis: 'lon', expectedSign: -1 },
])('a button moves the pin $direction', async ({ direction, axis, expectedSign }) => {
  const maps = await openPickerAtLisbon();

  await press(`Move pin ${direction}`);

  expect(Math.sign(maps.getView().camera.center[axis] - LISBON[axis])).toBe(expectedSign);
});

test('a button zooms in on the pin', async () => {
  const maps = await openPickerAtLisbon();

  await press('Zoom in');

  expect(maps.getView().camera).toEqual({ center: LISBON, zoom: 13.5 });
});
