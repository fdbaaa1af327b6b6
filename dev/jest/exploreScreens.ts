import { publishTrip } from './publishedTrips';
import { renderApp, screen } from './renderApp';
import { createSignedInPhone } from './testPhone';
import { LISBON } from '../testing/positions';
import { createServerTrip } from '../testing/serverTrips';
import { FlatList } from 'react-native';

export const PAGE_SIZE = 20;

export async function openApp(path, { savedTrips = [] } = {}) {
  const { phone, account } = await createSignedInPhone();
  for (const { shareSlug } of savedTrips) {
    await account.api.PUT('/saved-trips/{shareSlug}', { params: { path: { shareSlug } } });
  }
  const { stopApp } = renderApp(phone, path);

  async function restartApp(nextPath, connectionType) {
    await stopApp();
    phone.connectivity.setConnectionType(connectionType);
    renderApp(phone, nextPath);
  }

  return { phone, account, restartApp };
}

/** Publishes `count` trips in a city that no other test uses. */
export async function publishTripsInOneCity(count) {
  const city = crypto.randomUUID();
  const spots = [{ ...LISBON, cityOverride: city }];
  const trips = [await publishTrip({ title: 'Trip 1', spots })];
  while (trips.length < count) {
    const title = `Trip ${trips.length + 1}`;
    trips.push(await createServerTrip(trips[0].author, { title, visibility: 'public', spots }));
  }
  return { city, trips };
}

export function makeTripPrivate({ author, id, title, timeZone, updatedAtByGroup }) {
  const timestamps = { ...updatedAtByGroup, visibility: new Date().toISOString() };
  const body = { title, timeZone, visibility: 'private', updatedAtByGroup: timestamps };
  return author.api.PUT('/trips/{id}', { params: { path: { id } }, body });
}

/** A virtualised list mounts only its first rows in Jest, so this reads its data. */
export function getListedTitles() {
  return screen.UNSAFE_getByType(FlatList).props.data.map((trip) => trip.title);
}
