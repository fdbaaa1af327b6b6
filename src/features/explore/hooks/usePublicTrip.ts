import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserScope } from '@/lib/session/hooks';

import { loadPublicTrip, prefetchThumbnails } from '../services/publicTrips';
import { exploreQueryKeys } from '../services/queryKeys';
import type { PublicTrip } from '../types';

const STALE_TIME_MS = 60_000;

/** The data is null if the link is closed. */
export function usePublicTrip(shareSlug: string): UseQueryResult<PublicTrip | null> {
  const scope = useUserScope();
  return useQuery({
    queryKey: exploreQueryKeys.trip(shareSlug),
    queryFn: () => loadPublicTrip(scope, shareSlug),
    staleTime: STALE_TIME_MS,
  });
}

/** Makes every thumbnail of a saved trip available offline, not only those scrolled into view. */
export function useThumbnailPrefetch({ days, isSaved }: PublicTrip): void {
  const scope = useUserScope();
  useEffect(() => {
    if (isSaved) prefetchThumbnails(scope, days).catch(scope.adapters.crashReporter.recordError);
  }, [days, isSaved, scope]);
}
