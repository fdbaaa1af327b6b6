import { readData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { NetworkError } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';

import type { ListingPage, ListingPages, TripListing, TripSearch } from '../types';
import { filterListings } from '../utils/offlineSearch';
import { listLoadedListings } from './loadedListings';
import { exploreQueryKeys } from './queryKeys';
import { NEVER_FETCHED, removeDroppedTrips, restoreQueryData } from './queryPersistence';

/** Gives a search without cached results the matching trips of the other lists. */
function setOfflineResults(scope: UserScope, search: TripSearch): void {
  const queryKey = exploreQueryKeys.search(search);
  if (scope.queryClient.getQueryData(queryKey)) return;
  const listings = listLoadedListings(scope).filter(({ author }) => author.id !== scope.userId);
  const items = filterListings(listings, search);
  if (items.length === 0) return;
  const data: ListingPages = { pages: [{ items, nextCursor: null }], pageParams: [null] };
  scope.queryClient.setQueryData(queryKey, data, NEVER_FETCHED);
}

export async function searchTrips(
  scope: UserScope,
  search: TripSearch,
  cursor: string | null,
): Promise<ListingPage> {
  await restoreQueryData(scope, exploreQueryKeys.search(search));
  try {
    const query = { q: search.searchText, sort: search.sort, cursor };
    return await readData(scope.api.GET('/explore', { params: { query } }));
  } catch (error) {
    if (error instanceof NetworkError) setOfflineResults(scope, search);
    throw error;
  }
}

export async function listAuthorTrips(
  scope: UserScope,
  handle: string,
  cursor: string | null,
): Promise<ApiSchemas['AuthorTripsPage']> {
  await restoreQueryData(scope, exploreQueryKeys.author(handle));
  return readData(
    scope.api.GET('/users/{handle}/trips', { params: { path: { handle }, query: { cursor } } }),
  );
}

/** Loads every page, so that each saved trip can be reached offline. */
export async function listSavedTrips(
  scope: UserScope,
  signal: AbortSignal,
): Promise<TripListing[]> {
  await restoreQueryData(scope, exploreQueryKeys.saved);
  const trips: TripListing[] = [];
  let cursor: string | null = null;
  do {
    const page: ListingPage = await readData(
      scope.api.GET('/saved-trips', { params: { query: { cursor } } }),
    );
    trips.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null && !signal.aborted);
  if (!signal.aborted) await removeDroppedTrips(scope, trips);
  return trips;
}
