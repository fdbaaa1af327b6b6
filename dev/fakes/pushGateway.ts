import type {
  LocalNotifier,
  PushGateway,
  PushMessage,
  PushMessageHandler,
} from '@/lib/adapters/pushGateway';
import { createPollingPushGateway } from '@/lib/postcards/pollingPushGateway';

/** Polls the server as the production gateway does, with a notification list in memory. */
export interface FakePushGateway extends PushGateway {
  presentedMessages: PushMessage[];
  permissionRequestCount: number;
  /** Delivers a "mailed" or "failed" message without the server. */
  emitMessage(message: PushMessage): void;
  /** While the app is not running, the tap is delivered once it has started. */
  tapNotification(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const messageHandlers = new Set<PushMessageHandler>();
  const tapHandlers = new Set<PushMessageHandler>();
  let pendingTap: PushMessage | null = null;
  const notifier: LocalNotifier = {
    async requestPermission() {
      fake.permissionRequestCount += 1;
    },
    presentMessage: async (message) => void fake.presentedMessages.push(message),
    listPresentedMessages: async () => fake.presentedMessages,
    async dismissMessage({ id }) {
      fake.presentedMessages = fake.presentedMessages.filter((message) => message.id !== id);
    },
    onTap(handler) {
      tapHandlers.add(handler);
      if (pendingTap) handler(pendingTap);
      pendingTap = null;
      return () => void tapHandlers.delete(handler);
    },
  };
  const gateway = createPollingPushGateway(notifier);

  function callMessageHandlers(message: PushMessage): void {
    messageHandlers.forEach((handler) => handler(message));
  }

  gateway.onMessage(callMessageHandlers);
  const fake: FakePushGateway = {
    ...gateway,
    presentedMessages: [],
    permissionRequestCount: 0,
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => void messageHandlers.delete(handler);
    },
    emitMessage(message) {
      fake.presentedMessages.push(message);
      callMessageHandlers(message);
    },
    tapNotification(message) {
      if (tapHandlers.size === 0) pendingTap = message;
      tapHandlers.forEach((handler) => handler(message));
    },
  };
  return fake;
}
