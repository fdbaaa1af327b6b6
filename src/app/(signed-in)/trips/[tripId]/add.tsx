import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddSpotScreen } from '@/features/importing';

export default function AddSpotRoute(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <AddSpotScreen tripId={tripId} />;
}
