import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { createSignedInPhone } from '@dev/jest/testPhone';

test('acceptance 2: a saved trip appears as a card with 0 spots', async () => {
  const { phone } = await createSignedInPhone();
  renderApp(phone);

  await press('New Trip');
  await fillField('Title', 'Lisbon Week');
  await press('Save trip');

  expect(await screen.findByRole('button', { name: 'Lisbon Week' })).toHaveTextContent(/0 spots/);
});
