import { Platform } from 'react-native';

import type { PushMessage } from '@/lib/adapters/pushGateway';
import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import { getUserStorageKey, type UserScope } from '@/lib/session/userScope';
import { strings } from '@/shared/constants/strings';

const INSTALLATION_ID_KEY = 'installationId';

function buildMessage(
  userId: string,
  { id, kind, postcard }: ApiSchemas['NotificationOutput'],
): PushMessage {
  const { title, body } = strings.postcards.notifications[kind];
  return { id, userId, kind, postcardId: postcard.id, title, body: body(postcard.recipientName) };
}

/** Registers the installation id as a PushToken of the user, and returns its initial cursor. */
async function registerPushToken({ adapters, api }: UserScope): Promise<number> {
  const token = (await adapters.keyValueStore.getItem(INSTALLATION_ID_KEY)) ?? generateId(adapters);
  await adapters.keyValueStore.setItem(INSTALLATION_ID_KEY, token);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const { initialCursor } = await readData(api.PUT('/push-tokens', { body: { token, platform } }));
  return initialCursor;
}

/**
 * Calls `deliverMessage` for each notification after the user's stored cursor, oldest first.
 * The end of the session stops it, and leaves the remaining ones for the user's next session.
 */
export async function readNotificationFeed(
  scope: UserScope,
  deliverMessage: (message: PushMessage) => Promise<void>,
): Promise<void> {
  const { keyValueStore } = scope.adapters;
  const cursorKey = getUserStorageKey(scope.userId, 'notificationCursor');
  let cursor = Number((await keyValueStore.getItem(cursorKey)) ?? (await registerPushToken(scope)));

  for (;;) {
    const page = await readData(scope.api.GET('/notifications', { params: { query: { cursor } } }));
    for (const notification of page.items) {
      if (scope.session.signal.aborted) break;
      await deliverMessage(buildMessage(scope.userId, notification));
    }
    if (scope.session.signal.aborted) return;
    cursor = page.nextCursor;
    await keyValueStore.setItem(cursorKey, String(cursor));
    if (!page.hasMore) return;
  }
}
