import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingBackButton } from '@/shared/components/FloatingBackButton';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { sizes, spacing } from '@/shared/constants/theme';

import { THUMBNAIL_SIZE } from './SpotRow';
import { TopBar } from './TopBar';
import { COVER_HEIGHT } from './TripHeader';

const ROW_COUNT = 3;

export function TripViewSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen isFullBleed header={<TopBar leading={<FloatingBackButton />} />}>
      <SkeletonGroup style={styles.container}>
        <Skeleton height={insets.top + COVER_HEIGHT} borderRadius={0} />
        <View style={styles.details}>
          <Skeleton height={sizes.touchTarget} />
          <Skeleton height={sizes.touchTarget} />
          <Skeleton height={24} width="60%" />
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <Skeleton height={THUMBNAIL_SIZE} width={THUMBNAIL_SIZE} />
              <View style={styles.lines}>
                <Skeleton height={12} width="25%" />
                <Skeleton height={16} />
                <Skeleton height={12} width="55%" />
              </View>
            </View>
          ))}
        </View>
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  details: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
