import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditTripScreen } from '@/features/trips';

export default function EditTripRoute(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <EditTripScreen tripId={tripId} />;
}
