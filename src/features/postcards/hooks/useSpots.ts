import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findSpot } from '@/lib/database/spotRepository';
import { listTripsWithSpots } from '@/lib/database/tripRepository';
import type { Spot, Trip } from '@/lib/database/types';
import { postcardQueryKeys } from '@/lib/postcards/queryKeys';
import { useUserScope } from '@/lib/session/hooks';

export function useTripsWithSpots(): UseQueryResult<Trip[]> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: postcardQueryKeys.tripsWithSpots,
    queryFn: () => database.read(listTripsWithSpots),
    staleTime: Infinity,
  });
}

/** The data is null if the spot has been deleted. */
export function useSpot(spotId: string): UseQueryResult<Spot | null> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: postcardQueryKeys.spot(spotId),
    queryFn: () => database.read((reader) => findSpot(reader, spotId)),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
