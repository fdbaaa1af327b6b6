import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useSyncEngine } from '@/features/sync';
import { useTrips } from '@/lib/journal/hooks';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { TabHeader } from '@/shared/components/TabHeader';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { TripCard } from '../components/TripCard';
import { TripListPlaceholder } from '../components/TripListPlaceholder';

export function MyTripsScreen(): ReactNode {
  const { data: trips } = useTrips();
  const refreshControl = usePullToRefresh(useSyncEngine().pull);
  return (
    <Screen
      header={
        <TabHeader title={strings.trips.title}>
          <IconButton
            icon={Sparkles}
            label={strings.findTrips.title}
            variant="floating"
            onPress={() => router.push('/find-trips')}
          />
          <IconButton
            icon={Plus}
            label={strings.trips.newTrip}
            variant="primary"
            onPress={() => router.push('/trips/new')}
          />
        </TabHeader>
      }
    >
      <FlatList
        data={trips}
        renderItem={({ item, index }) => <TripCard trip={item} isFeatured={index === 0} />}
        ListEmptyComponent={TripListPlaceholder}
        refreshControl={refreshControl}
        // Each mounted card loads the spots of its trip.
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.lg },
});
