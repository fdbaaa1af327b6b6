import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DraftScreen } from '@/features/postcards';

export default function DraftRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  return <DraftScreen draftId={draftId} />;
}
