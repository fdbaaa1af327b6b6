import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { GridRow } from './GridRow';

const DAY_COUNT = 3;

export function DayGridSkeleton(): ReactNode {
  const styles = useStyles();
  const row = <GridRow renderCell={() => <View style={styles.cell} />} />;
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: DAY_COUNT }, (_, dayIndex) => (
        <View key={dayIndex}>
          <View style={styles.header}>
            <Skeleton width={104} height={16} />
          </View>
          {row}
          {row}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flex: 1, overflow: 'hidden' },
  header: { height: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.screen },
  cell: { flex: 1, backgroundColor: colors.surfaceVariant },
}));
