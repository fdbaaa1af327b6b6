import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreference } from '@/lib/preferences/usePreference';

/** Applies the appearance preference to what the system draws: pickers, keyboards and sheets. */
export function useNativeAppearance(): void {
  const [appearance] = usePreference('appearance');
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
}
