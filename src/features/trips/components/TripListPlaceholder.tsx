import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFirstPullStatus } from '@/features/sync';
import { useTrips } from '@/lib/journal/hooks';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';

import { CARD_HEIGHT, FEATURED_CARD_HEIGHT } from './TripCard';

/** The loading, error or empty state of My Trips. */
export function TripListPlaceholder(): ReactNode {
  const { error, isFetching, refetch } = useTrips();
  const firstPullStatus = useFirstPullStatus();

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (isFetching || firstPullStatus === 'pending') {
    return (
      <SkeletonGroup style={styles.inset}>
        <Skeleton height={FEATURED_CARD_HEIGHT} borderRadius={radius.card} />
        <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      {firstPullStatus === 'failed' && (
        <View style={styles.inset}>
          <Banner icon={WifiOff} message={strings.trips.firstPullFailed} />
        </View>
      )}
      <EmptyState title={strings.trips.empty.title} message={strings.trips.empty.message}>
        <Button label={strings.trips.empty.action} onPress={() => router.push('/trips/new')} />
        <Button
          label={strings.findTrips.title}
          icon={Sparkles}
          variant="secondary"
          onPress={() => router.push('/find-trips')}
        />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
