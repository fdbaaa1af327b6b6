import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { tripQueryKeys } from '../database/queryKeys';
import { listTrips } from '../database/tripRepository';
import type { Trip } from '../database/types';
import { useUserScope } from '../session/hooks';
import { loadTripJournal } from './tripJournal';
import type { TripJournal } from './types';

export function useTrips(): UseQueryResult<Trip[]> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: [...tripQueryKeys.collection, 'list'],
    queryFn: () => database.read(listTrips),
    staleTime: Infinity,
  });
}

/** The data is null if the trip has been deleted. */
export function useTripJournal(tripId: string): UseQueryResult<TripJournal | null> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: tripQueryKeys.detail(tripId),
    queryFn: () => database.read((reader) => loadTripJournal(reader, tripId)),
    staleTime: Infinity,
  });
}
