import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useUserScope } from '@/lib/session/hooks';

import { loadTravelSummary, profileQueryKeys } from '../services/loadTravelSummary';
import type { TravelSummary } from '../types';

/** While the screen is hidden, a commit only marks the summary as stale. */
export function useTravelSummary(): UseQueryResult<TravelSummary> {
  const scope = useUserScope();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: profileQueryKeys.travelSummary,
    queryFn: () => loadTravelSummary(scope),
    enabled: isFocused,
    staleTime: Infinity,
  });
}
