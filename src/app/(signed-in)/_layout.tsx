import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileSetupScreen } from '@/features/account';
import { usePostcardNotifications } from '@/features/postcards';
import { useSyncTriggers } from '@/features/sync';
import { SignedInContext, useSessionState } from '@/lib/session/hooks';
import { OverlayHost } from '@/shared/components/Overlay';

// A link that opens the app on another screen gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

function SignedInStack(): ReactNode {
  useSyncTriggers();
  usePostcardNotifications();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function SignedInLayout(): ReactNode {
  const { user, scope } = useSessionState();
  if (!user || !scope) return null;

  return (
    <SignedInContext value={{ user, scope }}>
      <OverlayHost>{user.displayName ? <SignedInStack /> : <ProfileSetupScreen />}</OverlayHost>
    </SignedInContext>
  );
}
