import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSessionState } from '@/lib/session/hooks';

import { takePendingShareSlug } from '../services/pendingTripLink';

/** Opens a trip link that arrived before sign-in and Profile setup were complete. */
export function usePendingTripLink(): void {
  const canOpenTrips = Boolean(useSessionState().user?.displayName);
  const wasBlockedRef = useRef(false);

  useEffect(() => {
    if (!canOpenTrips) {
      wasBlockedRef.current = true;
      return;
    }
    const shareSlug = takePendingShareSlug();
    if (shareSlug && wasBlockedRef.current) {
      router.navigate({ pathname: '/t/[shareSlug]', params: { shareSlug } });
    }
    // The router opens the links of this session itself, so the next session must not.
    return () => void takePendingShareSlug();
  }, [canOpenTrips]);
}
