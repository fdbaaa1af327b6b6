import { signInByEmail, signOut } from '@dev/jest/accountFlows';
import { renderApp, screen } from '@dev/jest/renderApp';
import { completeProfileSetup, findIdleEmailButton } from '@dev/jest/signInScreens';
import { createPhone, testServer } from '@dev/jest/testPhone';
import { createServerTrip } from '@dev/testing/serverTrips';
import { generateEmail, signInTestAccount } from '@dev/testing/testAccount';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';

describe('a trip link', () => {
  async function createTripLink() {
    const author = await signInTestAccount(testServer);
    const trip = await createServerTrip(author, {
      title: 'Linked Trip',
      visibility: 'unlisted',
      spots: [{}],
    });
    return `/t/${trip.shareSlug}`;
  }

  test('that starts the app opens after sign-in and Profile setup', async () => {
    renderApp(createPhone(), await createTripLink());

    await signInByEmail(generateEmail());
    await completeProfileSetup();

    expect(await screen.findAllByText('Linked Trip')).not.toHaveLength(0);
  });

  test('that arrives on the Sign in screen opens after sign-in', async () => {
    const link = await createTripLink();
    const { email } = await signInTestAccount(testServer);
    renderApp(createPhone());
    await findIdleEmailButton();

    router.navigate(redirectSystemPath({ path: link }));
    await signInByEmail(email);

    expect(await screen.findAllByText('Linked Trip')).not.toHaveLength(0);
  });

  test('does not open again after the next sign-in', async () => {
    const link = await createTripLink();
    const { email } = await signInTestAccount(testServer);
    renderApp(createPhone(), link);
    await signInByEmail(email);
    await screen.findAllByText('Linked Trip');
    router.push('/settings');
    await signOut();

    await signInByEmail(email);

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });
});
