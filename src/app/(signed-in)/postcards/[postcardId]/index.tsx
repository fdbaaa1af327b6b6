import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderScreen } from '@/features/postcards';

export default function OrderRoute(): ReactNode {
  const { postcardId } = useLocalSearchParams<{ postcardId: string }>();
  return <OrderScreen postcardId={postcardId} />;
}
