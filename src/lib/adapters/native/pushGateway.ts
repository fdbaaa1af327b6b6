import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { strings } from '@/shared/constants/strings';

import { createPollingPushGateway } from '../../postcards/pollingPushGateway';
import type { LocalNotifier, PushGateway, PushMessage } from '../pushGateway';

const CHANNEL_ID = 'postcards';

/** Android presents a notification only on an existing channel. Creating it again has no effect. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: strings.postcards.title,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Returns undefined for a notification that the system made, such as Android's group summary. */
function readMessage({ request }: Notifications.Notification): PushMessage | undefined {
  return request.content.data?.pushMessage as PushMessage | undefined;
}

const nativeNotifier: LocalNotifier = {
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  async presentMessage(message) {
    await createChannel();
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: String(message.id),
      content: { title: message.title, body: message.body, data: { pushMessage: message } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  async listPresentedMessages() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.flatMap((notification) => readMessage(notification) ?? []);
  },
  dismissMessage: (message) => Notifications.dismissNotificationAsync(String(message.id)),
  onTap(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const message = response && readMessage(response.notification);
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      handler(message);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

export function createNativePushGateway(): PushGateway {
  // This applies in the foreground only, where the app shows a toast in place of the banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return createPollingPushGateway(nativeNotifier);
}
