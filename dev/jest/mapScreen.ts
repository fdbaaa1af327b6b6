import { renderApp } from './renderApp';
import { createSignedInPhone } from './testPhone';
import { createServerTrip } from '../testing/serverTrips';
import { waitFor } from 'expo-router/testing-library';

export const LISBON = { lat: 38.7139, lon: -9.1394, description: 'Tram 28' };
export const ALFAMA = { lat: 38.7118, lon: -9.13, description: 'Fado night' };
export const PORTO = { lat: 41.1496, lon: -8.611, takenAt: '2024-05-02T09:00:00Z' };
export const PORTUGAL_SPOTS = [LISBON, ALFAMA, PORTO];

export async function createTripOnPhone(spots) {
  const { phone, account } = await createSignedInPhone();
  const trip = await createServerTrip(account, { spots });
  return { phone, trip, mapUrl: `/trips/${trip.id}?view=map` };
}

export async function openMap(spots = PORTUGAL_SPOTS) {
  const { phone, trip, mapUrl } = await createTripOnPhone(spots);
  renderApp(phone, mapUrl);
  await waitFor(() => phone.maps.getView());
  return { phone, trip };
}

export function getMarkerLabels(phone) {
  return phone.maps.getView().markers.map((marker) => marker.accessibilityLabel);
}
