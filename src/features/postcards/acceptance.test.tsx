import { continueSteps, createSenderPhone } from '@dev/jest/postcardFlows';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { listServerPostcards } from '@dev/testing/serverPostcards';

async function composeWithoutPostalCode() {
  const { phone, account } = await createSenderPhone();
  renderApp(phone, '/postcards');
  await press('New postcard');
  await press('Photo 1, Lisbon, Portugal');
  await continueSteps('Photo', 'Message');
  await fillField('Your message', 'Wish you were here!');
  await continueSteps('Message', 'Recipient');
  await fillField('Full name', 'Ada Lovelace');
  await fillField('Address line 1', '12 Example Road');
  await fillField('Post town', 'Bristol');
  return account;
}

test('acceptance 11: an empty postal code shows a field error and creates no order', async () => {
  const account = await composeWithoutPostalCode();

  await press('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Postal code is required.');
  expect(await listServerPostcards(account)).toEqual([]);
});

test('acceptance 11: with a valid address the status becomes submitted', async () => {
  const account = await composeWithoutPostalCode();

  await fillField('Postal code', 'bs1 4st');
  await continueSteps('Recipient', 'Confirm');
  await press('Confirm and send');
  await press('See my postcards');

  expect(await screen.findByLabelText('Status: Submitted')).toBeOnTheScreen();
  expect(await listServerPostcards(account)).toMatchObject([
    { status: 'submitted', message: 'Wish you were here!', postalCode: 'BS1 4ST' },
  ]);
});
