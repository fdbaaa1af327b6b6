import { LISBON } from '../testing/positions';
import { createServerTrip } from '../testing/serverTrips';
import { signInTestAccount } from '../testing/testAccount';
import { testServer } from './testPhone';

/** Publishes a trip of a new author. Its title is unique, because all tests share one Explore. */
export async function publishTrip(fields: Parameters<typeof createServerTrip>[1] = {}) {
  const author = await signInTestAccount(testServer, { displayName: 'Ana Author' });
  const trip = await createServerTrip(author, {
    title: `Trip ${crypto.randomUUID()}`,
    visibility: 'public',
    spots: [{ ...LISBON, description: 'Tram 28' }],
    ...fields,
  });
  return { ...trip, author };
}
