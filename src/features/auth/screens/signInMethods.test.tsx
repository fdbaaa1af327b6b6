import { enterCode, requestCode, signOut } from '@dev/jest/accountFlows';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { pressPasskeyOption } from '@dev/jest/signInScreens';
import { createSignedInPhone, testServer } from '@dev/jest/testPhone';
import { generateEmail, signInTestAccount } from '@dev/testing/testAccount';
import { router } from 'expo-router';

describe('Sign-in methods', () => {
  async function openMethodsScreen() {
    const { phone, account } = await createSignedInPhone();
    phone.facebookLogin.grant = { userId: crypto.randomUUID(), name: 'Ana Costa' };
    renderApp(phone, '/settings/sign-in-methods');
    await screen.findByText(account.email);
    return { account };
  }

  test('offers no removal of the only method', async () => {
    await openMethodsScreen();

    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  test('adds an e-mail address', async () => {
    const email = generateEmail();
    await openMethodsScreen();

    await press('Add an e-mail address');
    await enterCode(await requestCode(email));

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  test('refuses the address of another account', async () => {
    const { email } = await signInTestAccount(testServer);
    await openMethodsScreen();

    await press('Add an e-mail address');
    await enterCode(await requestCode(email));

    expect(await screen.findByText(/already opens another Waypost account/)).toBeOnTheScreen();
  });

  test('adds a passkey that opens the same account', async () => {
    await openMethodsScreen();
    await press('Add a passkey');
    await screen.findByText('Passkey');
    router.push('/settings');
    await signOut();

    await pressPasskeyOption('Sign in with my passkey');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  test('removes the address once Facebook is connected', async () => {
    const { account } = await openMethodsScreen();
    await press('Connect Facebook');

    await press(`Remove E-mail, ${account.email}`);
    await press('Remove');

    await screen.findByText('Ana Costa');
    expect(screen.queryByText(account.email)).toBeNull();
  });
});
