import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditSpotPhotoScreen } from '@/features/spots';

export default function EditSpotPhotoRoute(): ReactNode {
  const { tripId, spotId } = useLocalSearchParams<{ tripId: string; spotId: string }>();
  return <EditSpotPhotoScreen tripId={tripId} spotId={spotId} />;
}
