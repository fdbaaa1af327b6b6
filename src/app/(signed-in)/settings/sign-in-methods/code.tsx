import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddEmailCodeScreen } from '@/features/auth';

export default function AddEmailCodeRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  return <AddEmailCodeScreen email={email} />;
}
