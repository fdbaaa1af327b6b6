import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';

import { createTrip } from '@/lib/journal/tripEdits';

async function openNewTripForm() {
  const { phone, account } = await createSignedInPhone();
  renderApp(phone);
  await press('Create a trip');
  return { phone, account };
}

async function openEditTripForm() {
  const { phone, account, scope } = await createSignedInPhone();
  const trip = await createTrip(scope, { title: 'Lisbon Week', timeZone: 'Europe/Lisbon' });
  renderApp(phone, `/trips/${trip.id}/edit`);
  return { account, trip };
}

async function readSyncedTrip(account) {
  await screen.findByText('Synced');
  const { data } = await account.api.GET('/sync/changes');
  return data.trips[0];
}

test('a new trip is private', async () => {
  const { account } = await openNewTripForm();

  await fillField('Title', 'Lisbon Week');
  await press('Save trip');

  expect(await readSyncedTrip(account)).toMatchObject({ visibility: 'private' });
});

test('a trip created offline shows the Local badge', async () => {
  const { phone } = await openNewTripForm();
  phone.connectivity.setConnectionType('none');

  await fillField('Title', 'Lisbon Week');
  await press('Save trip');

  expect(await screen.findByText('Local')).toBeOnTheScreen();
});

test.each([
  ['blank', '   ', 'Give your trip a title.'],
  ['too long', 'a'.repeat(81), 'Use 80 characters or fewer.'],
])('a %s title shows a field error', async (_case, title, expectedMessage) => {
  await openNewTripForm();

  await fillField('Title', title);
  await press('Save trip');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a title of 80 emoji reaches the server', async () => {
  const title = '\u{1F600}'.repeat(80);
  const { account } = await openNewTripForm();

  await fillField('Title', title);
  await press('Save trip');

  expect(await readSyncedTrip(account)).toMatchObject({ title });
});

test('the time zone search ignores case and accents', async () => {
  const { account } = await openNewTripForm();
  await fillField('Title', 'Carnival');

  await press(/New York time/);
  await fillField('Search a city or country', ' SÃO paulo');
  await press(/Sao Paulo, Brazil/);
  await press('Save trip');

  expect(await readSyncedTrip(account)).toMatchObject({ timeZone: 'America/Sao_Paulo' });
});

test('making a trip public offers to hide the home area', async () => {
  await openNewTripForm();

  await press('Public', 'radio');

  expect(await screen.findByText('Hide my home area')).toBeOnTheScreen();
});

test('closing the form with typed text asks first', async () => {
  await openNewTripForm();
  await fillField('Title', 'Lisbon Week');

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit stamps only the groups that changed', async () => {
  const { account, trip } = await openEditTripForm();

  await press('Unlisted', 'radio');
  await press('Save trip');

  expect(await readSyncedTrip(account)).toMatchObject({
    visibility: 'unlisted',
    updatedAtByGroup: { details: trip.updatedAtByGroup.details },
  });
});

test('a confirmed deletion removes the trip', async () => {
  await openEditTripForm();

  await press('Delete trip');
  await press('Delete');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});
