import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignInCodeScreen } from '@/features/auth';

export default function SignInCodeRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  return <SignInCodeScreen email={email} />;
}
