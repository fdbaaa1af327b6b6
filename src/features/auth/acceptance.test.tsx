import { signInByEmail } from '@dev/jest/accountFlows';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createPhone } from '@dev/jest/testPhone';
import { generateEmail } from '@dev/testing/testAccount';

test('acceptance 1: a new user signs in and sees "No trips yet"', async () => {
  renderApp(createPhone());

  await signInByEmail(generateEmail());
  await fillField('Display name', 'Ana');
  await press('Continue');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});
