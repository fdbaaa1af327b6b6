import { continueSteps, createSenderPhone, openDraftAtStep } from '@dev/jest/postcardFlows';
import { fillField, press, renderApp, screen } from '@dev/jest/renderApp';
import { testServer } from '@dev/jest/testPhone';
import {
  createServerPostcard,
  listServerPostcards,
  setPartnerStatus,
} from '@dev/testing/serverPostcards';
import { waitFor } from '@testing-library/react-native';

import { deleteTrip } from '@/lib/journal/tripEdits';
import { runBackgroundTask } from '@/runBackgroundTask';

async function openListWithOrder(fields = {}) {
  const sender = await createSenderPhone();
  const postcard = await createServerPostcard(sender.account, { spotId: sender.spotId, ...fields });
  return { ...sender, ...renderApp(sender.phone, '/postcards'), postcard };
}

async function cancelOrder() {
  await press('Cancel order');
  await screen.findByText('Cancel this order?');
  await press('Cancel order');
}

test('a mailed order raises a notification that opens it', async () => {
  const { phone, runtime, draftId } = await openDraftAtStep('Confirm');
  await press('Confirm and send');
  await setPartnerStatus(testServer, draftId, 'mailed');

  await runBackgroundTask(runtime);
  const [message] = phone.pushGateway.presentedMessages;
  phone.pushGateway.tapNotification(message);

  expect(message.body).toBe('Your postcard to Ada Lovelace is in the post.');
  expect(await screen.findByLabelText('Status: Mailed')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'To Ada Lovelace' })).toBeOnTheScreen();
});

test('a tap that starts the app opens the order', async () => {
  const { phone, account, spotId } = await createSenderPhone();
  const postcard = await createServerPostcard(account, { spotId });
  phone.pushGateway.tapNotification({ userId: account.user.id, postcardId: postcard.id });

  renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'To Ada Lovelace' })).toBeOnTheScreen();
});

test('the open app polls for notifications when it reconnects', async () => {
  const { phone, runtime, postcard } = await openListWithOrder();
  await runBackgroundTask(runtime);
  phone.connectivity.setConnectionType('none');
  await setPartnerStatus(testServer, postcard.id, 'mailed');

  phone.connectivity.setConnectionType('wifi');

  expect(
    await screen.findByText('Your postcard to Ada Lovelace is in the post.'),
  ).toBeOnTheScreen();
});

test('a draft can be deleted from the list', async () => {
  const { phone, stopApp } = await openDraftAtStep('Photo');
  await stopApp();
  renderApp(phone, '/postcards');

  await press('Delete draft');
  await screen.findByText('Delete this draft?');
  await press('Delete draft');

  expect(await screen.findByText('No postcards yet')).toBeOnTheScreen();
});

async function emitFailureMessageOnList() {
  const { phone, account, postcard } = await openListWithOrder();
  await screen.findByLabelText('Status: Submitted');

  phone.pushGateway.emitMessage({
    id: 1,
    userId: account.user.id,
    kind: 'failed',
    postcardId: postcard.id,
    title: 'Postcard not sent',
    body: 'We couldn’t send your postcard.',
  });
}

test('a message that arrives in the foreground shows a toast', async () => {
  await emitFailureMessageOnList();

  expect(await screen.findByText('We couldn’t send your postcard.')).toBeOnTheScreen();
});

test('the button of a message’s toast opens the order', async () => {
  await emitFailureMessageOnList();

  await press('View');

  expect(await screen.findByLabelText('Front of the postcard')).toBeOnTheScreen();
});

test('the notification permission is requested only after the first order', async () => {
  const { phone } = await openDraftAtStep('Confirm');
  expect(phone.pushGateway.permissionRequestCount).toBe(0);

  await press('Confirm and send');

  await waitFor(() => expect(phone.pushGateway.permissionRequestCount).toBe(1));
});

test('a submitted order can be cancelled', async () => {
  await openListWithOrder();

  await cancelOrder();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a cancellation that races with printing is reported as too late', async () => {
  const { postcard } = await openListWithOrder();
  await setPartnerStatus(testServer, postcard.id, 'printing', { sendWebhook: false });

  await cancelOrder();

  expect(await screen.findByText('It’s too late to cancel this order.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Status: Printing')).toBeOnTheScreen();
});

test('a refused order is resent with the fixed address under a new id', async () => {
  const { account, postcard } = await openListWithOrder({ line1: '1 Nowhere Lane' });
  await screen.findByText('Not sent: the address wasn’t found');

  await press('Fix address and resend');
  await fillField('Address line 1', '12 Example Road');
  await continueSteps('Recipient', 'Confirm');
  await press('Confirm and send');
  await screen.findByText('Off to the printer');

  expect(await listServerPostcards(account)).toMatchObject([
    { status: 'submitted', line1: '12 Example Road', message: postcard.message },
    { status: 'failed', id: postcard.id },
  ]);
});

test('resending an order of a deleted trip asks for another photo', async () => {
  const { runtime, tripId } = await openListWithOrder();
  await cancelOrder();
  await deleteTrip(runtime.sessionStore.getState().scope, tripId);

  await press('Edit and resend');

  expect(await screen.findByText('This photo has been deleted')).toBeOnTheScreen();
});
