import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { tripQueryKeys } from '../database/queryKeys';
import { listTrips } from '../database/tripRepository';
import type { Trip } from '../database/types';
import type { Position } from '../geometry';
import { useUserScope } from '../session/hooks';
import { geocodePosition, type Place } from './places';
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

/** Reverse-geocodes `position`. Returns undefined until that succeeds, which offline may be never. */
export function usePlace(position: Position | null): Place | undefined {
  const scope = useUserScope();
  return useQuery({
    queryKey: ['places', position?.lat, position?.lon],
    queryFn: position ? () => geocodePosition(scope, position) : skipToken,
    staleTime: Infinity,
  }).data;
}
