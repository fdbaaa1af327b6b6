import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';

const ORDER_CARD_HEIGHT = 146;

export function OrderListSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={ORDER_CARD_HEIGHT} borderRadius={radius.card} />
      <Skeleton height={ORDER_CARD_HEIGHT} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

export function EmptyOrderList(): ReactNode {
  const { emptyTitle, emptyMessage, emptyAction } = strings.postcards.list;
  return (
    <View style={styles.empty}>
      <EmptyState title={emptyTitle} message={emptyMessage}>
        <Button label={emptyAction} onPress={() => router.push('/postcards/new')} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  empty: { flexGrow: 1, marginHorizontal: -spacing.screen },
});
