import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PublicSpotScreen } from '@/features/explore';

export default function PublicSpotRoute(): ReactNode {
  const { shareSlug, spotId } = useLocalSearchParams<{ shareSlug: string; spotId: string }>();
  return <PublicSpotScreen shareSlug={shareSlug} spotId={spotId} />;
}
