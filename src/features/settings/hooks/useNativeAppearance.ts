import { useEffect } from 'react';

import { usePreference } from '@/lib/preferences/usePreference';
import { useAdapters } from '@/lib/runtime';

/** Applies the appearance preference to what the system draws: pickers, keyboards and sheets. */
export function useNativeAppearance(): void {
  const [appearance] = usePreference('appearance');
  const { setColorScheme } = useAdapters();
  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);
}
