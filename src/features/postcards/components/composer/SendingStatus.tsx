import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { Keyframe } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useSyncEngine } from '@/features/sync';
import type { PostcardContent } from '@/lib/postcards/types';
import { useUserScope } from '@/lib/session/hooks';
import { Button } from '@/shared/components/Button';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius, shadows, spacing } from '@/shared/constants/theme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useColors } from '@/shared/theme/ThemeContext';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { useNotificationPermissionPrompt } from '../../hooks/usePostcardNotifications';
import { useSpot } from '../../hooks/useSpots';
import { cardGeometry } from '../../utils/cardGeometry';
import { buildDraftCard } from '../../utils/postcardContent';
import { CardPostmark } from '../card/CardPostmark';
import { CardStack } from '../card/CardStack';

const texts = strings.postcards.sending;

const STAMP_ANIMATION = new Keyframe({
  0: { opacity: 0, transform: [{ scale: 2.4 }] },
  70: { opacity: 1, transform: [{ scale: 0.92 }] },
  100: { opacity: 1, transform: [{ scale: 1 }] },
}).duration(320);

interface SendingProgressProps {
  draftId: string;
}

function SendingProgress({ draftId }: SendingProgressProps): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { syncNow } = useSyncEngine();
  const isAwaitingRetry = useStore(useUserScope().outbox.store, ({ items }) =>
    items.some((item) => item.payload.recordId === draftId && item.nextAttemptAt !== 0),
  );
  const isDelayed = isAwaitingRetry || !isOnline;
  return (
    <>
      <Text color="textSecondary" align="center">
        {isDelayed ? texts.delayedMessage : texts.message}
      </Text>
      {isDelayed ? (
        <Button
          variant="link"
          label={strings.common.tryAgain}
          disabled={!isOnline}
          onPress={syncNow}
        />
      ) : (
        <ActivityIndicator color={colors.accent} />
      )}
    </>
  );
}

interface SendingStatusProps extends SendingProgressProps {
  content: PostcardContent;
  /** The server has created the order. */
  isSent: boolean;
}

/** Shows a confirmed card until the server responds, and postmarks it once it is accepted. */
export function SendingStatus({ draftId, content, isSent }: SendingStatusProps): ReactNode {
  const { data: spot } = useSpot(content.spotId);
  const card = spot && buildDraftCard(content, spot);
  useNotificationPermissionPrompt(isSent);
  useEffect(() => {
    if (isSent) playSuccessHaptic();
  }, [isSent]);

  return (
    <Screen
      isScrollable
      header={<NavigationBar leading="close" />}
      footer={
        <Button
          label={texts.showOrders}
          variant={isSent ? 'primary' : 'secondary'}
          onPress={() => router.dismissTo('/postcards')}
        />
      }
    >
      <View style={styles.content}>
        {card && (
          <View>
            <CardStack card={card} maxWindowHeightFraction={0.4} />
            {isSent && (
              <Animated.View entering={STAMP_ANIMATION} style={styles.stamp}>
                <CardPostmark card={card} />
              </Animated.View>
            )}
          </View>
        )}
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="display" align="center">
            {isSent ? texts.sentTitle : texts.title}
          </Text>
          {isSent ? (
            <Text color="textSecondary" align="center">
              {texts.sentMessage(content.recipientName)}
            </Text>
          ) : (
            <SendingProgress draftId={draftId} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  stamp: {
    position: 'absolute',
    right: spacing.lg,
    bottom: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: cardGeometry.colors.paper,
    boxShadow: shadows.floating,
  },
  // The minimum height keeps the card in place when the text changes.
  texts: { minHeight: 144, gap: spacing.sm, paddingHorizontal: spacing.md },
});
