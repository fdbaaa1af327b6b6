import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeScreen } from '@/features/auth';

export default function CodeRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  return <CodeScreen email={email} />;
}
