import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useSessionState } from '@/lib/session/hooks';

import { useAppFonts } from '../theme/useAppFonts';

/** Loads the fonts and the stored session behind the splash screen. Returns whether both are ready. */
export function useAppStartup(): boolean {
  const { status, restoreSession } = useSessionState();
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const isReady = useAppFonts() && status !== 'restoring';

  useEffect(() => {
    restoreSession().catch((error: unknown) => {
      SplashScreen.hide();
      setRestoreError(error);
    });
  }, [restoreSession]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (restoreError) throw restoreError;
  return isReady;
}
