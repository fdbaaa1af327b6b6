import { createSenderPhone } from '@dev/jest/postcardFlows';
import { testServer } from '@dev/jest/testPhone';
import {
  createServerPostcard,
  SAMPLE_CONTENT,
  setPartnerStatus,
} from '@dev/testing/serverPostcards';
import { signInTestAccount } from '@dev/testing/testAccount';

import { deleteTrip } from '@/lib/journal/tripEdits';
import { listDrafts } from '@/lib/postcards/draftRepository';
import { submitPostcard } from '@/lib/postcards/submitPostcard';
import { createRuntime } from '@/lib/runtime';
import { runBackgroundTask } from '@/runBackgroundTask';

import { loadAddressRules } from './addressRules';
import { confirmDraft, updateDraft } from './draftEdits';
import { requestNotificationPermissionOnce } from './pushMessages';

describe('drafts', () => {
  async function createDraft() {
    const sender = await createSenderPhone();
    const draftId = crypto.randomUUID();
    const content = { ...SAMPLE_CONTENT, spotId: sender.spotId };
    await updateDraft(sender.scope, draftId, content);
    return {
      ...sender,
      draftId,
      content,
      readDrafts: () => sender.scope.database.read(listDrafts),
    };
  }

  function respondWithError(phone, status, code) {
    const headers = { 'X-Server-Time': String(Date.now()) };
    phone.connectivity.setInterceptor(
      async () => new Response(JSON.stringify({ code, message: code }), { status, headers }),
    );
  }

  test('confirming offline fails and leaves the draft editable', async () => {
    const { phone, scope, draftId, content, readDrafts } = await createDraft();
    phone.connectivity.setConnectionType('none');

    await expect(confirmDraft(scope, draftId, content)).rejects.toMatchObject({
      code: 'postcard_offline',
    });

    expect(await readDrafts()).toMatchObject([{ isSending: false, content }]);
  });

  test('a confirmed draft ignores edits', async () => {
    const { scope, draftId, content, readDrafts } = await createDraft();
    await confirmDraft(scope, draftId, content);

    await updateDraft(scope, draftId, { ...content, message: 'Changed' });

    expect(await readDrafts()).toMatchObject([{ isSending: true, content }]);
  });

  test('an accepted order replaces its draft', async () => {
    const { scope, draftId, content, readDrafts } = await createDraft();
    await confirmDraft(scope, draftId, content);

    await submitPostcard(scope, draftId);

    expect(await readDrafts()).toEqual([]);
  });

  test('an exceeded quota unfreezes the draft', async () => {
    const { phone, scope, draftId, content, readDrafts } = await createDraft();
    await confirmDraft(scope, draftId, content);
    respondWithError(phone, 429, 'postcard_quota_exceeded');

    await submitPostcard(scope, draftId);

    expect(await readDrafts()).toMatchObject([
      { isSending: false, rejection: { code: 'postcard_quota_exceeded' } },
    ]);
  });

  test('a server error leaves the draft frozen', async () => {
    const { phone, scope, draftId, content, readDrafts } = await createDraft();
    await confirmDraft(scope, draftId, content);
    respondWithError(phone, 500, 'internal_error');

    await expect(submitPostcard(scope, draftId)).rejects.toMatchObject({ status: 500 });

    expect(await readDrafts()).toMatchObject([{ isSending: true }]);
  });

  test('deleting a trip removes its drafts, except the one that is being sent', async () => {
    const { scope, tripId, content, readDrafts } = await createDraft();
    const sendingDraftId = crypto.randomUUID();
    await confirmDraft(scope, sendingDraftId, content);

    await deleteTrip(scope, tripId);

    expect(await readDrafts()).toMatchObject([{ id: sendingDraftId }]);
  });
});

test('address rules that were loaded once are available offline', async () => {
  const { phone, scope } = await createSenderPhone();
  const expectedRules = await loadAddressRules(scope);

  phone.connectivity.setConnectionType('none');

  expect(await loadAddressRules(scope)).toEqual(expectedRules);
});

describe('notifications', () => {
  /** Returns a registered phone whose order has been mailed since its last poll. */
  async function createPhoneWithMailedOrder() {
    const { phone, account, spotId } = await createSenderPhone();
    const runtime = createRuntime(phone);
    await runBackgroundTask(runtime);
    const postcard = await createServerPostcard(account, { spotId });
    await setPartnerStatus(testServer, postcard.id, 'mailed');
    return { phone, runtime, postcard };
  }

  async function switchUser({ sessionStore }) {
    await sessionStore.getState().startSession(await signInTestAccount(testServer));
  }

  test('concurrent and later background tasks present a notification once', async () => {
    const { phone, runtime, postcard } = await createPhoneWithMailedOrder();

    await Promise.all([runBackgroundTask(runtime), runBackgroundTask(runtime)]);
    await runBackgroundTask(createRuntime(phone));

    expect(phone.pushGateway.presentedMessages).toMatchObject([
      { kind: 'mailed', postcardId: postcard.id },
    ]);
  });

  test('a new installation presents no earlier notification', async () => {
    const { phone, account, spotId } = await createSenderPhone();
    const postcard = await createServerPostcard(account, { spotId });
    await setPartnerStatus(testServer, postcard.id, 'mailed');

    await runBackgroundTask(createRuntime(phone));

    expect(phone.pushGateway.presentedMessages).toEqual([]);
  });

  test('the end of a session removes its notifications', async () => {
    const { phone, runtime } = await createPhoneWithMailedOrder();
    await runBackgroundTask(runtime);

    await switchUser(runtime);

    expect(phone.pushGateway.presentedMessages).toEqual([]);
  });

  test('a response that arrives after the session has ended delivers nothing', async () => {
    const { phone, runtime } = await createPhoneWithMailedOrder();
    const handleMessage = jest.fn();
    phone.pushGateway.onMessage(handleMessage);
    phone.connectivity.setInterceptor(async (request, forward) => {
      const response = await forward();
      if (!request.url.includes('/notifications')) return response;
      const bufferedResponse = new Response(await response.text(), { headers: response.headers });
      await switchUser(runtime);
      return bufferedResponse;
    });

    await runBackgroundTask(runtime);

    expect(handleMessage).not.toHaveBeenCalled();
  });

  test("a tap on the previous user's notification is ignored", async () => {
    const { phone, runtime } = await createPhoneWithMailedOrder();
    await runBackgroundTask(runtime);
    const [message] = phone.pushGateway.presentedMessages;
    await switchUser(runtime);
    await runBackgroundTask(runtime);
    const handleTap = jest.fn();
    phone.pushGateway.onNotificationTap(handleTap);

    phone.pushGateway.tapNotification(message);

    expect(handleTap).not.toHaveBeenCalled();
  });

  test('the permission is requested once per installation', async () => {
    const { phone, scope } = await createSenderPhone();

    await requestNotificationPermissionOnce(scope);
    await requestNotificationPermissionOnce(scope);

    expect(phone.pushGateway.permissionRequestCount).toBe(1);
  });
});
