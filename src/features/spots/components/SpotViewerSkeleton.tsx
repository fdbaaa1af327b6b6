import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { radius, sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { goBack } from '@/shared/utils/navigation';

import { useGallerySize } from '../hooks/useGallerySize';
import { ViewerHeader } from './ViewerHeader';

export function SpotViewerSkeleton(): ReactNode {
  const styles = useStyles();
  const { height } = useGallerySize();
  return (
    <Screen isFullBleed>
      <View style={[styles.photo, { height }]}>
        <ViewerHeader onBack={goBack} />
      </View>
      <SkeletonGroup style={styles.details}>
        <Skeleton height={16} width={48} />
        <Skeleton height={28} width="60%" />
        <Skeleton height={16} />
        <Skeleton height={2 * sizes.button} borderRadius={radius.card} />
      </SkeletonGroup>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { backgroundColor: colors.surfaceVariant },
  details: { gap: spacing.md, padding: spacing.screen },
}));
