import {
  type InfiniteData,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ApiSchemas } from '@/lib/api/types';
import { useUserScope } from '@/lib/session/hooks';
import type { UserScope } from '@/lib/session/userScope';

import { exploreQueryKeys } from '../services/queryKeys';
import { listAuthorTrips, listSavedTrips, searchTrips } from '../services/tripLists';
import type { ListingPage, ListingPages, TripListing, TripSearch } from '../types';

const STALE_TIME_MS = 30_000;

const PAGING_OPTIONS = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: ListingPage) => page.nextCursor,
  staleTime: STALE_TIME_MS,
};

/** Keeps the previous results as placeholder data while those of a new `search` load. */
export function useTripSearch(search: TripSearch): UseInfiniteQueryResult<ListingPages> {
  const scope = useUserScope();
  return useInfiniteQuery({
    queryKey: exploreQueryKeys.search(search),
    queryFn: ({ pageParam }) => searchTrips(scope, search, pageParam),
    placeholderData: keepPreviousData,
    ...PAGING_OPTIONS,
  });
}

export function useAuthorTrips(
  handle: string,
): UseInfiniteQueryResult<InfiniteData<ApiSchemas['AuthorTripsPage']>> {
  const scope = useUserScope();
  return useInfiniteQuery({
    queryKey: exploreQueryKeys.author(handle),
    queryFn: ({ pageParam }) => listAuthorTrips(scope, handle, pageParam),
    ...PAGING_OPTIONS,
  });
}

function getSavedTripsOptions(scope: UserScope) {
  return queryOptions({
    queryKey: exploreQueryKeys.saved,
    queryFn: ({ signal }) => listSavedTrips(scope, signal),
    staleTime: STALE_TIME_MS,
  });
}

/** Reloads the Saved list even if no screen shows it, which keeps its offline copy current. */
export async function reloadSavedTrips(scope: UserScope): Promise<void> {
  await scope.queryClient.cancelQueries({ queryKey: exploreQueryKeys.saved });
  await scope.queryClient.prefetchQuery({ ...getSavedTripsOptions(scope), staleTime: 0 });
}

export function useSavedTrips(): UseQueryResult<TripListing[]> {
  const scope = useUserScope();
  // A tab stays mounted, so returning to it would not refetch a stale list.
  useFocusEffect(
    useCallback(() => void scope.queryClient.prefetchQuery(getSavedTripsOptions(scope)), [scope]),
  );
  return useQuery({
    ...getSavedTripsOptions(scope),
    select: (trips) => trips.filter((trip) => trip.isSaved),
  });
}
