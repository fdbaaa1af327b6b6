import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { spacing } from '@/shared/constants/theme';

import { COLLAGE_HEIGHT } from './PhotoCollage';

const CARD_COUNT = 3;

export function ListingSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton height={COLLAGE_HEIGHT} borderRadius={0} />
          <View style={styles.lines}>
            <Skeleton height={20} width="55%" />
            <Skeleton height={14} width="75%" />
            <Skeleton height={12} width="65%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  card: { overflow: 'hidden' },
  lines: { gap: spacing.sm, padding: spacing.lg },
});
