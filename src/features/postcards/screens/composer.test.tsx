import { continueSteps, createSenderPhone, openDraftAtStep } from '@dev/jest/postcardFlows';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { testServer } from '@dev/jest/testPhone';
import {
  createServerPostcard,
  listServerPostcards,
  waitForPartnerOrders,
} from '@dev/testing/serverPostcards';
import { fireEvent, waitFor } from '@testing-library/react-native';

import { updateSpots } from '@/lib/journal/spotEdits';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///capture.jpg' }));

async function chooseCountry(query, name) {
  await press(/^Country/);
  await fillField('Search', query);
  await press(name);
}

describe('photo', () => {
  test('a portrait photo starts on a portrait card', async () => {
    const { phone, spotId } = await createSenderPhone({ width: 480, height: 640 });

    renderApp(phone, `/postcards/new?spotId=${spotId}`);

    expect(await screen.findByRole('radio', { name: 'Portrait' })).toBeChecked();
  });

  test('an unsynced photo cannot be chosen', async () => {
    const { phone, scope, tripId, spotId } = await createSenderPhone();
    phone.connectivity.setConnectionType('none');
    await updateSpots(scope, [spotId], () => ({ description: 'Edited offline' }));

    renderApp(phone, `/postcards/new?tripId=${tripId}`);

    expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeDisabled();
  });

  test('the order has the chosen layout and position', async () => {
    const { account } = await openDraftAtStep('Photo');

    await press('Full-bleed', 'radio');
    await press('Bottom');
    await continueSteps('Photo', 'Confirm');
    await press('Confirm and send');
    await screen.findByText('Off to the printer');

    expect(await listServerPostcards(account)).toMatchObject([{ layout: 'full_bleed', focusY: 1 }]);
  });
});

describe('recipient', () => {
  test('the United States need a state and a ZIP code', async () => {
    await openDraftAtStep('Recipient', { postalCode: '' });

    await chooseCountry('usa', 'United States');
    await press('Continue');

    expect(await screen.findByText('State is required.')).toBeOnTheScreen();
    expect(screen.getByText('ZIP code is required.')).toBeOnTheScreen();
  });

  test('a Portuguese postal code is masked while it is typed', async () => {
    await openDraftAtStep('Recipient', { countryCode: 'PT' });

    await fillField('Postal code', '11001');

    expect(await screen.findByDisplayValue('1100-1')).toBeOnTheScreen();
  });

  test('an earlier recipient fills in the address', async () => {
    const { phone, account, spotId } = await createSenderPhone();
    await createServerPostcard(account, { spotId });
    renderApp(phone, `/postcards/new?spotId=${spotId}`);
    await continueSteps('Photo', 'Recipient');

    await press('Ada Lovelace, Bristol');

    expect(await screen.findByDisplayValue('12 Example Road')).toBeOnTheScreen();
  });
});

test('a postcard started from a trip ends on the order list', async () => {
  const { phone, account, tripId, spotId } = await createSenderPhone();
  await createServerPostcard(account, { spotId });
  renderApp(phone, `/trips/${tripId}`);

  await press(/postcard/i);
  await press(/^Photo 1,/);
  await continueSteps('Photo', 'Recipient');
  await press('Ada Lovelace, Bristol');
  await continueSteps('Recipient', 'Confirm');
  await press('Confirm and send');
  await press('See my postcards');

  await waitFor(() => expect(screen.getAllByLabelText('Status: Submitted')).toHaveLength(2));
});

test('a draft survives a restart', async () => {
  const { phone, spotId } = await createSenderPhone();
  const { stopApp } = renderApp(phone, `/postcards/new?spotId=${spotId}`);
  await continueSteps('Photo', 'Message');
  await fillField('Your message', 'Olá from Lisbon');
  await screen.findByText('15 / 350');
  await stopApp();

  renderApp(phone, '/postcards');
  await press(/No recipient yet/);
  await continueSteps('Photo', 'Message');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Olá from Lisbon');
});

test('the preview is shared as an image', async () => {
  const { phone } = await openDraftAtStep('Preview');

  await press('Share as an image');

  const expectedFile = { uri: 'file:///capture.jpg', mimeType: 'image/jpeg' };
  await waitFor(() => expect(phone.sharing.sharedFiles).toEqual([expectedFile]));
});

describe('Confirm', () => {
  test('shows how many postcards are left', async () => {
    const { account, spotId } = await openDraftAtStep('Preview');
    await createServerPostcard(account, { spotId });

    await press('Continue');

    expect(await screen.findByText('9 postcards left')).toBeOnTheScreen();
  });

  test('is blocked with a message while offline', async () => {
    const { phone } = await openDraftAtStep('Confirm');

    phone.connectivity.setConnectionType('none');

    expect(await screen.findByText(/You’re offline. Connect to send/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm and send' })).toBeDisabled();
  });

  test('creates one order at the partner after a double tap', async () => {
    const { account, draftId } = await openDraftAtStep('Confirm');
    const button = await screen.findByRole('button', { name: 'Confirm and send', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Off to the printer');

    expect(await waitForPartnerOrders(testServer, draftId)).toHaveLength(1);
    expect(await listServerPostcards(account)).toHaveLength(1);
  });

  test('creates one order at the partner after a lost response', async () => {
    const { phone, account, draftId } = await openDraftAtStep('Confirm');
    phone.connectivity.setInterceptor(async (request, forward) => {
      const response = await forward();
      if (request.method === 'POST') throw new TypeError('connection reset');
      return response;
    });
    await press('Confirm and send');
    await screen.findByText(/We haven’t heard back yet/);

    phone.connectivity.setInterceptor(null);
    await press('Try again');
    await screen.findByText('Off to the printer');

    expect(await waitForPartnerOrders(testServer, draftId)).toHaveLength(1);
    expect(await listServerPostcards(account)).toHaveLength(1);
  });

  test('returns to the message if the server cannot print a character of it', async () => {
    await openDraftAtStep('Confirm', { message: 'Hello \u{10FFFD}' });

    await press('Confirm and send');

    expect(await screen.findByText(/We can’t print \u{10FFFD}/u)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Hello \u{10FFFD}');
  });
});
