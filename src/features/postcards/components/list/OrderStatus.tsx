import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Postcard } from '@/lib/postcards/types';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { fonts, spacing } from '@/shared/constants/theme';

import { SegmentBar } from '../SegmentBar';

const STAGES = ['submitted', 'printing', 'mailed'] as const;

const texts = strings.postcards.order;

interface OrderStatusProps {
  postcard: Postcard;
}

export function OrderStatus({ postcard: { status, failureReason } }: OrderStatusProps): ReactNode {
  if (status === 'failed' || status === 'cancelled') {
    const isFailed = status === 'failed';
    const color = isFailed ? 'error' : 'textSecondary';
    return (
      <View style={styles.outcome}>
        <Icon icon={isFailed ? CircleAlert : Ban} size={18} color={color} />
        <Text color={color} style={styles.text}>
          {isFailed ? texts.failureReasons[failureReason ?? 'other'] : texts.cancelled}
        </Text>
      </View>
    );
  }

  return (
    <View accessible aria-label={texts.statusLabel(texts.stages[status])} style={styles.track}>
      <SegmentBar
        segmentCount={STAGES.length}
        filledCount={STAGES.indexOf(status) + 1}
        color="success"
      />
      <View style={styles.stages}>
        {STAGES.map((stage) => (
          <Text
            key={stage}
            variant="caption"
            color={stage === status ? 'success' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            style={[styles.text, stage === status && styles.currentStage]}
          >
            {texts.stages[stage]}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { gap: spacing.sm, paddingTop: spacing.xs },
  stages: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
  currentStage: { fontFamily: fonts.semibold },
});
