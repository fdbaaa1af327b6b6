import { press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';
import { waitFor } from '@testing-library/react-native';

import { createTrip } from '@/lib/journal/tripEdits';

test('acceptance 9: sharing a private trip makes it unlisted and opens the system sheet', async () => {
  const { phone, account, scope } = await createSignedInPhone();
  const { id } = await createTrip(scope, { title: 'Lisbon Week', timeZone: 'Europe/Lisbon' });
  renderApp(phone, `/trips/${id}`);

  await press('Share');
  await screen.findByText('Switch to unlisted?');
  await press('Make unlisted and share');

  await waitFor(() => expect(phone.sharing.sharedLinks).toHaveLength(1));
  const [trip] = (await account.api.GET('/sync/changes')).data.trips;
  expect(trip.visibility).toBe('unlisted');
  expect(phone.sharing.sharedLinks).toEqual([{ url: trip.shareUrl, title: 'Lisbon Week' }]);
});
