import { Mutex } from 'async-mutex';

import type {
  LocalNotifier,
  PushGateway,
  PushMessage,
  PushMessageHandler,
} from '../adapters/pushGateway';

/** A PushGateway without a vendor: it polls a feed and raises local notifications. */
export function createPollingPushGateway(notifier: LocalNotifier): PushGateway {
  const messageHandlers = new Set<PushMessageHandler>();
  // Concurrent polls would deliver a message twice, and a dismissal must follow the last delivery.
  const mutex = new Mutex();
  let registeredUserId: string | null = null;

  function setRegisteredUser(userId: string | null): Promise<void> {
    registeredUserId = userId;
    return mutex.runExclusive(async () => {
      for (const message of await notifier.listPresentedMessages()) {
        if (message.userId !== userId) await notifier.dismissMessage(message);
      }
    });
  }

  function deliverMessage(message: PushMessage): Promise<void> {
    messageHandlers.forEach((handler) => handler(message));
    return notifier.presentMessage(message);
  }

  return {
    register: setRegisteredUser,
    unregister: () => setRegisteredUser(null),
    requestPermission: notifier.requestPermission,
    pollMessages: (userId, readFeed) =>
      mutex.runExclusive(async () => {
        if (userId === registeredUserId) await readFeed(deliverMessage);
      }),
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => void messageHandlers.delete(handler);
    },
    onNotificationTap: (handler) =>
      notifier.onTap((message) => {
        if (message.userId === registeredUserId) handler(message);
      }),
  };
}
