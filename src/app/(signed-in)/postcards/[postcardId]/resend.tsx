import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResendPostcardScreen } from '@/features/postcards';

export default function ResendPostcardRoute(): ReactNode {
  const { postcardId } = useLocalSearchParams<{ postcardId: string }>();
  return <ResendPostcardScreen postcardId={postcardId} />;
}
