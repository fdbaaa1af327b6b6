import { continueSteps, createSenderPhone } from '@dev/jest/postcardFlows';
import { press, renderApp, screen } from '@dev/jest/renderApp';
import { createServerPostcard, listServerPostcards } from '@dev/testing/serverPostcards';

test('a second resend opens the order of the first', async () => {
  const { phone, account, spotId } = await createSenderPhone();
  const { id } = await createServerPostcard(account, { spotId });
  await account.api.POST('/postcards/{id}/cancel', { params: { path: { id } } });
  const { stopApp } = renderApp(phone, '/postcards');
  await press('Edit and resend');
  await continueSteps('Photo', 'Confirm');
  await press('Confirm and send');
  await screen.findByText('Off to the printer');
  await stopApp();
  renderApp(phone, '/postcards');

  await press('Edit and resend');

  await screen.findByText(/already resent that postcard/);
  const [resentOrder] = await listServerPostcards(account);
  expect(screen).toHavePathname(`/postcards/${resentOrder.id}`);
});
