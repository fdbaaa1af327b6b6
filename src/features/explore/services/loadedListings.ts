import type { UserScope } from '@/lib/session/userScope';

import type { ListingPages, PublicTrip, SaveState, TripListing } from '../types';
import { exploreQueryKeys } from './queryKeys';

export function flattenPages(data: ListingPages): TripListing[] {
  return data.pages.flatMap((page) => page.items);
}

/** Returns each trip of the paged lists in memory once. */
export function listLoadedListings({ queryClient }: UserScope): TripListing[] {
  const listings = queryClient
    .getQueriesData<ListingPages>({ queryKey: exploreQueryKeys.pagedLists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  return [...new Map(listings.map((listing) => [listing.shareSlug, listing])).values()];
}

/** Applies `updateItems` to each list in memory that has a listing for which `isAffected` holds. */
function updateLists(
  { queryClient }: UserScope,
  isAffected: (listing: TripListing) => boolean,
  updateItems: (items: TripListing[]) => TripListing[],
): void {
  queryClient.setQueriesData<ListingPages>({ queryKey: exploreQueryKeys.pagedLists }, (data) => {
    if (!data || !flattenPages(data).some(isAffected)) return undefined;
    const pages = data.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
    return { ...data, pages };
  });
  queryClient.setQueryData<TripListing[]>(exploreQueryKeys.saved, (items) =>
    items?.some(isAffected) ? updateItems(items) : undefined,
  );
}

export function removeListings(
  scope: UserScope,
  shouldRemove: (listing: TripListing) => boolean,
): void {
  updateLists(scope, shouldRemove, (items) => items.filter((item) => !shouldRemove(item)));
}

/** Shows `saveState` on the trip and on its card in every list. */
export function setSaveState(scope: UserScope, shareSlug: string, saveState: SaveState): void {
  const isTrip = (listing: TripListing): boolean => listing.shareSlug === shareSlug;
  updateLists(scope, isTrip, (items) =>
    items.map((item) => (isTrip(item) ? { ...item, ...saveState } : item)),
  );
  scope.queryClient.setQueryData<PublicTrip | null>(
    exploreQueryKeys.trip(shareSlug),
    (trip) => trip && { ...trip, ...saveState },
  );
}
