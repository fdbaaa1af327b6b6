import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePendingDeletions, useProfileRefresh } from '@/features/account';
import { usePendingTripLink } from '@/features/auth';
import { useNativeAppearance } from '@/features/settings';
import { useSessionState } from '@/lib/session/hooks';
import { AppProviders } from '@/shared/components/AppProviders';
import { useAppStartup } from '@/shared/hooks/useAppStartup';

export { CrashScreen as ErrorBoundary } from '@/features/settings';

function RootStack(): ReactNode {
  const isSignedIn = useSessionState().status === 'signedIn';
  useProfileRefresh();
  usePendingDeletions();
  usePendingTripLink();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in/index" />
        <Stack.Screen name="sign-in/email" />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  useNativeAppearance();
  if (!isReady) return null;

  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
