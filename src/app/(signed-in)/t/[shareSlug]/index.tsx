import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PublicTripScreen } from '@/features/explore';

export default function PublicTripRoute(): ReactNode {
  const { shareSlug, view, spotId } = useLocalSearchParams<{
    shareSlug: string;
    view?: string;
    spotId?: string;
  }>();
  return (
    <PublicTripScreen
      shareSlug={shareSlug}
      view={view === 'map' ? 'map' : 'timeline'}
      focusedSpotId={spotId}
    />
  );
}
