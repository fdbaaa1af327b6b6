import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '@/lib/session/hooks';
import { AppProviders } from '@/shared/components/AppProviders';
import { useAppStartup } from '@/shared/hooks/useAppStartup';

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  const isSignedIn = useSessionState().status === 'signedIn';
  if (!isReady) return null;

  return (
    <AppProviders>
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
    </AppProviders>
  );
}
