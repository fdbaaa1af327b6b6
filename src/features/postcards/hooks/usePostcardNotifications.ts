import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect } from 'react';

import type { PushMessage } from '@/lib/adapters/pushGateway';
import { invalidateOrderQueries, postcardQueryKeys } from '@/lib/postcards/queryKeys';
import { useUserScope } from '@/lib/session/hooks';
import { MINUTE_MS } from '@/lib/time/timeZones';
import { strings } from '@/shared/constants/strings';
import { showActionToast } from '@/shared/utils/actionToast';

import {
  pollPushMessages,
  registerPushUser,
  requestNotificationPermissionOnce,
} from '../services/pushMessages';

function openOrder({ postcardId }: PushMessage): void {
  router.navigate(`/postcards/${postcardId}`);
}

function showMessageToast(message: PushMessage): void {
  showActionToast({
    icon: message.kind === 'mailed' ? MailCheck : CircleAlert,
    color: message.kind === 'mailed' ? 'textPrimary' : 'error',
    message: message.body,
    action: { label: strings.postcards.notifications.open, onPress: () => openOrder(message) },
  });
}

/** Receives the signed-in user's notifications while the calling component is mounted. */
export function usePostcardNotifications(): void {
  const scope = useUserScope();

  useEffect(() => {
    const { pushGateway } = scope.adapters;
    registerPushUser(scope);
    const unsubscribeFromTaps = pushGateway.onNotificationTap(openOrder);
    const unsubscribeFromMessages = pushGateway.onMessage((message) => {
      void invalidateOrderQueries(scope.queryClient);
      showMessageToast(message);
    });
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromMessages();
    };
  }, [scope]);

  // As a query, the poll also runs on reconnect and on foreground, and pauses in the background.
  useQuery({
    queryKey: postcardQueryKeys.notificationPoll,
    queryFn: () => pollPushMessages(scope).then(() => null),
    refetchInterval: MINUTE_MS,
    notifyOnChangeProps: [],
  });
}

/** Asks for the notification permission the first time that a focused screen shows an open order. */
export function useNotificationPermissionPrompt(hasOrderInProgress: boolean): void {
  const scope = useUserScope();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!hasOrderInProgress || !isFocused) return;
    requestNotificationPermissionOnce(scope).catch(scope.adapters.crashReporter.recordError);
  }, [hasOrderInProgress, isFocused, scope]);
}
