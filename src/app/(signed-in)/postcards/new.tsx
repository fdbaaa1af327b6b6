import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPostcardScreen } from '@/features/postcards';

export default function NewPostcardRoute(): ReactNode {
  const { tripId, spotId } = useLocalSearchParams<{ tripId?: string; spotId?: string }>();
  return <NewPostcardScreen tripId={tripId} spotId={spotId} />;
}
