import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TripDetailScreen } from '@/features/timeline';

export default function TripDetailRoute(): ReactNode {
  const { tripId, view, spotId } = useLocalSearchParams<{
    tripId: string;
    view?: string;
    spotId?: string;
  }>();
  return (
    <TripDetailScreen
      tripId={tripId}
      view={view === 'map' ? 'map' : 'timeline'}
      focusedSpotId={spotId}
    />
  );
}
