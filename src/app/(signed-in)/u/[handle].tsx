import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthorScreen } from '@/features/explore';

export default function AuthorRoute(): ReactNode {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <AuthorScreen handle={handle} />;
}
