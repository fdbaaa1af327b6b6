import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SpotDetailScreen } from '@/features/spots';

export default function SpotDetailRoute(): ReactNode {
  const { tripId, spotId } = useLocalSearchParams<{ tripId: string; spotId: string }>();
  return <SpotDetailScreen tripId={tripId} spotId={spotId} />;
}
