import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Postcard } from '@/lib/postcards/types';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatDate } from '@/shared/utils/dateFormat';
import { getDeviceDate } from '@/shared/utils/deviceTime';

import { buildOrderCard } from '../../utils/postcardContent';
import { OrderAction } from './OrderAction';
import { OrderStatus } from './OrderStatus';
import { PostcardSummary } from './PostcardSummary';

function formatOrderDate(createdAt: string, nowMs: number): string {
  const date = getDeviceDate(Date.parse(createdAt));
  return date === getDeviceDate(nowMs) ? strings.postcards.list.today : formatDate(date);
}

interface OrderCardProps {
  postcard: Postcard;
  /** `row` has a thumbnail and opens the order; `header` heads the order's own screen. */
  variant: 'row' | 'header';
}

export function OrderCard({ postcard, variant }: OrderCardProps): ReactNode {
  const [nowMs] = useState(Date.now);
  const title = strings.postcards.addressedTo(postcard.recipientName);
  const detail = (
    <Text variant="caption" color="textSecondary" style={styles.detail}>
      {`${postcard.city} · ${formatOrderDate(postcard.createdAt, nowMs)}`}
    </Text>
  );
  return (
    <Card style={styles.card}>
      {variant === 'row' ? (
        <PostcardSummary
          card={buildOrderCard(postcard)}
          title={title}
          onPress={() => router.push(`/postcards/${postcard.id}`)}
        >
          {detail}
        </PostcardSummary>
      ) : (
        <View>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {detail}
        </View>
      )}
      <OrderStatus postcard={postcard} />
      <OrderAction postcard={postcard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  detail: { flexShrink: 1 },
});
