import { publishTrip } from '@dev/jest/publishedTrips';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { waitFor } from '@testing-library/react-native';

test('acceptance 1: Explore shows no own trips', async () => {
  const otherTrip = await publishTrip();
  const ownTrip = await publishTrip();
  const { phone } = await createSignedInPhone(ownTrip.author);

  renderApp(phone, '/explore');

  await screen.findByText(otherTrip.title);
  expect(screen.queryByText(ownTrip.title)).toBeNull();
});

test('acceptance 10: a trip found by "Portugal" is saved, listed in Saved and counted', async () => {
  const trip = await publishTrip();
  const tokyoTrip = await publishTrip({ spots: [{ lat: 35.6895, lon: 139.6917 }] });
  const { phone, account } = await createSignedInPhone();
  renderApp(phone);

  await press('Explore', 'tab');
  await screen.findByText(tokyoTrip.title);
  await fillField('Search a city or country', 'Portugal');
  await waitFor(() => expect(screen.queryByText(tokyoTrip.title)).not.toBeOnTheScreen());
  await press(trip.title, 'link');
  await press('Save');
  await press('Back');
  await press('Saved', 'tab');

  await screen.findByRole('heading', { name: 'Saved' });
  expect(await screen.findByText(trip.title)).toBeOnTheScreen();
  const params = { path: { shareSlug: trip.shareSlug } };
  const { data } = await account.api.GET('/shared-trips/{shareSlug}', { params });
  expect(data.saveCount).toBe(1);
});
