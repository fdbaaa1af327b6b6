import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createPhone, testServer } from '@dev/jest/testPhone';
import { generateEmail, readSignInCode } from '@dev/testing/testAccount';

test('acceptance 1: a new user signs in and sees "No trips yet"', async () => {
  const email = generateEmail();
  renderApp(createPhone());

  await press('Continue with e-mail');
  await fillField('E-mail address', email);
  await press('Send code');
  await screen.findByText('Check your inbox');
  await fillField('Six-digit code', await readSignInCode(testServer, email));
  await fillField('Display name', 'Ana');
  await press('Continue');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});
