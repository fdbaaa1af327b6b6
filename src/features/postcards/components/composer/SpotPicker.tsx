import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFirstPullStatus } from '@/features/sync';
import type { Spot } from '@/lib/database/types';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useTripsWithSpots } from '../../hooks/useSpots';
import { ChipRow } from './ChipRow';
import { SpotGrid, SpotGridSkeleton } from './SpotGrid';

interface SpotPickerProps {
  initialTripId?: string;
  onSelect: (spot: Spot) => void;
}

/** Offers the photos of the user's trips, one trip at a time. */
export function SpotPicker({ initialTripId, onSelect }: SpotPickerProps): ReactNode {
  const { data = [], error, isFetching, refetch } = useTripsWithSpots();
  const firstPullStatus = useFirstPullStatus();
  const [selectedTripId, setSelectedTripId] = useState(initialTripId);
  // The initial trip comes first, so that its chip is visible without scrolling.
  const trips = [
    ...data.filter((trip) => trip.id === initialTripId),
    ...data.filter((trip) => trip.id !== initialTripId),
  ];
  const selectedTrip = trips.find((trip) => trip.id === selectedTripId) ?? trips[0];
  const isLoading = isFetching || firstPullStatus === 'pending';

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!selectedTrip && !isLoading) {
    const { emptyTitle, emptyMessage } = strings.postcards.picker;
    return (
      <EmptyState icon={Images} title={emptyTitle} message={emptyMessage}>
        <Button label={strings.common.notFound.action} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.picker}>
      <ChipRow>
        {trips.map((trip) => (
          <Chip
            key={trip.id}
            label={trip.title}
            isSelected={trip === selectedTrip}
            onPress={() => setSelectedTripId(trip.id)}
          />
        ))}
      </ChipRow>
      {selectedTrip ? (
        <SpotGrid key={selectedTrip.id} tripId={selectedTrip.id} onSelect={onSelect} />
      ) : (
        <SpotGridSkeleton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
});
