import { hashKey, matchQuery, type Query, type QueryKey } from '@tanstack/react-query';

import type { UserScope } from '@/lib/session/userScope';

import type { SaveState, TripListing } from '../types';
import { createOfflineCache, type OfflineCache } from './offlineCache';
import { exploreQueryKeys } from './queryKeys';

/** Marks data that did not come from the server just now: it is stale, and is not persisted. */
export const NEVER_FETCHED = { updatedAt: 0 };

const cachesByScope = new WeakMap<UserScope, OfflineCache>();

function persistQuery(cache: OfflineCache, { queryHash, state }: Query): Promise<void> {
  if (state.data === null) return cache.removeEntries((entry) => entry.name === queryHash);
  const isSavedList = queryHash === hashKey(exploreQueryKeys.saved);
  const isSavedTrip = (state.data as Partial<SaveState>).isSaved === true;
  return cache.writeEntry(queryHash, state.data, { isPinned: isSavedList || isSavedTrip });
}

/** Returns a cache that receives every change to a persisted query, until the session ends. */
function startPersistence({ adapters, queryClient, session, userId }: UserScope): OfflineCache {
  const cache = createOfflineCache(adapters.keyValueStore, userId);
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.state.dataUpdatedAt === NEVER_FETCHED.updatedAt) return;
    if (!matchQuery({ queryKey: exploreQueryKeys.persisted }, event.query)) return;
    persistQuery(cache, event.query).catch(adapters.crashReporter.recordError);
  });
  if (session.signal.aborted) unsubscribe();
  else session.signal.addEventListener('abort', unsubscribe);
  return cache;
}

function getOfflineCache(scope: UserScope): OfflineCache {
  const cache = cachesByScope.get(scope) ?? startPersistence(scope);
  cachesByScope.set(scope, cache);
  return cache;
}

/**
 * Gives a query without data its persisted data. Call it at the start of the query function:
 * the data then shows during the request, and stays if the request fails.
 */
export async function restoreQueryData(scope: UserScope, queryKey: QueryKey): Promise<void> {
  const { adapters, queryClient, session } = scope;
  const cache = getOfflineCache(scope);
  if (queryClient.getQueryData(queryKey) !== undefined) return;
  const data = await cache.readEntry(hashKey(queryKey)).catch(adapters.crashReporter.recordError);
  if (!session.signal.aborted) queryClient.setQueryData(queryKey, data, NEVER_FETCHED);
}

/** Removes the persisted copies of saved trips that `savedTrips` no longer lists. */
export function removeDroppedTrips(scope: UserScope, savedTrips: TripListing[]): Promise<void> {
  const tripKeys = savedTrips.map((trip) => exploreQueryKeys.trip(trip.shareSlug));
  const retainedNames = new Set([exploreQueryKeys.saved, ...tripKeys].map(hashKey));
  return getOfflineCache(scope)
    .removeEntries((entry) => entry.isPinned && !retainedNames.has(entry.name))
    .catch(scope.adapters.crashReporter.recordError);
}

export function removeUnpinnedEntries(scope: UserScope): Promise<void> {
  return getOfflineCache(scope)
    .removeEntries((entry) => !entry.isPinned)
    .catch(scope.adapters.crashReporter.recordError);
}
