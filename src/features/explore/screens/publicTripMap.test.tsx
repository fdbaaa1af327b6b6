import { publishTrip } from '@dev/jest/publishedTrips';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { waitFor } from 'expo-router/testing-library';

const SPOTS = [
  { lat: 38.7139, lon: -9.1394, description: 'Tram 28' },
  { lat: 41.1496, lon: -8.611, description: 'Ribeira at dusk' },
];

async function openPublicMap() {
  const trip = await publishTrip({ spots: SPOTS });
  const { phone } = await createSignedInPhone();
  renderApp(phone, `/t/${trip.shareSlug}`);
  await press('Map', 'tab');
  await waitFor(() => phone.maps.getView());
  return { phone, trip };
}

test('the Map of a public trip marks its spots', async () => {
  const { phone } = await openPublicMap();

  const labels = phone.maps.getView().markers.map((marker) => marker.accessibilityLabel);

  expect(labels).toEqual(['Lisbon, Portugal, 1 spot', 'Porto, Portugal, 1 spot']);
});

test('Replay of a public trip ends on a photo that opens its public spot', async () => {
  const { trip } = await openPublicMap();
  await press('Replay the route');
  await screen.findByRole('button', { name: 'Replay again' });

  await press('Ribeira at dusk');

  expect(screen).toHavePathname(`/t/${trip.shareSlug}/spots/${trip.spots[1].id}`);
});
