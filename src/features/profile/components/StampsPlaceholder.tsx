import { router } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';

const CARD_HEIGHT = 240;

interface StampsPlaceholderProps {
  error: Error | null;
  isLoading: boolean;
  hasFirstPullFailed: boolean;
  stampSize: number;
  onRetry: () => void;
}

/** The error, loading or empty state of the Profile. */
export function StampsPlaceholder({
  error,
  isLoading,
  hasFirstPullFailed,
  stampSize,
  onRetry,
}: StampsPlaceholderProps): ReactNode {
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  if (isLoading) {
    const stampSkeleton = (
      <Skeleton height={stampSize} width={stampSize} borderRadius={radius.pill} />
    );
    return (
      <SkeletonGroup style={styles.inset}>
        <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />
        <Skeleton height={28} width={96} />
        <View style={styles.stampRow}>
          {stampSkeleton}
          {stampSkeleton}
          {stampSkeleton}
        </View>
      </SkeletonGroup>
    );
  }
  if (hasFirstPullFailed) {
    return (
      <View style={styles.inset}>
        <Banner icon={WifiOff} message={strings.trips.firstPullFailed} />
      </View>
    );
  }
  const { title, message, action } = strings.profile.empty;
  return (
    <EmptyState icon={Stamp} title={title} message={message}>
      <Button label={action} variant="secondary" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  stampRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
