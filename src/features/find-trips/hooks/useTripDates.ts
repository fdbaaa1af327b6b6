import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useUserScope } from '@/lib/session/hooks';

import { listTripDates } from '../services/tripDates';
import type { TripDate } from '../types';
import { findTripsQueryKeys } from './queryKeys';

export function useTripDates(): UseQueryResult<TripDate[]> {
  const scope = useUserScope();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: findTripsQueryKeys.tripDates,
    queryFn: () => listTripDates(scope),
    // The query reads every spot, and an import on the next screen invalidates it for each photo.
    enabled: isFocused,
    staleTime: Infinity,
    gcTime: 0,
  });
}
